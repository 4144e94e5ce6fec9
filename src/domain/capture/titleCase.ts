/** A known abbreviation, a word without a vowel such as "BBQ", or initials such as "B&H". */
const UPPERCASE_WORD = /^(?:LLC|LLP|HOA|USA|ATM|IRS|DMV|CPA|II|III|[^AEIOUYÀ-Ý]{2,}|\w&\w)$/;

/** Capitalizes a name that a bank or a receipt printed in capitals. Any other name is returned unchanged. */
export function convertToTitleCase(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.replace(/[^\s/:-]+/g, (word) =>
    UPPERCASE_WORD.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}
