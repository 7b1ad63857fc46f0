import * as v from 'valibot';

/** 'none' means that the owner never asked for it. */
export const DeletionStatusSchema = v.picklist(['none', 'pending', 'finished']);

export type DeletionStatus = v.InferOutput<typeof DeletionStatusSchema>;

export const DELETE_WORD = 'DELETE';

/** A keyboard's suggestion adds a space after the word. */
export const confirmsDeletion = (typed: string) => typed.trim() === DELETE_WORD;
