import type {Attachment} from '@/domain/records/schemas';
import {useBusy} from '@/hooks/common/useBusy';
import {sharePhoto} from '@/services/export/sharePicture';
import {currentAccount} from '@/store/accountStore';
import {reportFailure} from '@/store/noticeStore';

import {DiscButton} from './Disc';

export default function SharePhotoButton({photo}: {photo: Attachment}) {
  const [sharing, share] = useBusy(() =>
    sharePhoto(currentAccount(), photo).catch(
      reportFailure('The photo was not shared.'),
    ),
  );
  return (
    <DiscButton
      icon="export-variant"
      label="Share this photo"
      disabled={sharing}
      onPress={share}
    />
  );
}
