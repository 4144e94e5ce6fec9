import { findMerchant } from '../merchants';
import { convertToTitleCase } from '../titleCase';
import { findHeaderName } from './headerName';
import { findKnownMerchant } from './knownMerchants';
import { findFooterName, listMentionedNames } from './mentionedNames';
import type { Row } from './rows';
import { extractLetters } from './textLine';

function formatName(name: string): string {
  const knownName = findKnownMerchant(name)?.name;
  // A well-known name inside a longer one, as in "Shell Beach Cafe", may be another business.
  const isPartOfName =
    findMerchant(name) !== null && extractLetters(knownName ?? '') !== extractLetters(name);
  if (knownName && !isPartOfName) return knownName;
  return convertToTitleCase(name === name.toLowerCase() ? name.toUpperCase() : name);
}

/** Takes the name from the most reliable source that has one. */
function selectName(rows: readonly Row[]): string | null {
  const mentions = listMentionedNames(rows);
  const header = findHeaderName(rows, mentions);
  if (header?.isConfirmed) return header.name;
  return (
    mentions.find(({ name }) => findKnownMerchant(name))?.name ??
    mentions.find(({ source }) => source === 'greeting')?.name ??
    header?.name ??
    findFooterName(rows)
  );
}

export function findMerchantName(rows: readonly Row[]): string | null {
  const name = selectName(rows);
  return name && formatName(name);
}
