import {accepted, type Offer} from '@/domain/media/offer';
import type {Attachment} from '@/domain/records';

import {createAccountStore} from '../createAccountStore';
import {reviseDraft} from '../draftStore';

type Problem = {
  message: string;
  action?: {label: string; onPress(): void};
};

type Picks = {
  /** The picker is open, or is still handing over its files. */
  picking: boolean;
  /** How many picked files are yet to become attachments. */
  preparing: number;
  problems: Problem[];
  offer?: Offer;
};

const IDLE: Picks = {picking: false, preparing: 0, problems: []};

/** By draft. */
export const usePickStore = createAccountStore<Partial<Record<string, Picks>>>(
  () => ({}),
);

export const selectPicks =
  (id: string) => (state: Partial<Record<string, Picks>>) =>
    state[id] ?? IDLE;

export const getPicks = (id: string) =>
  selectPicks(id)(usePickStore.getState());

export const setPicks = (id: string, change: Partial<Picks>) =>
  usePickStore.setState({[id]: {...getPicks(id), ...change}});

export const addProblem = (id: string, problem: Problem) =>
  setPicks(id, {problems: [...getPicks(id).problems, problem]});

/** The other half of the offer, if there is one, stays on show. */
export function acceptOffer(id: string, part: keyof Offer) {
  const {[part]: taken, ...rest} = getPicks(id).offer ?? {};
  reviseDraft(id, ({entry}) => ({
    entry: {...entry, ...accepted(entry, {[part]: taken})},
  }));
  setPicks(id, {offer: Object.keys(rest).length ? rest : undefined});
}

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
