const MAX_ADDRESS_LENGTH = 254;

// Excludes the commas, quotes and angle brackets with which a mail library would read several recipients.
const ADDRESS_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

/** Returns the trimmed, lowercase address, or null unless `value` is exactly one address. */
export function normalizeEmailAddress(value: unknown): string | null {
  const address = typeof value === 'string' ? value.trim().toLowerCase() : '';
  return address.length <= MAX_ADDRESS_LENGTH && ADDRESS_PATTERN.test(address) ? address : null;
}
