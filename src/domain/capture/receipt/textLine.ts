/** One line of recognized text. Its box is axis-aligned, in pixels from the image's top left corner. */
export interface TextLine {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

const FULL_WIDTH_OFFSET = 0xfee0;

export function getCenterX(line: TextLine): number {
  return line.left + line.width / 2;
}

export function getCenterY(line: TextLine): number {
  return line.top + line.height / 2;
}

/** Returns 0 for an empty list. */
export function computeMedian(values: readonly number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}

/** Replaces full-width and typographic punctuation with ASCII, and repairs misread spellings of "total" and "amount". */
export function normalizeText(text: string): string {
  return text
    .replace(/[\uFF01-\uFF5E]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[。·•]/g, '.')
    .replace(/[−–—]/g, '-')
    .replace(/[‘’`´′″“”]/g, "'")
    .replace(/t[o0]t[a4][1|!]|t0t[a4][li]|t[o0]t4l/gi, 'TOTAL')
    .replace(/\ba[nh][o0]unt/gi, 'AMOUNT')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns only the letters, in lower case, because recognizers drop and insert spaces. */
export function extractLetters(text: string): string {
  return text.toLowerCase().replace(/[^a-z]/g, '');
}
