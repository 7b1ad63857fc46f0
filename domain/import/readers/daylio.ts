import {looseHtmlToText} from './html';
import {guessMood, moodLine} from './moods';
import {MINUTE_MS} from '../../dates';
import type {Mood} from '../../records/schemas';
import {oneLine} from '../../text';
import {idFrom, type FoundEntry} from '../found';

/** What a row of the CSV and an entry of the backup have in common. */
type Logged = {
  mood: string;
  /** If the mood's name says nothing. */
  guess?: Mood;
  activities: string[];
  scales?: string[];
  title?: string;
  note?: string;
  starred?: boolean;
};

/**
 * The CSV has no ids, so an entry goes by its minute, and by its turn within that,
 * counted from the oldest. The backup does too, so that it adds only what the CSV lacked.
 */
export function createIdMaker() {
  const turns = new Map<number, number>();
  return (wall: number) => {
    const minute = Math.floor(wall / MINUTE_MS);
    turns.set(minute, (turns.get(minute) ?? 0) + 1);
    return idFrom('daylio', minute, turns.get(minute));
  };
}

export function describeLogged(
  logged: Logged,
): Omit<FoundEntry, 'id' | 'when'> {
  const {mood, scales = [], starred = false} = logged;
  const title = oneLine(logged.title ?? '') || null;
  const note = looseHtmlToText(logged.note);
  const facts = [moodLine(mood), ...scales].join('\n').trim();
  return {
    fields: {
      title,
      body: [note, facts].filter(Boolean).join('\n\n'),
      mood: guessMood(mood) ?? logged.guess ?? null,
      starred,
    },
    tags: logged.activities,
    moodName: mood || undefined,
    optional: title || note ? undefined : 'wordless',
  };
}
