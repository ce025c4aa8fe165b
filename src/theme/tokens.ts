/** Design tokens, read by Tailwind (tailwind.config.js), by Skia and by style props. */
export const colors = {
  background: '#F7F3EA',
  surface: '#FFFFFF',
  surfaceMuted: '#EFE9DC',
  border: '#E3DBC9',
  inputBorder: '#948C78',
  text: '#1D2420',
  textMuted: '#5F665F',
  primary: '#14573A',
  primaryMuted: '#E1EEE5',
  accent: '#C9A24B',
  danger: '#9B2C2C',
  dangerMuted: '#F8E7E3',
  warning: '#6B4A00',
  warningMuted: '#FBEBC3',
  chartSnooker: '#1C724A',
  chartPool: '#2B6A9B',
  scoreboard: '#101512',
  scoreboardDigit: '#FFD37A',
  scoreboardDigitPaused: '#C4CBC5',
  digitTileTop: '#262D28',
  digitTileBottom: '#1B211D',
  feltFreeCenter: '#238052',
  feltFreeEdge: '#1C724A',
  feltInUseCenter: '#14603F',
  feltInUseEdge: '#0A3523',
  railTop: '#7A4E2D',
  railBottom: '#4E2F19',
  feltShadow: 'rgba(0, 0, 0, 0.22)',
  feltMarking: 'rgba(255, 255, 255, 0.55)',
  onFelt: '#FFFDF4',
  scrim: 'rgba(16, 21, 18, 0.58)',
} as const;

export type ColorName = keyof typeof colors;

export const ballColors = {
  red: '#D9342B',
  yellow: '#F2C230',
  green: '#6DBE7B',
  brown: '#9A5B2E',
  blue: '#2F6FD0',
  pink: '#F29BB2',
  purple: '#7E45B0',
  orange: '#EE8420',
  maroon: '#8E2424',
  black: '#141414',
  white: '#FBF7EA',
} as const;

/** One file per weight, named after its PostScript name. Never combine these with fontWeight. */
export const fontFamilies = {
  display: 'Fraunces-SemiBold',
  inter: 'Inter-Regular',
  interMedium: 'Inter-Medium',
  interSemiBold: 'Inter-SemiBold',
  interBold: 'Inter-Bold',
  digits: 'BarlowCondensed-SemiBold',
} as const;

export const fontSizes = {
  12: { size: 12, lineHeight: 16 },
  13: { size: 13, lineHeight: 18 },
  15: { size: 15, lineHeight: 21 },
  17: { size: 17, lineHeight: 23 },
  18: { size: 18, lineHeight: 23 },
  19: { size: 19, lineHeight: 25 },
  20: { size: 20, lineHeight: 26 },
  24: { size: 24, lineHeight: 30 },
} as const;

export const radii = { panel: 16, button: 14, sheet: 24 } as const;

export const shadows = {
  card: '0 2px 5px rgba(60, 40, 10, 0.22)',
  control: '0 1px 3px rgba(60, 40, 10, 0.16)',
  overlay: '0 6px 20px rgba(16, 21, 18, 0.35)',
} as const;
