import {useDeferredValue, type RefObject} from 'react';
import type {TextInput} from 'react-native';

import Input from '@/components/common/Input';
import {LIMITS} from '@/domain/limits';
import {useBodyCursor} from '@/hooks/editor/useBodyCursor';
import {useDraft, useEntryFields} from '@/hooks/editor/useDraft';
import {changeEntry} from '@/store/draftStore';

import LengthCounter from './LengthCounter';

type Props = {
  ref: RefObject<TextInput | null>;
  readOnly: boolean;
  /** It fills the spare room, so that a tap anywhere on the page writes. */
  fills: boolean;
};

export default function BodyField({ref, readOnly, fills}: Props) {
  const {id, body} = useEntryFields('body');
  const isNew = useDraft(draft => draft.isNew);
  const cursor = useBodyCursor(id, ref);
  // The letter is drawn first.
  const length = useDeferredValue(body.length);
  return (
    <>
      <Input
        {...cursor}
        ref={ref}
        multiline
        autoFocus={isNew}
        label="Body"
        placeholder="What happened here?"
        value={body}
        readOnly={readOnly}
        scrollEnabled={false}
        textAlignVertical="top"
        onChangeText={text => changeEntry(id, {body: text})}
        className={`px-0 py-1 text-body ${fills ? 'min-h-24 grow' : ''}`}
      />
      <LengthCounter length={length} limit={LIMITS.body} />
    </>
  );
}
