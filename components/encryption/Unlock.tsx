import {useState} from 'react';

import Banner from '@/components/common/Banner';
import Button from '@/components/common/Button';
import Panel from '@/components/common/Panel';
import {useAccount} from '@/hooks/account/useAccount';
import {haptics} from '@/services/haptics';
import {goBack} from '@/services/navigation';
import {useKeyringStore} from '@/store/encryptionStore';
import {notify} from '@/store/noticeStore';

import LostWords from './LostWords';
import WordsForm from './WordsForm';

export default function Unlock() {
  const {keyring} = useAccount();
  const hasOutdatedWords = useKeyringStore(state => state.hasOutdatedWords);
  const [lost, setLost] = useState(false);

  async function unlock(words: string) {
    if (!(await keyring.unlock(words)))
      return 'These words do not open this backup. Check each one, or look for a newer set.';
    haptics.succeed();
    notify({message: 'Your backup is unlocked on this device.'});
    goBack();
  }

  if (lost) return <LostWords onFound={() => setLost(false)} />;
  return (
    <>
      {hasOutdatedWords && (
        <Banner
          alert
          icon="key-alert-outline"
          message="The words that this device holds are void, because your backup was encrypted with others. Use those."
        />
      )}
      <Panel
        icon="shield-lock-outline"
        title="Unlock your backup"
        detail="Type your twelve words once on this device. Until then, what you write here is kept here."
      >
        <WordsForm action={{label: 'Unlock'}} onSubmit={unlock} />
      </Panel>
      <Button
        look="link"
        label="I lost my words"
        onPress={() => setLost(true)}
      />
    </>
  );
}
