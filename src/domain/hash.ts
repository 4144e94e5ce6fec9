const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a over UTF-16 code units. Shard keys depend on it, so its output must never change. */
export function computeHash32(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

/** A non-cryptographic 64-bit digest in 14 base-36 digits, for deterministic ids. */
export function computeDigest(text: string): string {
  const firstHash = computeHash32(text);
  const secondHash = computeHash32(`${firstHash}${text}`);
  return firstHash.toString(36).padStart(7, '0') + secondHash.toString(36).padStart(7, '0');
}

/** JSON with sorted keys, so equal data has equal text whatever order a server returned it in. */
export function stringifyCanonically(value: unknown): string {
  return JSON.stringify(value, (_key, child: unknown) =>
    child && typeof child === 'object' && !Array.isArray(child)
      ? Object.fromEntries(Object.entries(child).sort(([left], [right]) => (left < right ? -1 : 1)))
      : child,
  );
}
