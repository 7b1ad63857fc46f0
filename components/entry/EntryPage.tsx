import {router} from 'expo-router';
import {Text, View} from 'react-native';

import Icon from '@/components/common/Icon';
import Row from '@/components/common/Row';
import ScrollBody from '@/components/common/ScrollBody';
import Tag from '@/components/common/Tag';
import Tap from '@/components/common/Tap';
import {groupLook} from '@/components/groups/groupLook';
import HereBefore from '@/components/hereBefore/HereBefore';
import MiniMap from '@/components/map/MiniMap';
import EntryMedia from '@/components/media/EntryMedia';
import ResurfaceRow from '@/components/onThisDay/ResurfaceRow';
import EarlierVersions from '@/components/versions/EarlierVersions';
import {KIND_LOOKS, MOOD_LOOKS, WEATHER_LOOKS} from '@/constants/looks';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {wallTime} from '@/domain/dates';
import {placeLabel} from '@/domain/entry';
import type {Entry} from '@/domain/records/schemas';
import {joinWithDots} from '@/domain/text';
import {formats} from '@/services/formats';
import {showStory} from '@/services/navigation';
import {selectGroup, useDiaryStore} from '@/store/diaryStore';

import BodyText from './BodyText';
import {describeKind} from './describeEntry';

const describeDate = (entry: Entry) =>
  entry.lastDate && entry.lastDate !== entry.localDate
    ? formats.dateRange(entry.localDate, entry.lastDate)
    : joinWithDots(
        formats.fullDate(entry.localDate),
        formats.time(wallTime(entry)),
      );

const describePlace = (entry: Entry) =>
  joinWithDots(
    placeLabel(entry),
    !entry.placeName?.includes(entry.city ?? '') && entry.city,
  );

type Props = {entry: Entry; onDelete(): void};

export default function EntryPage({entry, onDelete}: Props) {
  const group = useDiaryStore(selectGroup(entry.groupId));
  const {title, body, mood, weather, kind} = entry;

  return (
    <ScrollBody aboveBar>
      <EntryMedia entryId={entry.id} />
      <View className="gap-1">
        <Text className="text-label font-semibold text-accent">
          {describeDate(entry)}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name="map-marker-outline" size={17} tone="soft" />
          <Text selectable className="min-w-0 flex-1 text-label text-soft">
            {describePlace(entry)}
          </Text>
        </View>
        {title && (
          <Text
            selectable
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            className="text-title font-bold tracking-tight text-ink"
          >
            {title}
          </Text>
        )}
      </View>
      {(mood || weather || group || kind !== 'moment') && (
        <View className="flex-row flex-wrap items-center gap-2">
          {mood && <Tag {...MOOD_LOOKS[mood]} />}
          {weather && <Tag {...WEATHER_LOOKS[weather]} />}
          {kind !== 'moment' && (
            <Tag icon={KIND_LOOKS[kind].icon} label={describeKind(entry)} />
          )}
          {group && (
            <Tap
              aria-label={`Group: ${group.name}`}
              className="-my-1 max-w-full justify-center"
              onPress={() => showStory(`group:${group.id}`)}
            >
              <Tag {...groupLook(group)} />
            </Tap>
          )}
        </View>
      )}
      {body ? <BodyText body={body} /> : null}
      <MiniMap
        entry={entry}
        label="Open the map"
        className="mt-2 h-40"
        onPress={() =>
          router.push({pathname: '/spot/[id]', params: {id: entry.id}})
        }
      />
      <HereBefore
        id={entry.id}
        lat={entry.lat}
        lng={entry.lng}
        localDate={entry.localDate}
      />
      <EarlierVersions entryId={entry.id} />
      <View>
        <ResurfaceRow entry={entry} />
        <Row
          danger
          icon="trash-can-outline"
          label="Delete entry"
          onPress={onDelete}
        />
      </View>
    </ScrollBody>
  );
}
