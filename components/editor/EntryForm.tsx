import {View, type ViewProps} from 'react-native';

import FieldError from '@/components/common/FieldError';
import GroupField from '@/components/groups/GroupField';
import HereBefore from '@/components/hereBefore/HereBefore';
import type {DraftErrors} from '@/domain/draft';
import {useEntryFields} from '@/hooks/editor/useDraft';
import {changeEntry} from '@/store/draftStore';

import FeelingField from './FeelingField';
import KindField from './KindField';
import KindFields from './KindFields';
import NameOffer from './NameOffer';
import PinField from './PinField';
import PlaceField from './PlaceField';
import WhenField from './WhenField';
import WordsFields from './WordsFields';

type Props = {
  errors: DraftErrors;
  saving: boolean;
  onWordsLayout: ViewProps['onLayout'];
};

export default function EntryForm({errors, saving, onWordsLayout}: Props) {
  const visit = useEntryFields('lat', 'lng', 'localDate');
  const {id, groupId} = useEntryFields('groupId');
  return (
    <View className="-mt-3 grow gap-2">
      <View>
        <View className="flex-row gap-3">
          <PinField />
          <View className="flex-1">
            <PlaceField readOnly={saving} />
            <View className="flex-row flex-wrap gap-x-1.5">
              <WhenField />
              <KindField />
            </View>
          </View>
        </View>
        <FieldError message={errors.placeName} />
        <FieldError message={errors.when} />
        <NameOffer />
        <HereBefore compact {...visit} />
      </View>
      <KindFields />
      <View className="grow" onLayout={onWordsLayout}>
        <WordsFields errors={errors} readOnly={saving} />
      </View>
      <FeelingField field="mood" />
      <FeelingField field="weather" />
      <GroupField
        groupId={groupId}
        onChoose={chosen => changeEntry(id, {groupId: chosen})}
      />
    </View>
  );
}
