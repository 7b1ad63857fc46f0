import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import ToggleRow from '@/components/common/ToggleRow';
import {formats} from '@/services/formats';
import {restoresAnything, type Restored} from '@/services/import/restoration';

type Props = {
  counts: Restored;
  /** In the preview, where the deleted entries are on offer. */
  offer?: {value: boolean; onChange(bringBack: boolean): void};
};

/** What an Inkmile archive gives back to the diary that it came from. */
export default function ArchiveRestore({counts, offer}: Props) {
  const {differing, files, deleted, returning} = counts;
  if (!restoresAnything(counts) && !(offer && deleted)) return null;
  const deletedEntries = (count: number) =>
    formats.count(count, 'deleted entry', 'deleted entries');

  return (
    <Section label={offer ? 'Restore from the archive' : 'Restored'}>
      {differing > 0 && (
        <Row
          icon="history"
          label={formats.count(
            differing,
            'entry that differs',
            'entries that differ',
          )}
          detail="The later words stand. The others are kept under Earlier versions."
        />
      )}
      {files > 0 && (
        <Row
          icon="image-outline"
          label={formats.count(
            files,
            'missing photo or video',
            'missing photos and videos',
          )}
        />
      )}
      {offer && deleted > 0 && (
        <ToggleRow
          icon="restore"
          label={`Bring back ${deletedEntries(deleted)}`}
          detail="Deleted since this archive was made."
          {...offer}
        />
      )}
      {!offer && returning > 0 && (
        <Row icon="restore" label={deletedEntries(returning)} />
      )}
    </Section>
  );
}
