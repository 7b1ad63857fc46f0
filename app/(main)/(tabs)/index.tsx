import Button from '@/components/common/Button';
import {showEditor} from '@/services/navigation';
import {draftNewEntry} from '@/store/draftStore';

export default function MapRoute() {
  return (
    <Button label="Write here" onPress={() => showEditor(draftNewEntry({}))} />
  );
}
