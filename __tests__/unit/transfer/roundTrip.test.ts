import fc from 'fast-check';

import {atOffset, shiftDate} from '@/domain/dates';
import {LIMITS} from '@/domain/limits';
import {GROUP_COLORS, MOODS, WEATHERS} from '@/domain/records/schemas';
import {encodeRoute} from '@/domain/walks/route';

import {aDiary, anEntry, UID} from '../../support/entries';
import {anAttachment} from '../../support/fakeMedia';
import {exportArchive, importFile} from '../../support/transfer';

test('export then import gives the same diary', () => {
  const words = limit =>
    fc.oneof(
      fc.string({unit: 'binary', maxLength: Math.min(limit / 2, 200)}),
      fc.constantFrom(' \r\n# *a* \\. <b>\u200b\n\n\n', '가'.repeat(limit)),
    );
  const degrees = most =>
    fc.integer({min: -most * 1e5, max: most * 1e5}).map(value => value / 1e5);
  const point = fc.record({lat: degrees(90), lng: degrees(180)});
  const group = fc.record({
    name: words(LIMITS.groupName).filter(Boolean),
    color: fc.constantFrom(...Object.values(GROUP_COLORS)),
  });
  const entry = fc.record({
    when: fc
      .tuple(
        fc.integer({min: -4e12, max: 8e12}),
        fc.integer({min: -720, max: 840}),
      )
      .map(([instant, offset]) => atOffset(instant, offset)),
    place: fc.oneof(
      point,
      fc.constantFrom({lat: null, lng: null}, {lat: 0, lng: 0}),
    ),
    kind: fc.constantFrom('moment', 'stay', 'walk', 'city'),
    line: fc.array(fc.array(point, {maxLength: 4}), {maxLength: 3}),
    files: fc.array(fc.uint8Array({minLength: 1}), {maxLength: 3}),
    title: fc.option(words(LIMITS.title)),
    body: words(LIMITS.body),
    placeName: fc.option(words(LIMITS.placeName)),
    city: fc.option(words(LIMITS.placeName)),
    countryCode: fc.constantFrom('PT', null),
    mood: fc.constantFrom(...MOODS, null),
    weather: fc.constantFrom(...WEATHERS, null),
    groupId: fc.constantFrom('group-0', 'group-1', null),
    lookedUp: fc.boolean(),
    autoNamed: fc.boolean(),
    resurface: fc.boolean(),
  });
  const contentOf = ({store}) =>
    ['entries', 'groups', 'attachments'].map(collection =>
      Object.fromEntries(
        store
          .records(collection)
          .map(({userId, updatedAt, ...record}) => [record.id, record]),
      ),
    );

  return fc.assert(
    fc.asyncProperty(
      fc.array(entry, {maxLength: 6}),
      fc.array(group, {maxLength: 3}),
      async (entries, groups) => {
        const diary = await aDiary();
        const media = new Map();
        await diary.put(
          'groups',
          groups.map((fields, order) => ({
            ...fields,
            id: `group-${order}`,
            userId: UID,
            deleted: false,
            order,
          })),
        );
        for (const {when, place, line, files, ...fields} of entries) {
          const saved = anEntry({
            ...fields,
            ...when,
            ...place,
            ...(fields.kind === 'walk' && encodeRoute(line)),
            ...(fields.kind === 'stay' && {
              lastDate: shiftDate(when.localDate, 3),
            }),
          });
          const attachments = files.map((bytes, order) =>
            anAttachment({entryId: saved.id, bytes: bytes.length, order}),
          );
          attachments.forEach(({id, order}) =>
            media.set(id, Buffer.from(files[order])),
          );
          await diary.saveEntry(saved, null, attachments);
        }

        const {zip, omissions} = await exportArchive(diary, media);
        const back = await importFile(zip, {
          diary: await aDiary({uid: 'another'}),
        });
        expect([omissions, back.receipt.skipped, back.receipt.leftOut]).toEqual(
          [[], [], []],
        );
        expect(contentOf(back.diary)).toEqual(contentOf(diary));
        expect(back.media).toEqual(media);
      },
    ),
    {seed: 8, numRuns: 40},
  );
});
