import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {View} from 'react-native';

import BottomBar from '@/components/common/BottomBar';
import Button from '@/components/common/Button';
import SectionLabel from '@/components/common/SectionLabel';
import ListCell from '@/components/timeline/ListCell';
import {shotsOf} from '@/domain/photos/proposals';
import {tickedIn, type Roll} from '@/domain/photos/roll';
import {MAX_SHOTS} from '@/domain/photos/shots';
import {useAccount} from '@/hooks/account/useAccount';
import {formats} from '@/services/formats';
import {addRoll} from '@/services/photos/addRoll';
import {choosePhotos} from '@/services/photos/choosePhotos';

import {namePlace} from './describeRoll';
import ProposalCard from './ProposalCard';
import ProposalSheet from './ProposalSheet';
import RollHeader from './RollHeader';

const STAY_AT_OFFSET = {disabled: true};

/** The proposed entries, by day. Only those in view decode their photos. */
export default function RollReview({
  roll,
  failure,
}: {
  roll: Roll;
  failure?: string;
}) {
  const account = useAccount();
  const [openKey, setOpenKey] = useState<string>();
  const {proposals} = roll;
  const opened = proposals.find(({key}) => key === openKey);
  const ticked = tickedIn(roll).length;
  const dayAt = (index: number) => proposals[index].shots[0].when?.localDate;

  return (
    <>
      <View className="flex-1 bg-wash">
        <FlashList
          data={proposals}
          extraData={roll}
          keyExtractor={({key}) => key}
          maintainVisibleContentPosition={STAY_AT_OFFSET}
          // Or it takes the first tap in the header's sheet while the keyboard is up.
          keyboardShouldPersistTaps="handled"
          CellRendererComponent={ListCell}
          ListHeaderComponent={<RollHeader roll={roll} failure={failure} />}
          renderItem={({item, index}) => {
            const day = dayAt(index);
            return (
              <View className="gap-2 px-4 pb-2.5">
                {(index === 0 || day !== dayAt(index - 1)) && (
                  <SectionLabel>
                    {day ? formats.fullDate(day) : 'Without a date'}
                  </SectionLabel>
                )}
                <ProposalCard
                  proposal={item}
                  place={namePlace(item, roll)}
                  onOpen={setOpenKey}
                />
              </View>
            );
          }}
          ListFooterComponent={
            shotsOf(proposals).length < MAX_SHOTS ? (
              <Button
                look="link"
                icon="image-plus-outline"
                label="Choose more"
                className="mb-2 self-center"
                onPress={() => choosePhotos(account)}
              />
            ) : null
          }
        />
      </View>
      <BottomBar ruled className="px-4 py-2.5">
        <Button
          label={ticked ? `Add ${formats.entries(ticked)}` : 'Add entries'}
          disabled={!ticked}
          className="min-h-12"
          onPress={() => addRoll(account)}
        />
      </BottomBar>
      {opened && (
        <ProposalSheet
          proposal={opened}
          roll={roll}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </>
  );
}
