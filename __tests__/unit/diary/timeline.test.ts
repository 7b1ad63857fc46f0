import fc from 'fast-check';

import {atOffset} from '@/domain/dates';
import {entriesBetween, newestFirst, reviseTimeline} from '@/domain/timeline';

const HOUR = 3_600_000;
const entry = fc
  .tuple(fc.nat(30), fc.nat(120), fc.integer({min: -12, max: 14}))
  .map(([id, hour, offset]) => ({
    id: String(id),
    ...atOffset(hour * HOUR, offset * 60),
  }));
const entries = fc.uniqueArray(entry, {selector: ({id}) => id, maxLength: 25});

test('a revised timeline equals one sorted afresh', () => {
  fc.assert(
    fc.property(
      entries,
      entries,
      fc.array(fc.nat(30)),
      fc.nat(30),
      (before, moved, deleted, retyped) => {
        const inPlace = before.filter(
          ({id}) =>
            Number(id) < retyped && !moved.some(other => other.id === id),
        );
        const added = [
          ...moved,
          ...inPlace.map(old => ({...old, body: 'edited'})),
        ];
        const gone = before.filter(
          ({id}) =>
            deleted.includes(Number(id)) ||
            added.some(other => other.id === id),
        );
        const after = [...before.filter(old => !gone.includes(old)), ...added];
        expect(reviseTimeline(before.sort(newestFirst), gone, added)).toEqual(
          after.sort(newestFirst),
        );
      },
    ),
    {seed: 2, numRuns: 500},
  );
});

test('a range of days holds both of its ends, whatever the offsets', () => {
  fc.assert(
    fc.property(entries, timeline => {
      timeline.sort(newestFirst);
      expect(entriesBetween(timeline, '1970-01-02', '1970-01-03')).toEqual(
        timeline.filter(({localDate}) =>
          ['1970-01-02', '1970-01-03'].includes(localDate),
        ),
      );
    }),
    {seed: 3},
  );
});
