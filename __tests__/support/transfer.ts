import * as v from 'valibot';

import {createFormats} from '@/domain/formats';
import {planImport} from '@/domain/import/planFile';
import {EntrySchema} from '@/domain/records/schemas';
import {newestFirst, oldestFirst} from '@/domain/timeline';
import {writeArchive} from '@/services/export/writeArchive';
import {previewImport} from '@/services/import/preview';
import {runImport} from '@/services/import/runImport';
import {createJob} from '@/services/slices';

import {aDiary, UID} from './entries';
import {anAttachment} from './fakeMedia';
import {bytesOf} from './transferFiles';

const readerOf = (bytes: Uint8Array) => ({
  size: bytes.length,
  read: async (offset, length) =>
    new Uint8Array(bytes.subarray(offset, offset + length)),
  close() {},
});

export const planOf = (
  content,
  {
    name = 'Journal.json',
    job = createJob(),
    userId = UID,
    ...surroundings
  } = {},
) =>
  planImport(name, readerOf(bytesOf(content)), {
    userId,
    deviceZone: 'America/Lima',
    today: '2026-06-01',
    placeless: [],
    lookUp: async points => points.map(() => null),
    job,
    ...surroundings,
  }).then(plan => {
    // An import does not pay for this check, so every test of a reader makes it.
    for (const {entry} of plan.entries.flatMap(({parts}) => parts))
      v.parse(EntrySchema, entry);
    return plan;
  });

export const entriesOf = diary =>
  oldestFirst(diary.store.records('entries').sort(newestFirst));

/** Stores each file unchanged in `media`, by its attachment's id. */
export const attachInto =
  media =>
  async ({id, kind, file}, place) => {
    const chunks = [];
    for await (const chunk of file.chunks()) chunks.push(chunk);
    media.set(id, Buffer.concat(chunks));
    return anAttachment({id, kind, bytes: file.size, ...place});
  };

let clock = Date.UTC(2026, 0, 1);

/** The whole path from a file to a diary, a new one unless it is given. */
export async function importFile(
  content,
  {diary, name, deleted, ...options} = {},
) {
  diary ??= await aDiary();
  const media = new Map();
  const importedAt = clock++;
  const plan = await planOf(content, {name, userId: diary.store.uid});
  const preview = await previewImport(plan, diary, createJob(), deleted);
  const receipt = await runImport(preview, {
    diary,
    job: createJob(),
    attach: attachInto(media),
    importedAt,
    date: '2020-02-02',
    ...options,
  });
  /** The contents of an entry's files, in order. */
  const filesOf = ({id}) =>
    (selectionOf(diary).attachments.get(id) ?? []).map(one =>
      String(media.get(one.id)),
    );
  return {
    diary,
    preview,
    receipt,
    importedAt,
    media,
    filesOf,
    entries: entriesOf(diary),
  };
}

function selectionOf(diary, title = 'My diary') {
  const attachments = new Map();
  for (const one of diary.store
    .records('attachments')
    .sort((a, b) => a.order - b.order))
    attachments.set(one.entryId, [
      ...(attachments.get(one.entryId) ?? []),
      one,
    ]);
  return {
    title,
    entries: entriesOf(diary),
    groups: new Map(
      diary.store.records('groups').map(group => [group.id, group]),
    ),
    attachments,
    formats: createFormats({locale: 'en-GB'}),
  };
}

export async function exportArchive(diary, media = new Map(), options = {}) {
  const chunks = [];
  const omissions = await writeArchive(selectionOf(diary), {
    job: createJob(),
    async open({id}) {
      if (!media.has(id))
        throw new Error('The media server did not send the file.');
      return readerOf(media.get(id));
    },
    write: async bytes => void chunks.push(Buffer.from(bytes)),
    ...options,
  });
  return {zip: Buffer.concat(chunks), omissions};
}
