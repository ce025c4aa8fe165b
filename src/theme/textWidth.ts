/** An upper estimate of the advance width in bold tabular Inter, in em. */
function getCharacterWidth(character: string): number {
  // Combining marks, and the direction marks around a right-to-left symbol.
  if (/[\p{Mn}\p{Cf}]/u.test(character)) {
    return 0;
  }
  if (/[\s.,'’]/.test(character)) {
    return 0.3;
  }
  return /[\d£$a-ln-vx-z]/.test(character) ? 0.67 : 1;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce((width, character) => width + getCharacterWidth(character), 0) * fontSize;
}

/**
 * The largest font size, up to maxFontSize, at which `text` fits availableWidth on one line.
 * The text counts as at least minWidthEm wide.
 */
export function getFittedFontSize(
  text: string,
  availableWidth: number,
  maxFontSize: number,
  minWidthEm = 0,
): number {
  const widthEm = Math.max(minWidthEm, estimateTextWidth(text, 1));
  return Math.min(maxFontSize, Math.floor(availableWidth / widthEm));
}
