import {memo} from 'react';
import {Text, View} from 'react-native';

import {describeMoods} from '@/components/atlas/describeAtlas';
import MoodBar from '@/components/atlas/MoodBar';
import Card from '@/components/common/Card';
import Tap from '@/components/common/Tap';
import Photo from '@/components/media/Photo';
import {tallyOf} from '@/domain/atlas/tally';
import {setOfTrip} from '@/domain/entrySet';
import {
  chooseCoverPhotos,
  type AttachmentsByEntry,
} from '@/domain/story/covers';
import {summarise} from '@/domain/story/summary';
import {joinWithDots} from '@/domain/text';
import {nameTrip} from '@/domain/trips/nameTrip';
import type {Trip} from '@/domain/trips/trips';
import {formats} from '@/services/formats';
import {showStory} from '@/services/navigation';

import RouteCover from './RouteCover';

type Props = {trip: Trip; attachments: AttachmentsByEntry};

export default memo(function TripCard({trip, attachments}: Props) {
  const {first, last, entries} = trip;
  const [lead, ...others] = chooseCoverPhotos(entries, attachments, 3);
  const {cities} = summarise(entries, attachments);
  const tally = tallyOf(entries);
  const name = nameTrip(trip);
  const facts = joinWithDots(
    formats.dayRange(first, last),
    cities > 2 && formats.count(cities, 'city', 'cities'),
    formats.entries(entries.length),
  );

  return (
    <Tap testID="trip" onPress={() => showStory(setOfTrip(trip))}>
      <Card className="overflow-hidden">
        {lead ? (
          <View className="w-full flex-row gap-0.5" style={{aspectRatio: 2.2}}>
            <View className="flex-[2]">
              <Photo large attachment={lead} />
            </View>
            {others.length > 0 && (
              <View className="flex-1 gap-0.5">
                {others.map((photo, at) => (
                  <Photo key={at} attachment={photo} />
                ))}
              </View>
            )}
          </View>
        ) : (
          <RouteCover entries={entries} />
        )}
        <View className="px-3.5 py-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text className="shrink text-body font-semibold text-ink">
              {name}
            </Text>
            {tally.hasMoods() && (
              <View
                role="img"
                aria-label={describeMoods(tally)}
                className="my-1 h-1.5 w-20 justify-center overflow-hidden rounded-full"
              >
                <MoodBar tally={tally} most={tally.entries} />
              </View>
            )}
          </View>
          <Text className="text-caption text-soft">{facts}</Text>
        </View>
      </Card>
    </Tap>
  );
});
