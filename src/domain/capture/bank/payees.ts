// Reduces a bank's description to the name of the other party.
import { findMerchant } from '../merchants';
import { convertToTitleCase } from '../titleCase';

/** Replaces a number or reference code in masked text. */
const MASK = '#';

// A word followed only by digits, as in "*ADS5521907", keeps the word.
const REFERENCE_CODE = /\d[A-Za-z]*\d[\w/-]+|[*#](?![A-Z]{3,4}\d+\b)[A-Z]{1,4}\d\w+/g;

const ACH_ORIGINATOR = /^ORIG CO NAME: ?(.+?) *(?:ORIG ID|CO ENTRY|$)|^(.+?) +DES:/i;

/** The labelled name in a wire or in some banks' Zelle rows. */
const LABELLED_NAME = /(?:\/ORG=|\/BNF=|B\/O:|\bORIG:|\bBNF:|^zelle.*\bNAME:) *(.+)/i;

const PERSON_TO_PERSON =
  /\b(?:zelle|quickpay)\b.*?\b(?:from|to)\b:? *(.+)|^zelle\W+(?:(?:payment|debit|credit|sent|received|#)\W*)*(.+)|^(?:cash ?app|venmo) ?\* ?(.+)/i;

/** Words that name a kind of transaction, and so never start a business's name. */
const TYPE_WORDS =
  'debit|(?:check|chk) ?card|point of sale|pos|dda|dbt|pur(?:ch|chase)?|ach|eft|withdrawal|dep(?:osit)?|payment|pmt|bill ?pay|refund|return|recurring|pre-?auth(?:orized)?|aplpay|gglpay|pending|incoming|outgoing';

/** Words that are part of a prefix only next to a type word: MOBILE MINI and AT HOME are businesses. */
const MODIFIER_WORDS =
  'digital|visa|card|credit|crd|(?:non-)?pin|signature|authorized|direct|ap|ref|ret|web|single|ccd|ppd|electronic|external|descriptive|corporate|online|mobile|home banking|banking|wire|domestic|transaction|adjustment|paid|sent|received|bill|from|to|at|on';

const PROCESSOR_CODES = 'sq|tst|sp|pp|py|in|bt|fsp|wpy|paypal|cke|par';

const PREFIX = new RegExp(
  `^(?:(?:${TYPE_WORDS}|${MODIFIER_WORDS})(?![\\w&'’.])[\\s:/·,-]*|(?:st-\\w*|[x*]*)#[\\s:#-]*|(?:${PROCESSOR_CODES}) ?\\* *|sp +)+`,
  'i',
);
const DEFINITE_PREFIX = new RegExp(`\\b(?:${TYPE_WORDS})\\b|[#*]|^sp |wire (?:from|to)`, 'i');

const ANONYMOUS_DEPOSIT =
  /(?:mobile|atm|remote|counter|branch|teller)\b.{0,24}deposit|deposit.{0,4}(?:mobile|atm|made in)/i;

const NAME_END =
  / {2}|[#*;("·]| - |, (?!(?:llc|inc|ltd)\b)| \d\d? | (?:for|conf|on|ref|des|id|ach|edi|ppd|ccd|web|purchase|refund|payroll|payables|payments?|pay?mnts?|pymts?|pmts?|payout|cash ?out|deposit|direct dep|dir dep|vendor|transfer|autopay|ins prem|type|ending)\b/i;

const STATE_CODES =
  'AL|AK|AZ|AR|CA|CO|CT|DC|DE|FL|GA|HI|IA|ID|IL|IN|KS|KY|LA|MA|MD|ME|MI|MN|MO|MS|MT|NC|ND|NE|NH|NJ|NM|NV|NY|OH|OK|OR|PA|RI|SC|SD|TN|TX|UT|VA|VT|WA|WI|WV|WY';
const CITY_PREFIXES = 'SAN|SANTA|LOS|LAS|NEW|FORT|FT|ST|SAINT|EL|PALO|LONG|SALT LAKE|KANSAS';
const LOCATION_SUFFIX = new RegExp(`^(.+?) (?:(?:${CITY_PREFIXES}) )?[A-Z.]+,? (${STATE_CODES})(?: USA?)?$`);

/** Rows of one payee usually differ only in numbers, so the masked text is a good cache key. */
export function maskReferenceCodes(text: string): string {
  return text.replace(REFERENCE_CODE, MASK);
}

function removeLocation(name: string): string {
  const [, head, state] = LOCATION_SUFFIX.exec(name) ?? [];
  // "CO" after a short name is more often "company" than Colorado.
  return head === undefined || (state === 'CO' && !head.includes(' ')) ? name : head;
}

function extractName(text: string): string {
  const endIndex = text.search(NAME_END);
  // A code that starts with letters leaves them in front of the mask.
  const name = endIndex > 0 ? text.slice(0, text.charAt(endIndex) === MASK ? endIndex + 1 : endIndex) : text;
  const unmaskedName = name.includes(MASK) ? name.replace(/ (?:[A-Z]{1,4}|[Xx]+|[A-Z]+-\w*)#$|#/g, '') : name;
  const trimmedName = unmaskedName.replace(/[\s,:.-]+$/, '');
  const mayEndInLocation = endIndex <= 0 || /^(?: - |·)/.test(text.slice(endIndex));
  return convertToTitleCase(mayEndInLocation ? removeLocation(trimmedName) : trimmedName);
}

function findCapture(pattern: RegExp, text: string): string | undefined {
  return pattern.exec(text)?.slice(1).find(Boolean);
}

function removePrefix(maskedText: string): string {
  const prefix = PREFIX.exec(maskedText)?.[0] ?? '';
  return prefix !== '' && DEFINITE_PREFIX.test(prefix) ? maskedText.slice(prefix.length) : maskedText;
}

function removeMasks(maskedText: string): string {
  return convertToTitleCase(maskedText.replace(/ ·.*|[xX*. -]{0,20}#/g, '').trim());
}

/** "SQ *BLUE BOTTLE COFFEE" becomes "Blue Bottle Coffee". `maskedText` is a result of `maskReferenceCodes`. */
export function extractPayee(maskedText: string): string {
  const personName = findCapture(LABELLED_NAME, maskedText) ?? findCapture(PERSON_TO_PERSON, maskedText);
  if (personName) return extractName(personName);
  if (maskedText.toLowerCase().includes('deposit') && ANONYMOUS_DEPOSIT.test(maskedText)) return 'Deposit';
  const text = findCapture(ACH_ORIGINATOR, maskedText) ?? removePrefix(maskedText);
  const merchant = findMerchant(text);
  if (merchant) return merchant.name;
  // A transfer's description has no name to extract.
  return text === '' || /\btransfer (?:to|from)\b/i.test(text)
    ? removeMasks(text || maskedText)
    : extractName(text);
}
