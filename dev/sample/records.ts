import {shiftDate, wallInZone} from '@/domain/dates';
import {createEntry} from '@/domain/entry';
import {GROUP_COLORS, type Group} from '@/domain/records/schemas';
import {sourceId} from '@/domain/sourceId';
import {encodeRoute} from '@/domain/walks/route';

import {AWAY} from './away';
import {AT_HOME} from './home';
import type {GroupName} from './page';
import {TRIPS} from './trips';

const TOWNS = [...AT_HOME, ...AWAY, ...TRIPS];

const COLORS: Record<GroupName, Group['color']> = {
  Travel: GROUP_COLORS.Blue,
  Family: GROUP_COLORS.Pink,
  Food: GROUP_COLORS.Orange,
  Outdoors: GROUP_COLORS.Green,
  Work: GROUP_COLORS.Purple,
};

export const sampleId = (name: string) => sourceId(`sample/${name}`);

export const sampleGroups = (userId: string, updatedAt: number) =>
  Object.entries(COLORS).map(([name, color], order): Group => ({
    id: sampleId(name),
    userId,
    updatedAt,
    deleted: false,
    name,
    color,
    order,
  }));

function dateFor(date: string, today: string) {
  if (!date.startsWith('-')) return date;
  const monthAndDay = today.slice(5);
  // Only every fourth year has a 29 February.
  const years = Number(date) * (monthAndDay === '02-29' ? 4 : 1);
  return `${Number(today.slice(0, 4)) + years}-${monthAndDay}`;
}

export const sampleEntries = (
  userId: string,
  createdAt: number,
  today: string,
) =>
  TOWNS.flatMap(({city, countryCode, zone, pages, group: townGroup}) =>
    pages.map(
      ([at, [placeName, lat, lng], mood, weather, title, body, extras]) => {
        const {
          group = townGroup,
          nights,
          corners,
          pictures,
          ...fields
        } = extras ?? {};
        const [date, time] = at.split(' ');
        const when = wallInZone(
          Date.parse(`${dateFor(date, today)}T${time}Z`),
          zone,
        );
        return createEntry({
          id: sampleId(at),
          ...{userId, createdAt, ...when, title, body, mood, weather},
          ...{lat, lng, placeName, city, countryCode, lookedUp: true},
          groupId: group ? sampleId(group) : null,
          ...(nights && {
            kind: 'stay',
            lastDate: shiftDate(when.localDate, nights),
          }),
          ...(corners && {
            kind: 'walk',
            ...encodeRoute([
              [[lat, lng], ...corners].map(([lat, lng]) => ({lat, lng})),
            ]),
          }),
          ...fields,
        });
      },
    ),
  );

/** Newest first, which is the order in which they are first looked at. */
export const SAMPLE_PICTURES = TOWNS.flatMap(town => town.pages)
  .sort(([a], [b]) => (a.replace(/^-/, '9') < b.replace(/^-/, '9') ? 1 : -1))
  .flatMap(page =>
    (page[6]?.pictures ?? []).map((landscape, order) => ({
      entryId: sampleId(page[0]),
      order,
      landscape,
    })),
  );
