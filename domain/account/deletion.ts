/** 'none' means that the owner never asked for it. */
export type DeletionStatus = 'none' | 'pending' | 'finished';

export const DELETE_WORD = 'DELETE';

/** A keyboard's suggestion adds a space after the word. */
export const confirmsDeletion = (typed: string) => typed.trim() === DELETE_WORD;
