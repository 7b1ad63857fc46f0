import {View, type ViewProps} from 'react-native';

import FieldError from '@/components/common/FieldError';
import GroupField from '@/components/groups/GroupField';
import HereBefore from '@/components/hereBefore/HereBefore';
import NameOffer from '@/components/places/NameOffer';
import PlaceField from '@/components/places/PlaceField';
import KindFields from '@/components/walks/KindFields';
import KindSwitch from '@/components/walks/KindSwitch';
import PinField from '@/components/walks/PinField';
import type {Draft, DraftErrors} from '@/domain/draft';

import FeelingField from './FeelingField';
import WhenField from './WhenField';
import WordsFields from './WordsFields';

type Props = {
  draft: Draft;
  errors: DraftErrors;
  saving: boolean;
  onWordsLayout: ViewProps['onLayout'];
};

export default function EntryForm({
  draft,
  errors,
  saving,
  onWordsLayout,
}: Props) {
  const {entry} = draft;
  const {id} = entry;
  return (
    // What was changed during a save would not be in it.
    <View className={`gap-3 ${saving ? 'pointer-events-none' : ''}`}>
      <PinField entry={entry} />
      <KindSwitch id={id} kind={entry.kind} />
      <View className="flex-row flex-wrap gap-2">
        <View className="grow-[99] basis-44">
          <PlaceField entry={entry} readOnly={saving} />
        </View>
        <WhenField draft={draft} />
      </View>
      <NameOffer entry={entry} />
      <FieldError message={errors.placeName} />
      <KindFields draft={draft} />
      <FieldError message={errors.when} />
      <View onLayout={onWordsLayout}>
        <WordsFields entry={entry} errors={errors} readOnly={saving} />
      </View>
      <FeelingField id={id} field="mood" value={entry.mood} />
      <FeelingField id={id} field="weather" value={entry.weather} />
      <GroupField id={id} groupId={entry.groupId} />
      <HereBefore
        id={id}
        lat={entry.lat}
        lng={entry.lng}
        localDate={entry.localDate}
      />
    </View>
  );
}
