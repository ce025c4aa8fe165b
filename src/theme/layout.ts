export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
/** Forms and lists are at most this wide. */
export const MAX_CONTENT_WIDTH = 640;

const MIN_CARD_WIDTH = 156;
const MIN_WIDE_CARD_WIDTH = 196;

export interface Viewport {
  /** Inside the safe area. */
  width: number;
  fontScale: number;
}

export interface Layout {
  /** Controls that share a row at normal text size get a row each. */
  isStacked: boolean;
  /** A phone of up to 360 points, or enlarged text on any phone. */
  isNarrow: boolean;
  /** The header has room for the summary strip. */
  isWide: boolean;
  columnCount: number;
  cardWidth: number;
}

export function getLayout({ width, fontScale }: Viewport): Layout {
  // Smaller text frees no room, because touch targets and the scoreboard keep their size.
  const scale = Math.max(1, fontScale);
  const gridWidth = width - 2 * SCREEN_MARGIN;
  const minCardWidth = (width > MAX_CONTENT_WIDTH ? MIN_WIDE_CARD_WIDTH : MIN_CARD_WIDTH) * scale;
  const columnCount = Math.max(1, Math.floor((gridWidth + CARD_GAP) / (minCardWidth + CARD_GAP)));
  return {
    isStacked: width / scale < 300,
    isNarrow: width / scale < 370,
    isWide: width / scale >= 760,
    columnCount,
    cardWidth: Math.floor((gridWidth - CARD_GAP * (columnCount - 1)) / columnCount),
  };
}
