import {memo} from 'react';
import {Text, useWindowDimensions, View} from 'react-native';

import Card from '@/components/common/Card';
import CheckCircle from '@/components/common/CheckCircle';
import IconButton from '@/components/common/IconButton';
import LinkLine from '@/components/common/LinkLine';
import Tap from '@/components/common/Tap';
import {changeProposal, type Proposal} from '@/domain/photos/proposals';
import {isDated} from '@/domain/photos/shots';
import {haptics} from '@/services/haptics';
import {changeProposals} from '@/store/photosStore';

import {countShots, describeProposal} from './describeRoll';
import ShotPicture, {SHOT_SIZE} from './ShotPicture';

const GAP = 6;
/** The screen's and the card's margins, and room for "+6". */
const MARGINS = 90;
const MAX_SHOWN = 5;

type Props = {proposal: Proposal; place: string; onOpen(key: string): void};

export default memo(function ProposalCard({proposal, place, onOpen}: Props) {
  const {key, shots, ticked, words} = proposal;
  const room = (useWindowDimensions().width - MARGINS) / (SHOT_SIZE + GAP);
  const shown = shots.slice(0, Math.min(MAX_SHOWN, room));
  const detail = describeProposal(proposal);
  const hasDate = isDated(shots[0]);
  const open = () => onOpen(key);

  function toggle() {
    haptics.select();
    changeProposals(all => changeProposal(all, key, {ticked: !ticked}));
  }

  return (
    <Card className="pb-3 pl-3.5 pr-1 pt-2" testID="proposal">
      <View className="flex-row items-center">
        <Tap
          role="checkbox"
          aria-checked={ticked}
          aria-label={`${place}, ${detail}`}
          className="flex-1 flex-row items-center gap-2.5"
          onPress={hasDate ? toggle : open}
        >
          <CheckCircle checked={ticked} />
          <View className="flex-1">
            <Text
              numberOfLines={2}
              className={`text-base font-semibold ${ticked ? 'text-ink' : 'text-soft'}`}
            >
              {place}
            </Text>
            <Text className="text-caption text-soft">{detail}</Text>
          </View>
        </Tap>
        <IconButton
          icon="dots-horizontal"
          tone="soft"
          label={`Change ${place}, ${countShots(shots)}`}
          onPress={open}
        />
      </View>
      {/* A larger target for what the button above does, so it is not announced. */}
      <Tap
        role={undefined}
        accessible={false}
        tabIndex={-1}
        className="gap-2 pr-2.5 pt-1.5"
        onPress={open}
      >
        {words ? (
          <Text numberOfLines={2} className="text-label text-ink">
            {words}
          </Text>
        ) : null}
        <View className="flex-row items-center gap-3">
          <View
            className={`flex-row ${ticked ? '' : 'opacity-50'}`}
            style={{gap: GAP}}
          >
            {shown.map((shot, index) => (
              <ShotPicture key={index} shot={shot} />
            ))}
          </View>
          {shots.length > shown.length && (
            <Text className="text-label text-soft">
              +{shots.length - shown.length}
            </Text>
          )}
        </View>
      </Tap>
      {!hasDate && !shots[0].added && (
        <View className="-mb-2">
          <LinkLine
            icon="calendar-question"
            label="When was this?"
            onPress={open}
          />
        </View>
      )}
    </Card>
  );
});
