import {Redirect} from 'expo-router';

import WalkTrimming from '@/components/walks/WalkTrimming';
import {useDraftEntry} from '@/hooks/editor/useDraftEntry';

export default function TrimRoute() {
  const entry = useDraftEntry();
  return entry ? <WalkTrimming entry={entry} /> : <Redirect href="/" />;
}
