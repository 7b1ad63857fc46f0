import {MOOD_LOOKS} from '@/constants/looks';

import {yearOf, yearTextOf} from '../../calendar';
import {groupBy} from '../../lists';
import type {Entry} from '../../records/schemas';
import {nameDay, type Story} from '../../story/story';
import {joinWithDots} from '../../text';
import {dateLine, factsOf, type Selection} from '../selection';

/** A day, a month or a year: one line of the contents. */
export type Chapter = {
  name: string;
  entries: Entry[];
  /** A day has no heading of its own, as each entry bears its date. */
  headed: boolean;
};

export type Heading = {
  chapter?: string;
  date: string;
  title?: string;
  facts?: string[];
  /** What heads the entry's later pages. */
  continued: string;
};

type Subject = Selection & {story: Story; journey: boolean};

/** The contents go by days up to so many, then by months, and then by years. */
const MAX_DAYS = {byDay: 45, byMonth: 3 * 366};

export const numberDay = ({story, journey}: Subject, {localDate}: Entry) =>
  journey ? nameDay(story, localDate) : undefined;

function chooseChapters({story: {days, first, last}, formats}: Subject) {
  if (days <= MAX_DAYS.byDay) return {name: formats.weekdayAndDay, digits: 10};
  if (days > MAX_DAYS.byMonth) return {name: yearTextOf, digits: 4};
  const oneYear = yearOf(first) === yearOf(last);
  return {name: oneYear ? formats.longMonth : formats.monthAndYear, digits: 7};
}

export function listChapters(subject: Subject) {
  const {name, digits} = chooseChapters(subject);
  const headed = subject.story.days > MAX_DAYS.byDay;
  const chapters = groupBy(subject.entries, entry =>
    entry.localDate.slice(0, digits),
  );
  return Array.from(chapters.values(), (entries): Chapter => ({
    name: name(entries[0].localDate),
    entries,
    headed,
  }));
}

export function headingOf(
  subject: Subject,
  chapter: Chapter,
  entry: Entry,
): Heading {
  const {title, mood, localDate} = entry;
  const dated = (...parts: string[]) =>
    joinWithDots(numberDay(subject, entry), ...parts);
  const opensChapter = chapter.headed && chapter.entries[0] === entry;
  return {
    chapter: opensChapter ? chapter.name : undefined,
    date: dated(dateLine(subject, entry)),
    title: title ?? undefined,
    facts: [
      ...(mood ? [MOOD_LOOKS[mood].label] : []),
      ...factsOf(subject, entry),
    ],
    continued: dated(subject.formats.fullDate(localDate), 'continued'),
  };
}
