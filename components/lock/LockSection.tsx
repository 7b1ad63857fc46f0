import {useState} from 'react';

import Banner from '@/components/common/Banner';
import Section from '@/components/common/Section';
import ToggleRow from '@/components/common/ToggleRow';
import {setLockEnabled, useLockStore} from '@/store/lockStore';
import {reportFailure} from '@/store/noticeStore';

export default function LockSection() {
  const enabled = useLockStore(state => state.enabled);
  const [possible, setPossible] = useState(true);
  const change = (value: boolean) =>
    setLockEnabled(value).then(
      setPossible,
      reportFailure('The lock was not changed.'),
    );

  return (
    <>
      <Section note="Asks for this device's face, fingerprint or passcode each time you open Inkmile, and hides your diary in the app switcher.">
        <ToggleRow
          icon="lock-outline"
          label="App lock"
          value={enabled}
          onChange={change}
        />
      </Section>
      {!possible && (
        <Banner
          alert
          message="This device has no passcode. Set one in its settings, then try again."
        />
      )}
    </>
  );
}
