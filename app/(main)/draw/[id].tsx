import {Redirect} from 'expo-router';

import WalkDrawing from '@/components/walks/WalkDrawing';
import {useDraftEntry} from '@/hooks/editor/useDraftEntry';

export default function DrawRoute() {
  const entry = useDraftEntry();
  return entry ? <WalkDrawing entry={entry} /> : <Redirect href="/" />;
}
