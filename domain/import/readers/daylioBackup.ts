import {toByteArray} from 'base64-js';
import * as v from 'valibot';

import {createIdMaker, describeLogged} from './daylio';
import {createDetailNamer} from './details';
import {
  maybeFlag,
  maybeList,
  maybeNumber,
  maybeText,
  numeric,
  parseOrRefuse,
} from './fields';
import {SCALE} from './moods';
import {atOffset, MINUTE_MS, wallTime} from '../../dates';
import {nameOf, withoutExtension} from '../../transfer/paths';
import {Unreadable} from '../../transfer/unreadable';
import {whenOf} from '../../zones';
import {readWholeText, type Document} from '../document';
import type {FoundEntry} from '../found';
import {hasKey, readJson} from '../json';
import type {Intake, Reader} from '../reader';

const byId = <S extends v.ObjectEntries>(entries: S) =>
  v.pipe(
    maybeList(v.intersect([v.object({id: numeric}), v.object(entries)])),
    v.transform(items => new Map(items.map(item => [item.id, item]))),
  );

const BackupSchema = v.object({
  dayEntries: v.array(v.unknown()),
  customMoods: byId({
    custom_name: maybeText,
    predefined_name_id: maybeNumber,
    mood_group_id: maybeNumber,
  }),
  tags: byId({name: v.string()}),
  assets: byId({checksum: v.string(), type: maybeNumber}),
});

const EntrySchema = v.object({
  datetime: numeric,
  timeZoneOffset: maybeNumber,
  mood: maybeNumber,
  note_title: maybeText,
  note: maybeText,
  isFavorite: maybeFlag,
  tags: maybeList(numeric),
  assets: maybeList(numeric),
});

const AUDIO = 2;

// Old entries have -1 for their hour and minute, so only `datetime` is read.
const detailsOf = createDetailNamer([
  ...Object.keys(EntrySchema.entries),
  ...['id', 'year', 'month', 'day', 'hour', 'minute'],
]);

const restOf = createDetailNamer(
  [...Object.keys(BackupSchema.entries), 'version', 'metadata'],
  {
    goals: /^goal/,
    achievements: /^achievements$/,
    milestones: /^milestones$/,
    templates: /^writingTemplates$/,
    settings: /./,
  },
);

/** JSON in Base64, wrapped in lines. */
const ENCODED = /^\s*e[wy][A-Za-z\d+/\r\n]{40}/;

async function decode(document: Document) {
  const base64 = (await readWholeText(document)).replace(/\s/g, '');
  if (base64.length % 4)
    throw new Unreadable('The backup is cut off. Export it again.');
  return [new TextDecoder().decode(toByteArray(base64))];
}

function createEntryReader(
  {customMoods, tags, assets}: v.InferOutput<typeof BackupSchema>,
  {bundle, deviceZone}: Intake,
) {
  const makeId = createIdMaker();
  const files = bundle.indexBy(path => withoutExtension(nameOf(path)));

  return (item: unknown): FoundEntry => {
    const entry = parseOrRefuse(EntrySchema, item);
    const onDevice = whenOf(entry.datetime, undefined, undefined, deviceZone);
    const when =
      entry.timeZoneOffset === undefined
        ? onDevice
        : atOffset(
            onDevice.occurredAt,
            Math.round(entry.timeZoneOffset / MINUTE_MS),
          );
    const mood = customMoods.get(entry.mood ?? NaN);
    const [predefined, group] = [
      mood?.predefined_name_id,
      mood?.mood_group_id,
    ].map((step = 0) => SCALE[step - 1] as (typeof SCALE)[number] | undefined);
    const logged = describeLogged({
      mood: mood?.custom_name || (predefined ?? group)?.name || '',
      guess: group?.mood,
      activities: entry.tags.flatMap(id => tags.get(id)?.name ?? []),
      title: entry.note_title,
      note: entry.note,
      starred: entry.isFavorite,
    });

    return {
      ...logged,
      id: makeId(wallTime(when)),
      when,
      media: entry.assets.map(id => {
        const {checksum = `${id}`, type} = assets.get(id) ?? {};
        return {
          kind: type === AUDIO ? 'audio' : 'photo',
          name: checksum,
          file: files.get(checksum.toLowerCase())?.[0],
        };
      }),
      optional: entry.assets.length ? undefined : logged.optional,
      details: detailsOf(item),
    };
  };
}

export const daylioBackup: Reader = {
  source: 'Daylio',
  extensions: ['daylio', 'json'],
  recognises: document =>
    ENCODED.test(document.head) || hasKey(document, 'dayEntries'),

  open: intake => ({
    async read(document) {
      const root = await readJson(
        ENCODED.test(document.head) ? await decode(document) : document.texts,
      );
      const backup = parseOrRefuse(BackupSchema, root);
      const readEntry = createEntryReader(backup, intake);
      const oldestFirst = backup.dayEntries
        .map(item => Object(item))
        .sort((a, b) => a.datetime - b.datetime || a.id - b.id);
      for (const item of oldestFirst) {
        intake.entry(document.path, () => readEntry(item));
        await intake.job.advance(0);
      }

      const rest = restOf(root);
      if (rest.length)
        intake.omit({
          kind: 'note',
          name: `Daylio’s ${rest.join(', ')}`,
          cause: 'Only entries are imported.',
        });
    },
  }),
};
