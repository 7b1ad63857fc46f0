import {useRef} from 'react';
import type {TextInput} from 'react-native';

import FieldError from '@/components/common/FieldError';
import LinkLine from '@/components/common/LinkLine';
import {suggestWords, type DraftErrors} from '@/domain/draft';
import {useDraft, useDraftId} from '@/hooks/editor/useDraft';
import {changeEntry} from '@/store/draftStore';

import BodyField from './BodyField';
import TitleField from './TitleField';

function WordsOffer() {
  const id = useDraftId();
  const body = useDraft(({entry}) => suggestWords(entry));
  return body ? (
    <LinkLine
      icon="pencil-outline"
      label={`Write “${body}”`}
      onPress={() => changeEntry(id, {body})}
    />
  ) : null;
}

type Props = {errors: DraftErrors; readOnly: boolean};

export default function WordsFields({errors, readOnly}: Props) {
  const bodyInput = useRef<TextInput>(null);
  return (
    <>
      <TitleField
        readOnly={readOnly}
        onSubmit={() => bodyInput.current?.focus()}
      />
      <FieldError message={errors.title} />
      <BodyField ref={bodyInput} readOnly={readOnly} fills={!errors.body} />
      <FieldError message={errors.body} />
      {errors.body && <WordsOffer />}
    </>
  );
}
