import ToggleRow from '@/components/common/ToggleRow';
import {setAreasWifiOnly, useAreaStore} from '@/store/areaStore';

export default function AreasWifiRow() {
  return (
    <ToggleRow
      icon="wifi"
      label="Download on Wi-Fi only"
      value={useAreaStore(state => state.wifiOnly)}
      onChange={setAreasWifiOnly}
    />
  );
}
