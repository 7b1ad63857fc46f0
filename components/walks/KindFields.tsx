import type {Draft} from '@/domain/draft';
import {nightsOf} from '@/domain/entry';
import {useRecordingStore} from '@/store/recordingStore';

import RecordingBar from './RecordingBar';
import RouteField from './RouteField';
import StayField from './StayField';

/** What a stay or a walk has that a moment has not. */
export default function KindFields({draft: {entry, isNew}}: {draft: Draft}) {
  const {id, kind, localDate, lastDate, route, distanceM, riddenM} = entry;
  const recordingId = useRecordingStore(state => state.recording?.id);

  if (recordingId === id) return <RecordingBar />;
  if (kind === 'stay')
    return (
      <StayField
        id={id}
        localDate={localDate}
        lastDate={lastDate}
        nights={nightsOf(entry)}
      />
    );
  if (kind === 'walk')
    return (
      <RouteField
        id={id}
        route={route}
        distanceM={distanceM}
        riddenM={riddenM}
        canRecord={isNew && !recordingId}
      />
    );
  return null;
}
