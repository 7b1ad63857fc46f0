import Row from '@/components/common/Row';
import Toggle from '@/components/common/Toggle';
import {setWifiOnly, useUploadStore} from '@/store/media/uploadStore';
import {reportFailure} from '@/store/noticeStore';

const LABEL = 'Upload on Wi-Fi only';

const change = (wifiOnly: boolean) =>
  setWifiOnly(wifiOnly).catch(reportFailure('The setting was not saved.'));

export default function WifiOnlyRow() {
  const wifiOnly = useUploadStore(state => state.wifiOnly);
  return (
    <Row icon="wifi" label={LABEL}>
      <Toggle label={LABEL} value={wifiOnly} onChange={change} />
    </Row>
  );
}
