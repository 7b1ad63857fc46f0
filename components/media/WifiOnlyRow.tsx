import ToggleRow from '@/components/common/ToggleRow';
import {setWifiOnly, useUploadStore} from '@/store/media/uploadStore';
import {reportFailure} from '@/store/noticeStore';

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
