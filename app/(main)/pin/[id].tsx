import {Redirect} from 'expo-router';

import PinMover from '@/components/walks/PinMover';
import {useDraftEntry} from '@/hooks/editor/useDraftEntry';

export default function PinRoute() {
  const entry = useDraftEntry();
  return entry ? <PinMover entry={entry} /> : <Redirect href="/" />;
}
