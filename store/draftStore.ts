import type {Draft} from '@/domain/draft';
import type {Attachment, Entry} from '@/domain/records/schemas';
import {initialDraftsState} from '@/services/drafts/openDrafts';

import {createAccountStore, currentAccount} from './accountStore';

export const useDraftStore = createAccountStore(
  initialDraftsState,
  ({drafts}) => drafts.state,
);

export const getDraft = (id: string) => useDraftStore.getState().drafts[id];

/** Both return the draft's id. */
export const draftNewEntry = (fields: Partial<Entry>) =>
  currentAccount().drafts.beginNew(fields);
export const draftEdit = (entry: Entry) =>
  currentAccount().drafts.beginEdit(entry);

export const changeEntry = (id: string, fields: Partial<Entry>) =>
  currentAccount().drafts.changeEntry(id, fields);

export const reviseDraft = (
  id: string,
  change: (draft: Draft) => Partial<Draft>,
) => currentAccount().drafts.revise(id, change);

export const takeOffDraft = ({id, entryId}: Attachment) =>
  reviseDraft(entryId, ({attachments}) => ({
    attachments: attachments.filter(other => other.id !== id),
  }));

export const moveInDraft = (id: string, from: number, to: number) =>
  reviseDraft(id, draft => {
    const attachments = [...draft.attachments];
    attachments.splice(to, 0, ...attachments.splice(from, 1));
    return {attachments};
  });
