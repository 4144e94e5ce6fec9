// Tells a business's name from the other text that receipts print around it.
import { findMerchant } from '../merchants';
import { findSloganOwner } from './knownMerchants';
import { extractLetters } from './textLine';

const GREETING_PATTERN =
  /^\W*(we[li1]c[o0][mnh]e ?(back ?)?t[o0]|(your ?)?receipt ?from|thank(s| ?y[o0]u) ?f[o0]r ?(choosing|visiting|(shopping|dining|eating|riding|parking|staying|stopping) ?(at|with)?))\W*/i;

const NAME_SUFFIX_PATTERN =
  / ?((?<!^the.*)store ?#? ?\d.*|\b(unit|no\.?) ?#? ?\d.*|#.*|(\b(tel|ph|phone)\W*)?\(?\d{3}\)?[ .-]?\d{3}[ .-]\d{4}.*|(?<![, ][a-z]{2})[ -]\d{3,}| is your .*|- ?[a-z ]+, ?[a-z]{2})$/i;

const ADDRESS_PATTERNS = [
  /^\d{1,6}[a-z-]? ?.*(\b(str?|rd|dr|ln|ct|pl|way)\b|street|ave(nue|\b)|road\b|blvd|boulevard|drive|lane|hwy|highway|pkwy|parkway|plaza|broadway|route|suite)/i,
  /^\d{2,6} ?([nsew]\b|north|south|east|west)/i,
  /[a-z][,. ] ?[a-z]{2}[,.]? ?\d{5}|[A-Za-z], ?[A-Z]{2}\.?$|[A-Z]{2}\d{5}|^p\.? ?o\.? ?box/,
];
const PHONE_PATTERN = /^((tel|ph)[a-z]*)?\W*(1-)?\d{3}\W{1,3}\d{3}\W{1,3}\d{4}/i;
const WEBSITE_PATTERN = /(?:www\.?)?([a-z0-9-]{3,})\.(?:co[mn]|net|org|biz|us)(?![a-z])/i;

/** These match the letters alone. */
const BOILERPLATE_PATTERNS = [
  /^(we[li]co[mnh]e|thank|please|hello|phone|duplicate|reprint|order|ticket|withus|selfcheckout)/,
  /^(tel|fax|sale|refund|return|purchase|store|us|shopping|again|pump|swiped|approved|guest|copy)$/,
  /^(sales?|your|guest|customer|tax|cash|prepaid|gift)?(receipt|invoice|check|bill)$/,
  /(customer|merchant|guest|store)copy|survey|feedback|chancetowin|sweepstakes|purchasecapture|sequencenumber|ma?nager|cardhere/,
  /^(dinein|takeout|togo|carryout|forhere|drivethru|open(hours|daily)|operatedby)/,
  /^(follow|like|find|visit|join|tell|call)us|facebook.*instagram|instagram.*facebook/,
  // Labels of numbers, as in "Terminal #2".
  /^(reg|lane|stall|seat|term(inal)?|auth|ref|inv|batch|member|acct|account|merchant|trans(action)?)(id)?$/,
  // Column headings.
  /^(qty|quan(tity)?|items?|product|descr(ipt(ion)?)?|price|cost|amount|total|table|guests|server|date)+$/,
];
const TRANSACTION_PATTERN =
  /^(server|cashier|table|tbl|check|chk|guests?|date|host|station|register|trans)\b|\d ?[/:] ?\d\d|(table|check|chk) ?[#:]? ?\d/i;

/** A field such as "Name: Alex", an account handle or a reference number. */
const FIELD_PATTERN = /^[a-z ]{2,16}:|[@_]|\d{5}/i;

const SLOGAN_PATTERN = /\b(you|your|our|we|us|for|get|more|save|since|every\w*|lowest|better|how)\b|!$/i;

/** Prose has several words that start in lower case, other than the connectives that names have too. */
const PROSE_WORD_PATTERN = /(?<= )(?!(?:and|of|the|on|at|by|in|de|del|di|la|el)\b)[a-z]{2,}/g;
const MIN_PROSE_WORD_COUNT = 2;

const BUSINESS_TYPE_PATTERN =
  /restaurant|ristorante|caf[eé]|coffee|grill|kitchen|bistro|diner|pizz|taqueria|cantina|bakery|deli\b|\bbar\b|\bpub\b|tavern|brew|steak|sushi|bbq|burger|cuisine|food|eatery|buffet|trattoria|lounge|saloon|house|mexican|italian|chinese|japanese|\bthai\b|market|grocer|\bshops?\b|hardware|supply|lumber|hotel|\binn\b|motel|suites|parking|garage|car ?wash|\bgas\b|pharmacy|\b(inc|llc|co|company)\b/i;

/** Matches the letters alone. */
const GENERIC_NAME_PATTERN = /^(restaurants?|cafe|market|foods?|wholesale|stores?|inc|llc)+$/;

/** Replaces a 0 or a 1 inside a word with the letter that it resembles. */
function repairLetters(text: string): string {
  return text
    .replace(/(?<=[A-Z]{2})0(?!\d)|(?<=[A-Z])0(?=[A-Z])|\b0(?=[A-Za-z]{2})/g, 'O')
    .replace(/(?<=[a-z])0(?!\d)|(?<=[A-Z])0(?=[a-z])/g, 'o')
    .replace(/(?<=[A-Za-z])1(?=[a-z])|(?<=l)1(?!\d)/g, 'l');
}

/** Removes the greeting before a name, and the store number, phone number or city after it. */
export function cleanName(text: string): string {
  return repairLetters(text)
    .replace(/^[^\wÀ-ÿ&]+/, '')
    .replace(GREETING_PATTERN, '')
    .replace(NAME_SUFFIX_PATTERN, '')
    .replace(/[^\wÀ-ÿ&)]+$/, '')
    .replace(/,(?=[a-z])/gi, ', ');
}

/** True for "Welcome to" or "Thank you for visiting", which a name follows. */
export function hasGreeting(text: string): boolean {
  return GREETING_PATTERN.test(text);
}

export function hasBusinessType(text: string): boolean {
  return BUSINESS_TYPE_PATTERN.test(text);
}

/** True for text such as "Restaurants Inc", which can only be the end of a name. */
export function isGenericName(name: string): boolean {
  return GENERIC_NAME_PATTERN.test(extractLetters(name));
}

export function hasSloganWord(text: string): boolean {
  return SLOGAN_PATTERN.test(text);
}

export function isTransactionDetail(text: string): boolean {
  return TRANSACTION_PATTERN.test(text);
}

/** True for a street address, a city or a phone number. */
export function isContactDetail(text: string): boolean {
  const hasStreetNumber = /^\d{3,6} ?[a-z]/i.test(text) && !hasBusinessType(text);
  return (
    hasStreetNumber || PHONE_PATTERN.test(text) || ADDRESS_PATTERNS.some((pattern) => pattern.test(text))
  );
}

/** Returns "example" for "www.example.com". */
export function findDomainName(text: string): string | null {
  return WEBSITE_PATTERN.exec(text)?.[1] ?? null;
}

function isProse(text: string): boolean {
  return (text.match(PROSE_WORD_PATTERN) ?? []).length >= MIN_PROSE_WORD_COUNT && !hasBusinessType(text);
}

export function isPossibleName(name: string): boolean {
  const letters = extractLetters(name);
  if (BOILERPLATE_PATTERNS.some((pattern) => pattern.test(letters)) || findSloganOwner(letters)) return false;
  if (findDomainName(name) || isContactDetail(name) || FIELD_PATTERN.test(name) || isProse(name))
    return false;
  if (isTransactionDetail(name) && !hasBusinessType(name)) return false;
  return (letters.length >= 3 && letters.length >= name.length / 2) || findMerchant(name) !== null;
}
