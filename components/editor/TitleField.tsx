import Input from '@/components/common/Input';
import {LIMITS} from '@/domain/limits';
import {useEntryFields} from '@/hooks/editor/useDraft';
import {changeEntry} from '@/store/draftStore';

import LengthCounter from './LengthCounter';

type Props = {readOnly: boolean; onSubmit(): void};

/** A long title wraps, but stays one paragraph. */
export default function TitleField({readOnly, onSubmit}: Props) {
  const {id, title} = useEntryFields('title');
  return (
    <>
      <Input
        multiline
        label="Title"
        placeholder="Title (optional)"
        value={title ?? ''}
        readOnly={readOnly}
        scrollEnabled={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        onChangeText={text =>
          changeEntry(id, {title: text.replace(/\n/g, ' ') || null})
        }
        className="px-0 py-2 text-[22px] font-bold"
      />
      <LengthCounter length={title?.length ?? 0} limit={LIMITS.title} />
    </>
  );
}
