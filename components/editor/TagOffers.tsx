import type {ReactNode} from 'react';

import TagCompletions from '@/components/tags/TagCompletions';
import {useDraftId} from '@/hooks/editor/useDraft';
import {insertTag, useCursorStore} from '@/store/cursorStore';

/** While a tag is being typed, its completions stand in the children's place. */
export default function TagOffers({children}: {children: ReactNode}) {
  const id = useDraftId();
  const typed = useCursorStore(({draftId, typedTag}) =>
    draftId === id ? typedTag : null,
  );
  return typed ? (
    <TagCompletions
      typed={typed}
      otherwise={children}
      onChoose={tag => insertTag(id, tag)}
    />
  ) : (
    children
  );
}
