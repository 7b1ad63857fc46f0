import {useEffect, type RefObject} from 'react';
import type {TextInput, TextInputProps} from 'react-native';

import {forgetCursor, noteCursor, useCursorStore} from '@/store/cursorStore';

/** Props for the body's field, by which the toolbar follows and moves its cursor. */
export function useBodyCursor(
  id: string,
  input: RefObject<TextInput | null>,
): TextInputProps {
  const selection = useCursorStore(({draftId, moveTo}) =>
    draftId === id ? moveTo : undefined,
  );
  useEffect(() => {
    if (selection) input.current?.focus();
  }, [selection, input]);
  useEffect(() => forgetCursor, []);

  return {
    selection,
    onSelectionChange: ({nativeEvent}) =>
      noteCursor(id, nativeEvent.selection.end),
  };
}
