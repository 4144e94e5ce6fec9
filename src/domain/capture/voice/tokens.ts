import { splitWords } from '../phraseIndex';

/** A range of characters in the transcript. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Token extends TextRange {
  text: string;
  /** Lowercase and without punctuation. A numeral keeps its separators and loses its dollar sign. */
  word: string;
  /** True when a comma or a sentence's end follows. */
  endsClause: boolean;
}

const TOKEN_PATTERN = new RegExp(
  [
    // A numeral with its unit attached: "12-mile", "2k", "75¢".
    /\$?\d[\d,.]{0,15}(?=-?(?:k|mi|miles?|dollars?|bucks|ish)\b|¢)/,
    // The first half of "forty-five" or "ten-mile".
    /[a-z]{3,9}(?=-(?:one|two|three|four|five|six|seven|eight|nine|hundred|mile|dollar|first|second|third|fifth))/,
    /\$?\d{1,3}(?:,\d{3})+(?:\.\d+)?/,
    /\$ \d[\d.]*/,
    /[^\s,;!?"“”()—–-][^\s,;!?"“”()—–]*/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'gi',
);

const NUMERAL_PATTERN = /^\$? ?([\d.][\d,.:/]*)\$?$/;
const ABBREVIATION_PATTERN =
  /^(?:[a-z]|[a-z.]+\.[a-z]|st|dr|mr|mrs|ms|jr|mt|ft|bros|jan|feb|aug|sept?|oct|nov|dec)\.$/i;
const SYMBOL_WORDS = new Map([
  ['¢', 'cents'],
  ['+', 'plus'],
  ['½', '1/2'],
  ['@', 'at'],
]);

function toWord(text: string): string {
  const numeral = NUMERAL_PATTERN.exec(text)?.[1];
  if (numeral) return numeral;
  // The symbol keeps "#12" and "20%" from reading as numerals.
  if (/^#\d|\d%$/.test(text)) return text;
  return SYMBOL_WORDS.get(text) ?? (/^[\d-]+$/.test(text) ? text : splitWords(text).join(''));
}

export function tokenize(transcript: string): Token[] {
  return [...transcript.matchAll(TOKEN_PATTERN)]
    .map((match) => {
      const text = ABBREVIATION_PATTERN.test(match[0]) ? match[0] : match[0].replace(/[.:]{1,3}$/, '');
      const end = match.index + text.length;
      const endsClause = /[.,;:!?]/.test(transcript.charAt(end));
      return { text, word: toWord(text), start: match.index, end, endsClause };
    })
    .filter((token) => token.word !== '');
}

export function isCapitalized({ text }: { text: string }): boolean {
  return /^[A-Z]/.test(text);
}
