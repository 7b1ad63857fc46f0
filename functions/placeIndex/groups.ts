export function groupsOf<Item>(items: Item[], keyOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/** The value that most of them have, and its share of them. */
export function commonest(values: string[]) {
  const [most] = [...groupsOf(values, value => value).values()].sort(
    (a, b) => b.length - a.length,
  );
  return most ? {value: most[0], share: most.length / values.length} : null;
}
