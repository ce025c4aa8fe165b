export const MAX_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 200;
export const MAX_SYMBOL_LENGTH = 3;

// Control characters other than whitespace, zero-width space, and bidirectional formatting marks.
const INVISIBLE_CHARACTERS =
  /(?!\s)\p{Cc}|[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/gu;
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
  // Upper case last, because it has no context-dependent form such as the Greek final sigma.
  return normalizeName(name).toLowerCase().toUpperCase().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Keeps right-to-left user text from reordering the text around it. */
export function isolateText(text: string): string {
  if (!RIGHT_TO_LEFT_CHARACTER.test(text)) {
    return text;
  }
  return `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}${LEFT_TO_RIGHT_MARK}`;
}
