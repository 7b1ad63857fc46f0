import * as v from 'valibot';

import {atOffset} from '../../dates';
import {upgradeRecord} from '../../records/upgrade';
import {
  ARCHIVE,
  ArchivedAttachmentSchema,
  ArchivedEntrySchema,
  ArchivedGroupSchema,
} from '../../transfer/archiveFormat';
import {folderOf, nameOf, withoutExtension} from '../../transfer/paths';
import {Unreadable} from '../../transfer/unreadable';
import type {Bundle} from '../bundle';
import type {Document} from '../document';
import type {FoundEntry} from '../found';
import {hasKey, readJson} from '../json';
import type {Intake, Reader} from '../reader';
import {parseOrRefuse} from './fields';

const EntrySchema = v.object({
  ...v.partial(ArchivedEntrySchema).entries,
  ...v.pick(ArchivedEntrySchema, ['id', 'occurredAt', 'tzOffsetMin']).entries,
  attachments: v.optional(v.array(ArchivedAttachmentSchema), []),
});

/** These only say again what diary.json holds. */
const COPIES_TO_READ = /^(markdown\/\d+\.md|diary\.geojson|not-included\.txt)$/;

function entryOf(
  item: unknown,
  document: Document,
  bundle: Bundle,
): FoundEntry {
  const {attachments, ...fields} = parseOrRefuse(
    EntrySchema,
    upgradeRecord('entries', item),
  );
  const placed = fields.lat != null && fields.lng != null;
  return {
    id: fields.id,
    when: atOffset(fields.occurredAt, fields.tzOffsetMin),
    fields: placed ? fields : {...fields, lat: null, lng: null},
    media: attachments.map(({id, kind, file, durationSec}) => ({
      id,
      kind,
      durationSec,
      name: nameOf(file ?? id),
      file: file ? bundle.beside(document, withoutExtension(file)) : undefined,
    })),
  };
}

function readGroup(item: unknown, intake: Intake) {
  const {success, output} = v.safeParse(ArchivedGroupSchema, item);
  if (success) intake.group(output);
  else
    intake.omit({
      kind: 'note',
      name: 'A damaged group',
      cause: 'Its entries come without it.',
    });
}

export const archive: Reader = {
  source: 'Inkmile',
  extensions: ['json'],
  entryMark: '"occurredAt"',
  recognises: document =>
    hasKey(document, 'occurredAt') ||
    (hasKey(document, 'format') &&
      document.head.includes(`"${ARCHIVE.format}"`) &&
      !hasKey(document, 'creationDate')),

  open: intake => ({
    async read(document) {
      const {bundle} = intake;
      const {version} = await readJson(document.texts, (item, key) => {
        if (key === 'entries')
          intake.entry(document.path, () => entryOf(item, document, bundle));
        if (key === 'groups') readGroup(item, intake);
      });
      if (Number(version) !== ARCHIVE.version)
        throw new Unreadable(
          'The archive comes from a newer Inkmile. Update the app to import it.',
        );

      const folder = folderOf(document.path);
      bundle.members
        .filter(({path}) => COPIES_TO_READ.test(path.replace(folder, '')))
        .forEach(bundle.use);
    },
  }),
};
