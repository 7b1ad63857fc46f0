import Button from '@/components/common/Button';
import {useOwnWords} from '@/hooks/encryption/useOwnWords';
import {useSheetCleanUp} from '@/hooks/encryption/useSheetCleanUp';

import WordsCard from './WordsCard';

export default function OwnWords() {
  const {words, show, hide} = useOwnWords();
  useSheetCleanUp();
  return (
    <>
      <Button
        look="plain"
        icon={words ? 'eye-off-outline' : 'key-outline'}
        label={words ? 'Hide my words' : 'Show my twelve words'}
        onPress={words ? hide : show}
      />
      {words && <WordsCard words={words} />}
    </>
  );
}
