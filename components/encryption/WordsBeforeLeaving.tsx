import Panel from '@/components/common/Panel';
import {useAccount} from '@/hooks/account/useAccount';

import OwnWords from './OwnWords';
import WordsForm from './WordsForm';

/** Signing out wipes the key, of which this may be the last copy. */
export default function WordsBeforeLeaving({onProven}: {onProven(): void}) {
  const {keyring} = useAccount();

  async function prove(words: string) {
    if (words !== (await keyring.readKeys())?.words)
      return 'These are not the words of this backup. Show them below, and keep a new copy.';
    onProven();
  }
  return (
    <>
      <Panel
        icon="key-outline"
        title="First, check your twelve words"
        detail="Signing out removes them from this device. Without them, your diary cannot come back."
      >
        <WordsForm action={{label: 'Continue'}} onSubmit={prove} />
      </Panel>
      <OwnWords />
    </>
  );
}
