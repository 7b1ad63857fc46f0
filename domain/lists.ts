/** Runs of `size` items, of which the last may be shorter. */
export const chunk = <T>(items: readonly T[], size: number) =>
  Array.from({length: Math.ceil(items.length / size)}, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );

/** In the order in which the keys first occur. An item with no key is left out. */
export function groupBy<T, K>(
  items: Iterable<T>,
  keyOf: (item: T) => K | null | undefined,
) {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key != null && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** As `groupBy`, with each group's length alone. */
export function countBy<T, K>(
  items: Iterable<T>,
  keyOf: (item: T) => K | null | undefined,
) {
  const counts = new Map<K, number>();
  for (const item of items) {
    const key = keyOf(item);
    if (key != null) counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

export const sumBy = <T>(items: readonly T[], amountOf: (item: T) => number) =>
  items.reduce((sum, item) => sum + amountOf(item), 0);
