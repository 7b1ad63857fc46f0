import {useState} from 'react';
import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import DateTimeField from '@/components/common/DateTimeField';
import IconButton from '@/components/common/IconButton';
import Input from '@/components/common/Input';
import Row from '@/components/common/Row';
import Sheet from '@/components/common/Sheet';
import {dateOf, startOf} from '@/domain/dates';
import {FULL_MESSAGE} from '@/domain/media/refusal';
import {
  canMerge,
  changeProposal,
  dateProposal,
  dropShot,
  mergeProposals,
  splitProposal,
  type Proposal,
} from '@/domain/photos/proposals';
import {surveyRoll, type Roll} from '@/domain/photos/roll';
import {joinWithDots} from '@/domain/text';
import {useIsCramped} from '@/hooks/common/useIsCramped';
import {useToday} from '@/hooks/common/useToday';
import {deviceZone} from '@/services/device';
import {changeProposals} from '@/store/photosStore';

import {countShots, describeTime, namePlace} from './describeRoll';
import ShotPicture from './ShotPicture';

type Props = {proposal: Proposal; roll: Roll};

function DayQuestion({proposal: {key}, roll}: Props) {
  const today = useToday();
  const [day, setDay] = useState(() => surveyRoll(roll).first ?? today);
  const answer = () =>
    changeProposals(all =>
      dateProposal(all, key, day, {now: Date.now(), zone: deviceZone()}),
    );
  return (
    <View className="rounded-xl bg-wash px-3 pb-3">
      <Row label="When was this?">
        <DateTimeField
          label="Date"
          mode="date"
          value={startOf(day)}
          max={startOf(today)}
          onChange={wall => setDay(dateOf(wall))}
        />
      </Row>
      <Button look="plain" label="Use this date" onPress={answer} />
    </View>
  );
}

function ShotRows({proposal: {key, shots}}: Pick<Props, 'proposal'>) {
  const isCramped = useIsCramped();
  return shots.map((shot, index) => (
    <View
      key={shot.key}
      className="flex-row flex-wrap items-center justify-end"
    >
      <ShotPicture shot={shot} />
      <View className={`flex-1 pl-3 ${isCramped ? 'min-w-[60%]' : ''}`}>
        <Text className="text-label text-ink">{describeTime(shot)}</Text>
        <Text numberOfLines={1} className="text-caption text-soft">
          {shot.name}
        </Text>
      </View>
      {index > 0 && (
        <Button
          look="link"
          label="Split here"
          className="px-2"
          onPress={() => changeProposals(all => splitProposal(all, key, index))}
        />
      )}
      {/* The last would take the entry's words with it, so that one is unticked instead. */}
      {shots.length > 1 && (
        <IconButton
          icon="minus-circle-outline"
          tone="soft"
          label={`Leave out ${shot.name}`}
          onPress={() => changeProposals(all => dropShot(all, key, shot))}
        />
      )}
    </View>
  ));
}

const SIDES = [
  {step: -1, label: 'Merge with the one before', icon: 'arrow-collapse-up'},
  {step: 1, label: 'Merge with the one after', icon: 'arrow-collapse-down'},
] as const;

function MergeRows({proposal, roll}: Props) {
  return SIDES.map(({step, ...row}) => {
    const other = roll.proposals[roll.proposals.indexOf(proposal) + step];
    if (!other) return null;
    return canMerge(proposal, other) ? (
      <Row
        key={step}
        {...row}
        detail={joinWithDots(namePlace(other, roll), countShots(other.shots))}
        onPress={() =>
          changeProposals(all => mergeProposals(all, proposal.key, other))
        }
      />
    ) : (
      <Row key={step} {...row} detail={FULL_MESSAGE} />
    );
  });
}

export default function ProposalSheet({
  onClose,
  ...props
}: Props & {onClose(): void}) {
  const {key, shots, words} = props.proposal;
  return (
    <Sheet
      title={namePlace(props.proposal, props.roll)}
      onClose={onClose}
      footer={<Button label="Done" className="grow" onPress={onClose} />}
    >
      {!shots[0].when && <DayQuestion {...props} />}
      <Input
        multiline
        label="Add a line"
        value={words}
        onChangeText={typed =>
          changeProposals(all => changeProposal(all, key, {words: typed}))
        }
        className="rounded-xl bg-field p-3 text-[16px]"
      />
      <View className="gap-2">
        <ShotRows proposal={props.proposal} />
      </View>
      <View>
        <MergeRows {...props} />
      </View>
    </Sheet>
  );
}
