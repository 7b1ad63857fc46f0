import {router, useLocalSearchParams} from 'expo-router';
import * as v from 'valibot';

import PinPlacer from '@/components/editor/PinPlacer';
import {EntrySchema} from '@/domain/records/schemas';
import {beginEntry} from '@/store/writingStore';

/** Before the editor, when nothing says where a new entry belongs. */
export default function FirstPinRoute() {
  const {date} = useLocalSearchParams();
  const day = v.is(EntrySchema.entries.localDate, date) ? date : undefined;
  return (
    <PinPlacer
      title="Place the pin"
      hint="Where did it happen? Search for the place, or tap it."
      onPlace={at =>
        router.replace({
          pathname: '/editor/[id]',
          params: {id: beginEntry(at, day)},
        })
      }
    />
  );
}
