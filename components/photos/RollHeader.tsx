import {Text, View} from 'react-native';

import Banner from '@/components/common/Banner';
import GroupField from '@/components/groups/GroupField';
import Omissions from '@/components/transfer/Omissions';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {groupNameKey} from '@/domain/groups';
import {shotsOf} from '@/domain/photos/proposals';
import {suggestGroupName, type Roll} from '@/domain/photos/roll';
import {useAccount} from '@/hooks/account/useAccount';
import {formats} from '@/services/formats';
import {choosePhotos} from '@/services/photos/choosePhotos';
import {useDiaryStore} from '@/store/diaryStore';
import {chooseRollGroup} from '@/store/photosStore';

import {countShots, describeJourney} from './describeRoll';

function RollGroup({roll}: {roll: Roll}) {
  const name = suggestGroupName(roll, formats.monthAndYear);
  // The import joins a group of the same name, so that one is what is suggested.
  const namesake = useDiaryStore(({groups}) =>
    groups.find(
      group => name && groupNameKey(group.name) === groupNameKey(name),
    ),
  );
  const isSuggested = roll.groupId === undefined;
  return (
    <GroupField
      groupId={(isSuggested ? namesake?.id : roll.groupId) ?? null}
      suggestion={
        name && !namesake
          ? {
              label: `${name} (new)`,
              selected: isSuggested,
              onPress: () => chooseRollGroup(undefined),
            }
          : undefined
      }
      onChoose={chooseRollGroup}
    />
  );
}

function MissingShots({roll}: {roll: Roll}) {
  const account = useAccount();
  const missing = shotsOf(roll.proposals).filter(({isMissing}) => isMissing);
  return missing.length ? (
    <Banner
      icon="image-off-outline"
      message={`Your words and choices are kept. Inkmile was closed, and needs ${countShots(missing)} from your library again.`}
      action={{label: 'Choose again', onPress: () => choosePhotos(account)}}
    />
  ) : null;
}

export default function RollHeader({
  roll,
  failure,
}: {
  roll: Roll;
  failure?: string;
}) {
  const {proposals, leftOut} = roll;
  return (
    <View className="bg-paper">
      <View className="gap-3 px-4 pb-3">
        <View>
          <Text
            role="heading"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            className="text-heading font-bold text-ink"
          >
            {proposals.length
              ? `${countShots(shotsOf(proposals))}, ${formats.entries(proposals.length)}`
              : 'Nothing to add'}
          </Text>
          <Text className="text-sm text-soft">{describeJourney(roll)}</Text>
        </View>
        {proposals.length > 0 && <RollGroup roll={roll} />}
        <MissingShots roll={roll} />
        {failure && <Banner alert message={failure} />}
      </View>
      <View
        className={`min-h-4 rounded-t-sheet bg-wash px-4 ${leftOut.length ? 'py-4' : ''}`}
      >
        <Omissions label="Left out" omissions={leftOut} />
      </View>
    </View>
  );
}
