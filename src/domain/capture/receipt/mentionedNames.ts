// A logo is often unreadable or outside the photo, but other rows name the merchant too.
import { findMerchant } from '../merchants';
import { listAmounts } from './amounts';
import { findKnownMerchant, findSloganOwner, isThirdParty } from './knownMerchants';
import { cleanName, findDomainName, hasGreeting, isPossibleName } from './nameText';
import type { Row } from './rows';
import { extractLetters } from './textLine';

export interface MentionedName {
  name: string;
  rowIndex: number;
  source: 'greeting' | 'slogan' | 'website';
}

/** What follows a greeting in place of a name, as in "Thank you for shopping with us today". */
const NON_NAME_PATTERN = /^(us|our|your|with|local|small|today|here|please|come|have|(and|by|in)\b)/i;

/** The name follows the greeting on its row, or on the next row when the greeting ends in "at" or "to". */
function findGreetedName(text: string, nextText = ''): string | null {
  if (!hasGreeting(text)) return null;
  const name = cleanName(text) || (/(at|to)$/i.test(text) ? cleanName(nextText) : '');
  return isPossibleName(name) && !NON_NAME_PATTERN.test(name) ? name : null;
}

function findMention(rows: readonly Row[], rowIndex: number): MentionedName | null {
  const { text } = rows[rowIndex]!;
  const greetedName = findGreetedName(text, rows[rowIndex + 1]?.text);
  if (greetedName) return { name: greetedName, rowIndex, source: 'greeting' };
  const sloganOwner = findSloganOwner(extractLetters(text));
  if (sloganOwner) return { name: sloganOwner, rowIndex, source: 'slogan' };
  const domainName = findDomainName(text);
  // The domain of an email address is often an internet provider's.
  if (!domainName || text.includes(`@${domainName}`)) return null;
  const merchant = findKnownMerchant(domainName);
  if (merchant && isThirdParty(merchant)) return null;
  return { name: merchant?.name ?? domainName, rowIndex, source: 'website' };
}

/** Returns the names in greetings, well-known slogans and web addresses, from top to bottom. */
export function listMentionedNames(rows: readonly Row[]): MentionedName[] {
  return rows.flatMap((_, rowIndex) => findMention(rows, rowIndex) ?? []);
}

/** Returns a well-known merchant that is named below the last amount, where a brand cannot be an item. */
export function findFooterName(rows: readonly Row[]): string | null {
  const footerIndex = rows.map(({ text }) => listAmounts(text).length > 0).lastIndexOf(true) + 1;
  const merchants = rows.slice(footerIndex).flatMap(({ text }) => findMerchant(text) ?? []);
  return merchants.find((merchant) => !isThirdParty(merchant))?.name ?? null;
}
