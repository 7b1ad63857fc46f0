import {useState} from 'react';
import {Text} from 'react-native';

import Explanation from '@/components/account/Explanation';
import Button from '@/components/common/Button';
import PageActions from '@/components/common/PageActions';
import {useAccount} from '@/hooks/account/useAccount';
import {haptics} from '@/services/haptics';

import {ENCRYPTION_TERMS} from './encryptionTexts';
import NewWords from './NewWords';

export default function TurnOn() {
  const {keyring} = useAccount();
  const [begun, setBegun] = useState(false);

  if (begun)
    return (
      <NewWords
        action="Encrypt my backup"
        onConfirmed={words => keyring.turnOn(words).then(haptics.succeed)}
      />
    );
  return (
    <>
      <Explanation points={ENCRYPTION_TERMS} />
      <PageActions>
        <Text className="text-center text-caption text-soft">
          Once it is on, it stays on. Update Inkmile on your other devices, or
          they stop syncing.
        </Text>
        <Button label="Make my twelve words" onPress={() => setBegun(true)} />
      </PageActions>
    </>
  );
}
