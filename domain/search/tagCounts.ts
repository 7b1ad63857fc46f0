import {tagsOf} from '../tags';
import type {Timeline} from '../timeline';
import {fold} from './fold';
import {ENTRIES_PER_STEP} from './scan';

export type TagCount = {
  /** The folded tag. */
  key: string;
  /** As it was last written. */
  tag: string;
  /** Of entries, however often one repeats the tag. */
  count: number;
};

/** In steps, of which the last gives the diary's tags, the commonest first. */
export function* countTags(timeline: Timeline) {
  const counts = new Map<string, TagCount>();
  for (let position = 0; position < timeline.length; position++) {
    if (position % ENTRIES_PER_STEP === 0) yield;
    const tags = tagsOf(timeline[position].body);
    if (!tags.length) continue;
    for (const [key, tag] of new Map(tags.map(each => [fold(each), each]))) {
      const known = counts.get(key);
      if (known) known.count++;
      else counts.set(key, {key, tag, count: 1});
    }
  }
  yield [...counts.values()].sort((a, b) => b.count - a.count);
}

/** The tags that go on from what has been typed. */
export function completionsOf(tags: readonly TagCount[], typed: string) {
  const start = fold(typed);
  return tags.filter(({key}) => key !== start && key.startsWith(start));
}
