import {groupBy} from '@/domain/lists';

/** The value that most of them have, and its share of them. */
export function commonest(values: string[]) {
  const [most] = [...groupBy(values, value => value).values()].sort(
    (a, b) => b.length - a.length,
  );
  return most ? {value: most[0], share: most.length / values.length} : null;
}
