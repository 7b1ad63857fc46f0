import IconButton from '@/components/common/IconButton';
import {useRecorder} from '@/hooks/useRecorder';
import {useRecordingStore} from '@/store/recordingStore';

export default function RecordButton() {
  const underWay = useRecordingStore(state => state.recording !== null);
  const {run} = useRecorder();
  return underWay ? null : (
    <IconButton floating icon="walk" label="Record a walk" onPress={run} />
  );
}
