import {useRef} from 'react';
import {Text, type TextInput} from 'react-native';

import FieldError from '@/components/common/FieldError';
import Input from '@/components/common/Input';
import type {DraftErrors} from '@/domain/draft';
import {LIMITS} from '@/domain/limits';
import type {Entry} from '@/domain/records/schemas';
import {formats} from '@/services/formats';
import {changeEntry} from '@/store/draftStore';

const COUNT_FROM = 0.9;

function Counter({length, limit}: {length: number; limit: number}) {
  if (length < limit * COUNT_FROM) return null;
  return (
    <Text
      className={`text-right text-caption ${length > limit ? 'text-alert' : 'text-soft'}`}
    >
      {formats.number(length)} / {formats.number(limit)}
    </Text>
  );
}

type Props = {entry: Entry; errors: DraftErrors; readOnly: boolean};

/** Neither field has a maxLength, which would cut pasted words off unseen. */
export default function WordsFields({
  entry: {id, title, body},
  errors,
  readOnly,
}: Props) {
  const bodyInput = useRef<TextInput>(null);
  return (
    <>
      {/* A long title wraps, but stays one paragraph. */}
      <Input
        multiline
        label="Title"
        placeholder="Title (optional)"
        value={title ?? ''}
        readOnly={readOnly}
        scrollEnabled={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyInput.current?.focus()}
        onChangeText={text =>
          changeEntry(id, {title: text.replace(/\n/g, ' ') || null})
        }
        className="px-0 py-2 text-[22px] font-bold"
      />
      <Counter length={title?.length ?? 0} limit={LIMITS.title} />
      <FieldError message={errors.title} />
      <Input
        ref={bodyInput}
        multiline
        label="Body"
        placeholder="What happened here?"
        value={body}
        readOnly={readOnly}
        scrollEnabled={false}
        textAlignVertical="top"
        onChangeText={text => changeEntry(id, {body: text})}
        className={`px-0 py-1 text-body ${errors.body ? '' : 'min-h-24'}`}
      />
      <Counter length={body.length} limit={LIMITS.body} />
      <FieldError message={errors.body} />
    </>
  );
}
