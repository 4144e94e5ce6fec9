type Cells = readonly string[];

function hasSameCells(left: Cells, right: Cells, indexes: readonly number[]): boolean {
  for (let position = 0; position < indexes.length; position += 1) {
    if (left[indexes[position]!] !== right[indexes[position]!]) return false;
  }
  return true;
}

/**
 * Caches the latest result for each text in the column `keyIndex`, and returns it while the columns
 * `otherIndexes` are also unchanged. `compute` must read no other column.
 */
export function memoizeByCells<Result>(
  keyIndex: number | null,
  otherIndexes: readonly (number | null)[],
  compute: (cells: Cells) => Result,
): (cells: Cells) => Result {
  if (keyIndex === null) return compute;
  const indexes = otherIndexes.filter((index) => index !== null);
  const entries = new Map<string | undefined, { cells: Cells; result: Result }>();
  return (cells) => {
    const entry = entries.get(cells[keyIndex]);
    if (entry && hasSameCells(entry.cells, cells, indexes)) return entry.result;
    const result = compute(cells);
    entries.set(cells[keyIndex], { cells, result });
    return result;
  };
}
