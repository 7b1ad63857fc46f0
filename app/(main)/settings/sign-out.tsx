import {useState} from 'react';

import SignOutChoices from '@/components/account/SignOutChoices';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import WordsBeforeLeaving from '@/components/encryption/WordsBeforeLeaving';
import {COMPLETIONS_HEIGHT} from '@/components/encryption/WordsForm';
import {holdsKey} from '@/domain/encryption/stage';
import {useEncryptionStatus} from '@/store/encryptionStore';

export default function SignOutRoute() {
  const hasWords = holdsKey(useEncryptionStatus());
  const [proven, setProven] = useState(false);
  return (
    <StackScreen title="Sign out">
      <ScrollBody keyboardBar={COMPLETIONS_HEIGHT}>
        {hasWords && !proven ? (
          <WordsBeforeLeaving onProven={() => setProven(true)} />
        ) : (
          <SignOutChoices />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
