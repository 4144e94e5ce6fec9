// Recognizes the well-known merchants that print receipts.
import { findMerchant, listNamesAndAliases, type Merchant } from '../merchants';
import { createSpellingKey, isMisspelling } from './spelling';
import { memoizeLatest } from '../../memoize';

/** Social networks, software vendors, and payment and delivery services appear on other merchants' receipts. */
const THIRD_PARTY_CATEGORY_IDS: readonly Merchant['categoryId'][] = ['advertising', 'software', 'fees'];
const THIRD_PARTY_NAME_PATTERN =
  /^(Apple|Google|YouTube|Intuit|PayPal|Venmo|Stripe|Square|DoorDash|Grubhub|Uber Eats|Postmates|Instacart|ezCater)$/;

/** The slogan is often legible where the logo above it is not. These match the letters alone. */
const MERCHANT_NAMES_BY_SLOGAN: readonly (readonly [RegExp, string])[] = [
  [/^more(saving|doing)|^howdoers|^getmoredone/, 'Home Depot'],
  [/^neverstopimproving|^letsbuildsomething/, "Lowe's"],
  [/^savebigmoney/, 'Menards'],
  [/^savemoneylivebetter|^alwayslowprices/, 'Walmart'],
  [/^expectmorepayless/, 'Target'],
];

// Built on first use, to keep it out of the app's startup.
const getSpellings = memoizeLatest(() =>
  listNamesAndAliases().map((spelling) => ({ spelling, key: createSpellingKey(spelling) })),
);

export function isThirdParty({ name, categoryId }: Merchant): boolean {
  return THIRD_PARTY_CATEGORY_IDS.includes(categoryId) || THIRD_PARTY_NAME_PATTERN.test(name);
}

/** Returns the well-known merchant that `text` names, or that all of `text` spells with a misread letter. */
export function findKnownMerchant(text: string): Merchant | null {
  const merchant = findMerchant(text);
  if (merchant) return merchant;
  const textKey = createSpellingKey(text);
  // Without its final "s", a name such as Thorntons is a town or a person.
  const match = getSpellings().find(({ key }) => isMisspelling(textKey, key) && key !== `${textKey}s`);
  return match ? findMerchant(match.spelling) : null;
}

export function findSloganOwner(letters: string): string | null {
  return MERCHANT_NAMES_BY_SLOGAN.find(([pattern]) => pattern.test(letters))?.[1] ?? null;
}
