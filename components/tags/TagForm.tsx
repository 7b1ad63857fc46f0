import {useState} from 'react';

import Button from '@/components/common/Button';
import TextField from '@/components/common/TextField';
import {TAG_REACH, toTag} from '@/domain/tags';
import {haptics} from '@/services/haptics';

import TagCompletions from './TagCompletions';

/** Takes a new tag, or one that the diary has. */
export default function TagForm({onChoose}: {onChoose(tag: string): void}) {
  const [text, setText] = useState('');
  const [refused, setRefused] = useState(false);
  const tag = toTag(text);

  function submit() {
    if (tag) return onChoose(tag);
    haptics.refuse();
    setRefused(true);
  }

  return (
    <>
      <TextField
        autoFocus
        icon="pound"
        label="Tag"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={TAG_REACH}
        value={text}
        error={refused && !tag ? 'A tag needs at least one letter.' : null}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <TagCompletions typed={tag ?? '#'} onChoose={onChoose} />
      <Button label={tag ? `Add ${tag}` : 'Add'} onPress={submit} />
    </>
  );
}
