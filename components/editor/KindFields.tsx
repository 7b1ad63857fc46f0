import RecordingBar from '@/components/walks/RecordingBar';
import RouteField from '@/components/walks/RouteField';
import {useDraft, useEntryFields} from '@/hooks/editor/useDraft';
import {useRecordingStore} from '@/store/recordingStore';

import StayField from './StayField';

/** What a stay or a walk has that a moment has not. */
export default function KindFields() {
  const {id, kind} = useEntryFields('kind');
  const isNew = useDraft(draft => draft.isNew);
  const recordingId = useRecordingStore(state => state.recording?.id);

  if (recordingId === id) return <RecordingBar />;
  if (kind === 'stay') return <StayField />;
  if (kind === 'walk') return <RouteField canRecord={isNew && !recordingId} />;
  return null;
}
