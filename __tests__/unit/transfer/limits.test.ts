import {TRANSFER_LIMITS} from '@/domain/transfer/limits';

import {androidTimeline, nightsIn} from '../../support/timelineFiles';
import {exportArchive, importFile, planOf} from '../../support/transfer';
import {aDayOneEntry, gpxOf, journalOf} from '../../support/transferFiles';

afterEach(() => jest.restoreAllMocks());

const limit = (name, value) =>
  jest.replaceProperty(TRANSFER_LIMITS, name, value);

const THREE = journalOf(['a', 'b', 'c'].map(text => aDayOneEntry({text})));

test.each([
  ['entries', THREE],
  ['entries', `full_date,time,mood${'\n2020-01-01,10:00,meh'.repeat(3)}`],
  ['characters', THREE],
  ['trackPoints', gpxOf(`<rte>${'<rtept lat="1" lon="1"/>'.repeat(3)}</rte>`)],
  ['visits', androidTimeline(nightsIn('Porto', '2020-01-01', 3))],
])(
  'a file at the limit of %s is read, and one past it is refused',
  async (name, file) => {
    limit(name, 3);
    expect((await planOf(file)).skipped).toEqual([]);
    limit(name, 2);
    await expect(planOf(file)).rejects.toThrow(/more than 2 .*the limit/);
  },
);

test('too many entries are refused before any is read', async () => {
  limit('entries', 2);
  const cutOff = JSON.stringify(THREE).replace('[', '[oops');
  await expect(planOf(cutOff)).rejects.toThrow(/more than 2 entries/);
});

test.each(['entries', 'characters'])(
  'no archive is made with more %s than can be imported',
  async name => {
    const {diary} = await importFile(THREE);
    limit(name, 3);
    expect(
      (await importFile((await exportArchive(diary)).zip)).receipt,
    ).toMatchObject({imported: 3, leftOut: []});
    limit(name, 2);
    await expect(exportArchive(diary)).rejects.toThrow(/a year at a time/);
  },
);
