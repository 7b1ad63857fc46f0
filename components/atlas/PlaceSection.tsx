import {router} from 'expo-router';

import Button from '@/components/common/Button';
import Section from '@/components/common/Section';
import type {VisitedPlace} from '@/domain/atlas/places';
import {formats} from '@/services/formats';

import {PLACE_HEADINGS} from './describeAtlas';
import PlaceRow from './PlaceRow';

export const PLACES_SHOWN = 5;

export default function PlaceSection({places}: {places: VisitedPlace[]}) {
  const [{period, facet}] = places;
  const heading = PLACE_HEADINGS[facet];
  return (
    <Section label={`${heading}, with first and last visit`}>
      {places.slice(0, PLACES_SHOWN).map(place => (
        <PlaceRow key={place.key} place={place} />
      ))}
      {places.length > PLACES_SHOWN && (
        <Button
          look="link"
          label={`All ${formats.number(places.length)} ${heading.toLowerCase()}`}
          onPress={() =>
            router.push({pathname: '/atlas/places', params: {period, facet}})
          }
        />
      )}
    </Section>
  );
}
