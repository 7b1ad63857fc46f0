import Button from '@/components/common/Button';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {useUploadHold} from '@/hooks/media/useUploadHold';
import {formats} from '@/services/formats';
import {retryUploads, useUploadStore} from '@/store/uploadStore';

import WifiOnlyRow from './WifiOnlyRow';

/** The Sync screen's account of the photos and videos. */
export default function MediaSyncSection() {
  const waiting = useUploadStore(state => state.waiting);
  const failed = useUploadStore(state => state.failed);
  const cause = useUploadStore(state => state.cause);
  const hold = useUploadHold();

  return (
    <Section
      label="Uploads"
      note={
        waiting || failed
          ? 'Until they go up, they are only on this device. Your words sync without them.'
          : undefined
      }
    >
      {waiting > 0 && (
        <Row
          icon="cloud-upload-outline"
          label={`${formats.count(waiting, 'file')} to upload`}
          detail={hold ?? (failed ? undefined : cause)}
        />
      )}
      {failed > 0 && (
        <Row
          danger
          icon="cloud-refresh-outline"
          label={`${formats.count(failed, 'upload')} failed`}
          detail={cause}
        >
          <Button look="link" label="Retry" onPress={retryUploads} />
        </Row>
      )}
      <WifiOnlyRow />
    </Section>
  );
}
