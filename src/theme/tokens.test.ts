import { colors } from './tokens';

/** WCAG 2 relative luminance of a '#RRGGBB' colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foregroundName, backgroundName) {
  const luminances = [foregroundName, backgroundName].map((name) => getLuminance(colors[name]));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Each text colour, and the backgrounds that it is drawn on. */
const TEXT_BACKGROUNDS = {
  text: ['background', 'surface', 'surfaceMuted', 'primaryMuted'],
  textMuted: ['background', 'surface', 'surfaceMuted'],
  primary: ['background', 'surface', 'primaryMuted', 'dangerMuted', 'warningMuted', 'onFelt'],
  danger: ['background', 'surface', 'dangerMuted'],
  warning: ['surface', 'warningMuted'],
  surface: ['primary', 'danger', 'text'],
  chartSnooker: ['surface'],
  chartPool: ['surface'],
  onFelt: ['feltFreeCenter', 'feltFreeEdge', 'feltInUseCenter', 'feltInUseEdge'],
  scoreboard: ['scoreboardDigit'],
  scoreboardDigit: [
    'digitTileTop',
    'digitTileBottom',
    'feltInUseCenter',
    'text',
    'danger',
    'primary',
  ],
  scoreboardDigitPaused: ['digitTileTop', 'digitTileBottom'],
};

const TEXT_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(([foregroundName, backgroundNames]) =>
  backgroundNames.map((backgroundName) => [foregroundName, backgroundName]),
);

test.each(TEXT_PAIRS)(
  '%s on %s has a contrast of at least 4.5',
  (foregroundName, backgroundName) => {
    expect(getContrastRatio(foregroundName, backgroundName)).toBeGreaterThanOrEqual(4.5);
  },
);

test.each(['surface', 'background'])(
  'inputBorder on %s has a contrast of at least 3',
  (backgroundName) => {
    expect(getContrastRatio('inputBorder', backgroundName)).toBeGreaterThanOrEqual(3);
  },
);
