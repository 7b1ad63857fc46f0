import IconButton from '@/components/common/IconButton';
import {useRecorder} from '@/hooks/walks/useRecorder';
import {showMyLocation} from '@/store/mapStore';
import {useRecordingStore} from '@/store/recordingStore';

export default function RecordButton() {
  const underWay = useRecordingStore(state => state.recording !== null);
  const {run} = useRecorder();

  async function start() {
    await run();
    if (useRecordingStore.getState().recording) await showMyLocation();
  }

  return underWay ? null : (
    <IconButton icon="walk" label="Record a walk" onPress={start} />
  );
}
