import * as v from 'valibot';

/** Months without opening the app. */
export const DORMANCY = {notice: 12, removal: 24} as const;

/** An account last used at or before this instant has reached the stage. */
export function dormancyCutoff(stage: keyof typeof DORMANCY, now: number) {
  const date = new Date(now);
  return date.setUTCMonth(date.getUTCMonth() - DORMANCY[stage]);
}

/** What a diarist who returns after a year or more is told. */
export const AbsenceSchema = v.object({
  lastActiveAt: v.number(),
  removed: v.boolean(),
});

export type Absence = v.InferOutput<typeof AbsenceSchema>;
