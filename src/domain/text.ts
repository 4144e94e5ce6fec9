/** Returns the form in which two spellings of one name compare equal. */
export function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

export function findByName<Item extends { name: string }>(
  items: Iterable<Item>,
  name: string,
): Item | undefined {
  const normalizedName = normalizeName(name);
  return [...items].find((item) => normalizeName(item.name) === normalizedName);
}

export function sortByName<Item extends { name: string }>(items: Iterable<Item>): Item[] {
  return [...items].sort((left, right) => left.name.localeCompare(right.name));
}
