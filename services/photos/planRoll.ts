import {idFrom, type FoundEntry} from '@/domain/import/found';
import {planEntries} from '@/domain/import/plan';
import {pinOf, shotsOf, type Proposal} from '@/domain/photos/proposals';
import {tickedIn, type Roll} from '@/domain/photos/roll';
import {isBlank} from '@/domain/text';
import type {Importer} from '@/services/encryption/importIds';

import {traceShot} from './traceShot';

function toFound(
  proposal: Proposal,
  {places}: Roll,
  importer: Importer,
): FoundEntry[] {
  const {shots, words} = proposal;
  const {when} = shots[0];
  if (!when) return [];
  const media = shots.map(({key, kind, name, size, uri}) => ({
    id: traceShot(importer, key).freeId,
    kind,
    name,
    file: {path: name, size, uri},
  }));
  const pin = pinOf(proposal);
  const place = places.get(pin);
  const fields = {
    ...pin,
    ...(place && {
      placeName: place.name,
      city: place.city,
      countryCode: place.countryCode,
      autoNamed: true,
    }),
    lookedUp: place !== undefined,
    body: isBlank(words) ? '' : words.trim(),
  };
  // Two imports of one id are taken for the same, and no two typed lines are.
  const id = fields.body
    ? idFrom(importer.diary.store.newId())
    : idFrom(...media.map(({id}) => id), 'entry');
  const present = media.filter((_, at) => !shots[at].isMissing);
  return [{id, when, fields, media: present}];
}

/** `suggested` names the group to make, unless the diarist has chosen otherwise. */
export function planRoll(
  roll: Roll,
  suggested: string | null,
  importer: Importer,
) {
  const entries = tickedIn(roll).flatMap(each => toFound(each, roll, importer));
  const groups =
    roll.groupId === undefined && suggested
      ? [{id: idFrom(entries[0].id, 'group'), name: suggested}]
      : [];
  const groupId = groups[0]?.id ?? roll.groupId ?? null;
  return planEntries(
    {
      source: 'Photos',
      entries: entries.map(found => ({
        ...found,
        fields: {...found.fields, groupId},
      })),
      groups,
      leftOut: [
        ...roll.leftOut,
        ...shotsOf(tickedIn(roll)).flatMap(({isMissing, kind, name}) =>
          isMissing ? {kind, name, cause: 'It was not chosen again.'} : [],
        ),
      ],
    },
    importer.diary.store.uid,
  );
}
