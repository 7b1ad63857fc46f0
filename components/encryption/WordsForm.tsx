import {useRef, useState, type ComponentProps} from 'react';
import {Text, useWindowDimensions, View, type TextInput} from 'react-native';

import Button from '@/components/common/Button';
import FieldError from '@/components/common/FieldError';
import Input from '@/components/common/Input';
import Tag from '@/components/common/Tag';
import Tap from '@/components/common/Tap';
import {
  completeWith,
  findMisspelling,
  listCompletions,
  readWords,
  splitWords,
  WORD_COUNT,
} from '@/domain/encryption/words';
import {useBusy} from '@/hooks/common/useBusy';
import {haptics} from '@/services/haptics';
import {describeFailure} from '@/services/sync/failure';

/** For ScrollBody, which keeps this much below the field clear of the keyboard. */
export const COMPLETIONS_HEIGHT = 96;
const MAX_LETTERS = 400;
const FIELD_HEIGHT = 112;

type Props = {
  action: Pick<ComponentProps<typeof Button>, 'label' | 'look'>;
  /** Words that were just shown, so that a fault can be pointed out. */
  expected?: string;
  /** Resolves to why the words will not do, if they will not. */
  onSubmit(words: string): Promise<string | void>;
};

export default function WordsForm({action, expected, onSubmit}: Props) {
  const {fontScale} = useWindowDimensions();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [fault, setFault] = useState<string>();
  const completions = listCompletions(text);

  function change(typed: string) {
    setText(typed);
    setFault(undefined);
  }

  const [busy, submit] = useBusy(async () => {
    const read = readWords(text, expected);
    const refusal =
      'fault' in read
        ? read.fault
        : await onSubmit(read.words).catch(describeFailure);
    if (!refusal) return;
    haptics.refuse();
    setFault(refusal);
  });

  return (
    <View className="gap-2">
      <Input
        ref={input}
        multiline
        label="Your twelve words"
        placeholder="Twelve words, with spaces between"
        value={text}
        maxLength={MAX_LETTERS}
        onChangeText={change}
        // So that the keyboard neither corrects the words nor learns them.
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="visible-password"
        textAlignVertical="top"
        style={{height: FIELD_HEIGHT * fontScale}}
        className="rounded-xl bg-field p-3 text-body"
      />
      <FieldError message={fault ?? findMisspelling(text)} />
      <View className="min-h-11 flex-row flex-wrap items-center gap-x-2">
        {completions.map(word => (
          <Tap
            key={word}
            aria-label={word}
            className="justify-center"
            onPress={() => {
              change(completeWith(text, word));
              input.current?.focus();
            }}
          >
            <Tag label={word} />
          </Tap>
        ))}
        {!completions.length && (
          <Text className="text-caption text-soft">
            {splitWords(text).length} of {WORD_COUNT}
          </Text>
        )}
      </View>
      <Button {...action} busy={busy} onPress={submit} />
    </View>
  );
}
