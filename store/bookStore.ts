import type {PaperName} from '@/domain/export/book/paper';
import type {Attachment, Entry} from '@/domain/records/schemas';

import {createAccountStore} from './accountStore';

const nothingChosen = () => ({
  /** Undefined for the entries' own. */
  title: undefined as string | undefined,
  cover: undefined as Attachment | undefined,
  /** By id, the entries that the diarist has put in or left out. */
  decided: new Map() as ReadonlyMap<string, boolean>,
});

/** The choices for the book that is about to be made. */
export const useBookStore = createAccountStore(() => ({
  ...nothingChosen(),
  paper: 'a5' as PaperName,
}));

export const isInBook = (
  decided: ReadonlyMap<string, boolean>,
  {id, resurface}: Entry,
) => decided.get(id) ?? resurface;

export function includeInBook(entries: readonly Entry[], included: boolean) {
  const decided = new Map(useBookStore.getState().decided);
  for (const {id} of entries) decided.set(id, included);
  useBookStore.setState({decided});
}

export const setBookTitle = (title: string) => useBookStore.setState({title});

export const setBookCover = (cover: Attachment) =>
  useBookStore.setState({cover});

export const setBookPaper = (paper: PaperName) =>
  useBookStore.setState({paper});

/** The paper stays, for the next book. */
export const forgetBook = () => useBookStore.setState(nothingChosen());
