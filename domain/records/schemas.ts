import * as v from 'valibot';

import {LIMITS} from '../limits';

export const MOODS = [
  'happy',
  'excited',
  'grateful',
  'calm',
  'proud',
  'loved',
  'nostalgic',
  'tired',
  'bored',
  'anxious',
  'sad',
  'angry',
  'lonely',
] as const;
export const WEATHERS = [
  'sunny',
  'cloudy',
  'rainy',
  'snowy',
  'windy',
  'foggy',
] as const;
export const KINDS = ['moment', 'stay', 'walk', 'city'] as const;
const VERSION_REASONS = ['conflict', 'deleted', 'replaced', 'edited'] as const;
export const GROUP_COLORS = {
  Red: '#F0504A',
  Orange: '#FF8A2B',
  Yellow: '#F5C518',
  Green: '#7CC242',
  Teal: '#2EC4B6',
  Blue: '#4A90E8',
  Purple: '#A66BF0',
  Pink: '#FF7EB6',
} as const;

export type Mood = (typeof MOODS)[number];
export type Weather = (typeof WEATHERS)[number];
export type Kind = (typeof KINDS)[number];

const text = (max: number) => v.pipe(v.string(), v.maxLength(max));
const between = (min: number, max: number) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = (min: number, max: number) =>
  v.pipe(between(min, max), v.integer());

const id = v.pipe(text(LIMITS.id), v.regex(/^[\w-]+$/));
const amount = between(0, Number.MAX_SAFE_INTEGER);
const count = whole(0, Number.MAX_SAFE_INTEGER);
const instant = whole(LIMITS.earliest, LIMITS.latest);
const day = v.pipe(v.string(), v.isoDate());

/** Firestore keeps such ids for itself, and fails any request that names one. */
export const isReservedId = (name: string) => /^__.*__$/.test(name);

export const PointSchema = v.object({
  lat: between(-90, 90),
  lng: between(-180, 180),
});

const common = {id, userId: id, updatedAt: instant};
const live = {...common, deleted: v.literal(false)};

// Loose objects keep the fields that a later version of the app has added. A
// field that an earlier version lacked has a default, which ./upgrade fills in.
export const EntrySchema = v.looseObject({
  ...live,
  kind: v.picklist(KINDS),
  /** Both are null on an imported entry that came without a place. */
  lat: v.nullable(PointSchema.entries.lat),
  lng: v.nullable(PointSchema.entries.lng),
  placeName: v.nullable(text(LIMITS.placeName)),
  city: v.nullable(text(LIMITS.placeName)),
  countryCode: v.nullable(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
  /** The lookup has answered for this point, if only with "open sea". */
  lookedUp: v.boolean(),
  /** placeName came from the lookup, and not from the diarist. */
  autoNamed: v.boolean(),
  title: v.nullable(text(LIMITS.title)),
  body: text(LIMITS.body),
  occurredAt: instant,
  /** Minutes east of UTC. */
  tzOffsetMin: whole(-LIMITS.tzOffsetMin, LIMITS.tzOffsetMin),
  localDate: day,
  /** The last day of a stay, whose first is localDate. */
  lastDate: v.nullable(day),
  /** A walk's line, encoded: Firestore refuses nested arrays. */
  route: v.nullable(text(LIMITS.route)),
  /** A walk's length before its line was simplified. */
  distanceM: v.nullable(amount),
  /** As much of that length as does not count as walked. */
  riddenM: count,
  mood: v.nullable(v.picklist(MOODS)),
  weather: v.nullable(v.picklist(WEATHERS)),
  groupId: v.nullable(id),
  /** False keeps the entry out of On This Day. */
  resurface: v.boolean(),
  createdAt: instant,
  starred: v.optional(v.boolean(), false),
  /** Where along a recorded route riddenM lies, as in ../walks/rides. */
  rides: v.optional(v.nullable(text(LIMITS.route)), null),
});

export const GroupSchema = v.looseObject({
  ...live,
  name: v.pipe(text(LIMITS.groupName), v.minLength(1)),
  color: v.picklist(Object.values(GROUP_COLORS)),
  order: v.pipe(v.number(), v.finite()),
});

export const AttachmentSchema = v.looseObject({
  ...live,
  entryId: id,
  kind: v.picklist(['photo', 'video']),
  /** Null until the file has gone up. */
  remotePath: v.nullable(text(LIMITS.remotePath)),
  width: count,
  height: count,
  durationSec: v.nullable(between(0, LIMITS.videoSeconds)),
  bytes: whole(1, LIMITS.videoBytes),
  order: count,
  /** Set while it waits in Recently deleted, taken off its entry. */
  removedAt: v.nullable(instant),
});

/** An entry as it once was: before a conflict, a delete, a restore or a large cut. */
const VersionSchema = v.looseObject({
  ...live,
  reason: v.picklist(VERSION_REASONS),
  keptAt: instant,
  entry: EntrySchema,
});

export const TombstoneSchema = v.looseObject({
  ...common,
  deleted: v.literal(true),
  /** Left by undoing an import, so the same file may bring the record back. */
  undone: v.optional(v.literal(true)),
  /** Set if the record went with this entry, and was not deleted on its own. */
  entryId: v.optional(id),
  /** The released app's undo set it, to keep an attachment's files for 30 days. */
  removedAt: v.optional(instant),
});

export type Point = v.InferOutput<typeof PointSchema>;

type Known<S extends {entries: v.ObjectEntries}> = v.InferOutput<
  v.ObjectSchema<S['entries'], undefined>
>;
export type Entry = Known<typeof EntrySchema>;
export type Group = Known<typeof GroupSchema>;
export type Attachment = Known<typeof AttachmentSchema>;
export type Version = Omit<Known<typeof VersionSchema>, 'entry'> & {
  entry: Entry;
};
export type Tombstone = Known<typeof TombstoneSchema>;

export type Records = {
  versions: Version;
  groups: Group;
  attachments: Attachment;
  entries: Entry;
};
export type Collection = keyof Records;

export const SCHEMAS = {
  versions: VersionSchema,
  groups: GroupSchema,
  attachments: AttachmentSchema,
  entries: EntrySchema,
};

export const schemaOf = (collection: Collection, record: unknown) =>
  Object(record).deleted === true ? TombstoneSchema : SCHEMAS[collection];

/** In writing order: words are kept as a version before they are replaced. */
export const COLLECTIONS = [
  'versions',
  'groups',
  'attachments',
  'entries',
] as const satisfies Collection[];
