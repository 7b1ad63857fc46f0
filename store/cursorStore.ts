import {beginTag, completeTag, tagBefore} from '@/domain/tags';

import {createAccountStore} from './accountStore';
import {changeEntry, getDraft} from './draftStore';

/** The cursor in the body that is being written, which the editor's toolbar writes at. */
export const useCursorStore = createAccountStore(() => ({
  draftId: '',
  cursor: 0,
  /** As much of a tag as stands before it. */
  typedTag: null as string | null,
  /** Where the field must put its cursor, until it has. */
  moveTo: undefined as {start: number; end: number} | undefined,
}));

const {getState, setState} = useCursorStore;

const bodyOf = (draftId: string) => getDraft(draftId)?.entry.body ?? '';

export const noteCursor = (draftId: string, cursor: number) =>
  setState({
    draftId,
    cursor,
    typedTag: tagBefore(bodyOf(draftId), cursor),
    moveTo: undefined,
  });

function writeAtCursor(draftId: string, write: typeof beginTag) {
  const body = bodyOf(draftId);
  const known = getState();
  const {text, cursor} = write(
    body,
    known.draftId === draftId ? known.cursor : body.length,
  );
  changeEntry(draftId, {body: text});
  noteCursor(draftId, cursor);
  setState({moveTo: {start: cursor, end: cursor}});
}

export const insertHash = (draftId: string) => writeAtCursor(draftId, beginTag);

export const insertTag = (draftId: string, tag: string) =>
  writeAtCursor(draftId, (body, cursor) => completeTag(body, cursor, tag));

export const forgetCursor = () => noteCursor('', 0);
