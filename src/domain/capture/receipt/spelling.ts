// Compares names that a recognizer may have misread.
import { extractLetters } from './textLine';

/** A shorter name must match exactly, because one letter separates "Denny's" from "Benny's". */
const LETTERS_PER_ERROR = 7;

/** Returns the letters in lower case, with "l" as "i" because recognizers confuse the two. */
export function createSpellingKey(text: string): string {
  return extractLetters(text).replace(/l/g, 'i');
}

/** Returns the smallest Levenshtein distance between `key` and any substring of `text`. */
function computeSubstringDistance(text: string, key: string): number {
  let distances = new Array<number>(text.length + 1).fill(0);
  for (let keyIndex = 0; keyIndex < key.length; keyIndex += 1) {
    const nextDistances = [keyIndex + 1];
    for (let textIndex = 0; textIndex < text.length; textIndex += 1) {
      const substitution = distances[textIndex]! + (key[keyIndex] === text[textIndex] ? 0 : 1);
      nextDistances.push(
        Math.min(substitution, distances[textIndex + 1]! + 1, nextDistances[textIndex]! + 1),
      );
    }
    distances = nextDistances;
  }
  return Math.min(...distances);
}

/** With n errors, one of n + 1 segments of `key` is intact. This is much cheaper than the distance. */
function hasIntactSegment(text: string, key: string, maxErrorCount: number): boolean {
  const segmentLength = Math.floor(key.length / (maxErrorCount + 1));
  for (let index = 0; index <= maxErrorCount; index += 1) {
    if (text.includes(key.slice(index * segmentLength, (index + 1) * segmentLength))) return true;
  }
  return false;
}

function includesWithErrors(text: string, key: string, maxErrorCount: number): boolean {
  return hasIntactSegment(text, key, maxErrorCount) && computeSubstringDistance(text, key) <= maxErrorCount;
}

function getMaxErrorCount(key: string): number {
  return Math.floor(key.length / LETTERS_PER_ERROR);
}

/** True when `textKey` contains `key`, with at most one wrong letter in `LETTERS_PER_ERROR`. */
export function includesSpelling(textKey: string, key: string): boolean {
  return includesWithErrors(textKey, key, getMaxErrorCount(key));
}

/** True when all of `textKey` is `key` with the tolerance of `includesSpelling`. Never true for a short `key`. */
export function isMisspelling(textKey: string, key: string): boolean {
  const maxErrorCount = getMaxErrorCount(key);
  return (
    maxErrorCount > 0 &&
    Math.abs(textKey.length - key.length) <= maxErrorCount &&
    includesWithErrors(textKey, key, maxErrorCount) &&
    includesWithErrors(key, textKey, maxErrorCount)
  );
}
