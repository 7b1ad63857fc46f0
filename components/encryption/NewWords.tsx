import {useState} from 'react';
import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import PageActions from '@/components/common/PageActions';
import Panel from '@/components/common/Panel';
import {useAccount} from '@/hooks/account/useAccount';
import {useSheetCleanUp} from '@/hooks/encryption/useSheetCleanUp';

import WordsCard from './WordsCard';
import WordsForm from './WordsForm';

type Props = {action: string; onConfirmed(words: string): Promise<void>};

/** Shows new words, and has them typed back. Until then, nothing is stored. */
export default function NewWords({action, onConfirmed}: Props) {
  const [words] = useState(useAccount().keyring.createWords);
  const [confirming, setConfirming] = useState(false);
  useSheetCleanUp();

  if (confirming)
    return (
      <>
        <Panel
          icon="key-outline"
          title="Now type them back"
          detail="From your own copy, to be sure that it works."
        >
          <WordsForm
            action={{label: action}}
            expected={words}
            onSubmit={onConfirmed}
          />
        </Panel>
        <Button
          look="link"
          label="See the words again"
          onPress={() => setConfirming(false)}
        />
      </>
    );
  return (
    <>
      <View className="gap-1">
        <Text className="text-heading font-bold text-ink">
          Your twelve words
        </Text>
        <Text className="text-label text-soft">
          Write them down in this order, or print them. Keep them away from this
          device, so that you cannot lose both at once.
        </Text>
      </View>
      <WordsCard words={words} />
      <PageActions>
        <Button label="I have kept them" onPress={() => setConfirming(true)} />
      </PageActions>
    </>
  );
}
