import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {useBackedUp} from '@/hooks/sync/useBackedUp';
import {formats} from '@/services/formats';
import {useUploadStore} from '@/store/uploadStore';

/** How much of the diary would come back on a new phone. */
export default function BackedUpSection() {
  const counts = useBackedUp();
  const checkFailure = useUploadStore(state => state.checkFailure);
  if (!counts) return null;
  const {entries, files, filesElsewhere} = counts;

  return (
    <Section label="Safe in your backup">
      <Row
        icon="book-open-page-variant-outline"
        label={formats.count(entries, 'entry', 'entries')}
      />
      <Row
        icon="image-multiple-outline"
        label={formats.count(files, 'photo or video', 'photos and videos')}
        detail={
          files && checkFailure ? `Not confirmed. ${checkFailure}` : undefined
        }
      />
      {filesElsewhere > 0 && (
        <Row
          danger
          icon="cloud-alert-outline"
          label={`${formats.number(filesElsewhere)} more not backed up`}
          detail="This device has no copy. Open Inkmile on the one that does, or import an archive."
        />
      )}
    </Section>
  );
}
