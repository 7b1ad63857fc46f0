import ToggleRow from '@/components/common/ToggleRow';
import {reportFailure} from '@/store/noticeStore';
import {setWifiOnly, useUploadStore} from '@/store/uploadStore';

const change = (wifiOnly: boolean) =>
  setWifiOnly(wifiOnly).catch(reportFailure('The setting was not saved.'));

export default function WifiOnlyRow() {
  const wifiOnly = useUploadStore(state => state.wifiOnly);
  return (
    <ToggleRow
      icon="wifi"
      label="Upload on Wi-Fi only"
      value={wifiOnly}
      onChange={change}
    />
  );
}
