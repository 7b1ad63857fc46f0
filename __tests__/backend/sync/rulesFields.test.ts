import * as v from 'valibot';

import {
  aRecord,
  diarySeenBy,
  isAllowed,
  RULES,
} from '@/__tests__/support/sync/rules';
import {PreferencesSchema} from '@/domain/preferences';
import {tombstoneOf} from '@/domain/records/rows';
import {COLLECTIONS, SCHEMAS, TombstoneSchema} from '@/domain/records/schemas';

const OF_EVERY_TYPE = [
  undefined,
  null,
  true,
  1,
  0.5,
  NaN,
  '',
  'PT',
  ['PT'],
  {},
];

const AROUND = {
  min_value: limit => [limit - 1, limit],
  max_value: limit => [limit, limit + 1],
  max_length: limit => [
    'x'.repeat(limit),
    'x'.repeat(limit + 1),
    '😀'.repeat(limit / 2),
    `${'😀'.repeat(limit / 2)}x`,
  ],
  finite: () => [Infinity, -Infinity],
  regex: () => ['pt', 'PRT', 'a b'],
  iso_date: () => [
    '2024-12-31',
    '2024-13-01',
    '2024-01-32',
    '2024-1-1',
    '2024-01-01x',
  ],
  iso_time: () => ['00:00', '23:59', '24:00', '09:60', '9:00'],
};

const unwrapped = schema => schema.wrapped ?? schema;

/** Values on both sides of every check in a field's schema. */
function probesOf(field) {
  const {options = [], pipe = []} = unwrapped(field);
  return [
    ...OF_EVERY_TYPE,
    ...options,
    ...pipe.flatMap(({type, requirement}) => AROUND[type]?.(requirement) ?? []),
  ];
}

function withField(record, name, value) {
  const {[name]: _old, ...rest} = record;
  return value === undefined ? rest : {...rest, [name]: value};
}

// These must match the document's path, which rulesAccess.test.ts covers.
const BOUND = ['id', 'userId', 'remotePath'];

test.each([...COLLECTIONS, 'tombstones'])(
  'the rules take exactly the %s that the schema does',
  async kind => {
    const {uid, push} = await diarySeenBy();
    const [collection, schema, sample] =
      kind === 'tombstones'
        ? ['entries', TombstoneSchema, tombstoneOf(aRecord('entries', uid))]
        : [kind, SCHEMAS[kind], aRecord(kind, uid)];

    const valid = [{...sample, imported: true, editTimes: '1,words=2'}];
    for (const [name, field] of Object.entries(schema.entries)) {
      for (const value of BOUND.includes(name)
        ? [undefined, 1]
        : probesOf(field)) {
        const id = `record-${valid.length}`;
        const record = withField({...sample, id, at: id}, name, value);
        if (v.is(field, value)) valid.push(record);
        else
          expect([name, value, await push(collection, [record])]).toEqual([
            name,
            value,
            false,
          ]);
      }
    }
    expect(await push(collection, [{...sample, unnamed: 1}])).toBe(false);
    expect(await push(collection, [{...sample, imported: 'words'}])).toBe(
      false,
    );
    for (const editTimes of [1, 'Some words', '1'.repeat(601)])
      expect(await push(collection, [{...sample, editTimes}])).toBe(false);
    expect(await push(collection, valid)).toBe(true);
  },
  180_000,
);

test('a tombstone holds no words, and a version holds only a valid entry', async () => {
  const {uid, push} = await diarySeenBy();
  const entry = aRecord('entries', uid);
  const version = fields =>
    push('versions', [
      {...aRecord('versions', uid), entry: {...entry, ...fields}},
    ]);
  expect([
    await push('entries', [{...tombstoneOf(entry), body: 'Words'}]),
    await version({mood: 'giddy'}),
    await version({role: 'admin'}),
    await version({deleted: true}),
  ]).not.toContain(true);

  // With every field set, so that the rules do the most that they ever must.
  expect(
    await version({
      placeName: 'Ribeira',
      city: 'Porto',
      countryCode: 'PT',
      title: 'Title',
      lastDate: '2024-05-06',
      route: '??',
      distanceM: 1,
      mood: 'lonely',
      weather: 'foggy',
      groupId: 'group',
    }),
  ).toBe(true);
});

test('the rules take exactly the preferences that the schema does', async () => {
  const {user} = await diarySeenBy();
  for (const [name, field] of Object.entries(PreferencesSchema.entries))
    for (const value of probesOf(field).filter(each => each !== undefined))
      expect([
        name,
        value,
        await isAllowed(user.update({[name]: value})),
      ]).toEqual([name, value, v.is(field, value)]);
});

test('each list in the rules is one of the schemas, no longer and no shorter', () => {
  const schemas = [
    ...Object.values(SCHEMAS),
    TombstoneSchema,
    PreferencesSchema,
  ];
  const inApp = [
    // What a sealed attachment and version show, and the former's kinds.
    ['kind', 'bytes', 'removedAt'],
    ['entry', 'reason'],
    SCHEMAS.attachments.entries.kind.options,
    // What a device may change in the user record, beside its preferences.
    ['seq', 'mark', 'previousMark'],
    ['importSalts'],
    COLLECTIONS,
    ...schemas.flatMap(({entries}) => [
      Object.keys(entries),
      ...Object.values(entries)
        .map(field => unwrapped(field).options)
        .filter(Boolean),
    ]),
  ];
  const inRules = [...RULES.matchAll(/(?: in |hasOnly\()\[(.*?)\]/gs)].map(
    ([, list]) => [...list.matchAll(/'(.*?)'/g)].map(([, word]) => word),
  );
  const tidy = lists => lists.map(list => [...list].sort().join()).sort();
  expect(tidy(inRules)).toEqual(tidy(inApp));
});
