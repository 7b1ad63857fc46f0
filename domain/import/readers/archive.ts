import * as v from 'valibot';

import {atOffset} from '../../dates';
import {upgradeRecord} from '../../records/upgrade';
import {
  ARCHIVE,
  ArchivedAttachmentSchema,
  ArchivedEntrySchema,
  ArchivedGroupSchema,
} from '../../transfer/archiveFormat';
import {nameOf, withoutExtension} from '../../transfer/member';
import {Unreadable} from '../../transfer/unreadable';
import type {Intake} from '../found';
import {parseOrRefuse, maybeList} from './fields';

const EntrySchema = v.object({
  ...v.partial(ArchivedEntrySchema).entries,
  ...v.pick(ArchivedEntrySchema, ['id', 'occurredAt', 'tzOffsetMin']).entries,
  attachments: v.optional(v.array(ArchivedAttachmentSchema), []),
});

export const isArchive = ({format}: Record<string, unknown>) =>
  format === ARCHIVE.format;

export const readArchivedEntry = (item: unknown, intake: Intake) =>
  intake.entry(() => {
    const {attachments, ...fields} = parseOrRefuse(
      EntrySchema,
      upgradeRecord('entries', item),
    );
    const placed = fields.lat != null && fields.lng != null;
    return {
      id: fields.id,
      when: atOffset(fields.occurredAt, fields.tzOffsetMin),
      fields: placed ? fields : {...fields, lat: null, lng: null},
      media: attachments.map(({id, kind, file}) => ({
        id,
        kind,
        name: nameOf(file ?? id),
        file: file
          ? intake.bundle.beside(intake.document, withoutExtension(file))
          : undefined,
      })),
    };
  });

/** What is left of the document once its entries have been read. */
export function readArchive(root: Record<string, unknown>, intake: Intake) {
  if (Number(root.version) !== ARCHIVE.version)
    throw new Unreadable(
      'The archive comes from a newer Inkmile. Update the app to import it.',
    );
  v.parse(maybeList(ArchivedGroupSchema), root.groups).forEach(intake.group);
}
