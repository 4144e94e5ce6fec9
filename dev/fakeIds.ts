/** Returns a generator of `prefix-1`, `prefix-2` and so on. */
export function createIdGenerator(prefix: string): () => string {
  let count = 0;
  return () => `${prefix}-${++count}`;
}
