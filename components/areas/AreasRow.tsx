import {router} from 'expo-router';

import Row from '@/components/common/Row';
import {formats} from '@/services/formats';
import {useAreaStore} from '@/store/areaStore';

export default function AreasRow() {
  const areas = useAreaStore(state => state.areas);
  const unfinished = areas.filter(area => area.bytes === null).length;
  const value = unfinished
    ? `${formats.number(unfinished)} not saved yet`
    : formats.number(areas.length);
  return (
    <Row
      icon="map-check-outline"
      label="Saved areas"
      value={areas.length ? value : undefined}
      onPress={() => router.push('/settings/areas')}
    />
  );
}
