export const MAX_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 200;
export const MAX_SYMBOL_LENGTH = 3;
export const NO_BREAK_SPACE = '\u00a0';

// Control characters other than whitespace, soft hyphen, zero-width space, and bidirectional marks.
const INVISIBLE_CHARACTERS =
  /(?!\s)\p{Cc}|[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/gu;
const TYPOGRAPHIC_APOSTROPHES = /[‘’ʼ]/g;
/** toLowerCase turns the Turkish İ into i and a combining dot, while a keyboard types a plain i. */
const LOWER_CASED_DOTTED_I = /i\u0307/g;
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function normalizeNote(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim();
}

export function normalizeName(text: string): string {
  return normalizeNote(text).replace(/\s+/g, ' ');
}

/** Names with equal keys are the same name. SQLite's NOCASE is not used: it folds ASCII only. */
export function getNameKey(name: string): string {
  const lowerCaseName = normalizeName(name)
    .normalize('NFKC')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .toLowerCase()
    .replace(LOWER_CASED_DOTTED_I, 'i');
  // Upper case last, because it has no context-dependent form such as the Greek final sigma.
  return lowerCaseName.toUpperCase().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Leaves out the direction marks that isolateText adds. */
export function countVisibleCharacters(text: string): number {
  return countCodePoints(text.replace(INVISIBLE_CHARACTERS, ''));
}

/** Keeps right-to-left user text from reordering the text around it. */
export function isolateText(text: string): string {
  if (!RIGHT_TO_LEFT_CHARACTER.test(text)) {
    return text;
  }
  return `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}${LEFT_TO_RIGHT_MARK}`;
}
