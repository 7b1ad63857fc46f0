const isEmpty = (value: unknown) =>
  !value || (typeof value === 'object' && !Object.keys(value).length);

/**
 * Makes a function that names what an item holds besides the keys that are
 * `read`. A key goes by the name whose pattern it matches, or else by itself.
 */
export function createDetailNamer(
  read: string[],
  patterns: Record<string, RegExp> = {},
) {
  const names = new Map<string, string | null>(read.map(key => [key, null]));
  function nameOf(key: string) {
    if (!names.has(key)) {
      const name = Object.keys(patterns).find(each => patterns[each].test(key));
      if (!name) return key;
      names.set(key, name);
    }
    return names.get(key);
  }

  return (item: unknown) => {
    const values = Object(item);
    const details = Object.keys(values)
      .filter(key => nameOf(key) && !isEmpty(values[key]))
      .map(key => nameOf(key)!);
    return details.length > 1 ? [...new Set(details)] : details;
  };
}
