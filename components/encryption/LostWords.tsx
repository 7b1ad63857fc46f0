import {useState} from 'react';

import Explanation from '@/components/account/Explanation';
import Button from '@/components/common/Button';
import FieldError from '@/components/common/FieldError';
import PageActions from '@/components/common/PageActions';
import {useStartOver} from '@/hooks/encryption/useStartOver';
import type {StartOverCost} from '@/services/encryption/startOver';
import {formats} from '@/services/formats';

import NewWords from './NewWords';

const WAYS_BACK = [
  {
    icon: 'cellphone-key',
    title: 'Ask another of your devices',
    text: 'One that is still signed in shows the words under Settings, Privacy and lock, Backup encryption.',
  },
  {
    icon: 'file-search-outline',
    title: 'Look for your sheet',
    text: 'If you saved it, it is called “Inkmile twelve words”. There is no hurry: you can go on writing here.',
  },
  {
    icon: 'restart',
    title: 'As a last resort, start over',
    text: 'Nobody can open the backup without the words. You can replace it with what this device holds, under new words.',
  },
] as const;

const OTHERS_CAN_HELP =
  'Another device that still holds them can back them up again with the new words.';

function describe({entries, files, groups, versions}: StartOverCost['kept']) {
  const counts = [
    entries && formats.entries(entries),
    files && formats.count(files, 'photo or video', 'photos or videos'),
    groups && formats.count(groups, 'group'),
    versions && formats.count(versions, 'earlier or deleted version'),
  ].filter(Boolean);
  const last = counts.pop() ?? 'nothing';
  return counts.length ? `${counts.join(', ')} and ${last}` : last;
}

const listCosts = ({kept, lost}: StartOverCost) =>
  [
    {
      icon: 'cellphone-check',
      title: `Kept: ${describe(kept)}`,
      text: 'This device holds them, and backs them up again.',
    },
    Object.values(lost).some(Boolean)
      ? ({
          icon: 'cloud-remove-outline',
          title: `Lost: ${describe(lost)}`,
          text: `So are any edits that have not reached this device. ${OTHERS_CAN_HELP}`,
        } as const)
      : ({
          icon: 'cloud-remove-outline',
          title: 'No entry, photo, video or group is lost',
          text: `Only edits that have not reached this device would be. ${OTHERS_CAN_HELP}`,
        } as const),
  ] as const;

export default function LostWords({onFound}: {onFound(): void}) {
  const {cost, failure, counting, countCost, start} = useStartOver();
  const [begun, setBegun] = useState(false);

  if (begun) return <NewWords action="Start over" onConfirmed={start} />;
  return (
    <>
      {cost ? (
        <Explanation label="If you start over" points={listCosts(cost)} />
      ) : (
        <Explanation label="If you lost your words" points={WAYS_BACK} />
      )}
      <PageActions>
        {!cost && <FieldError message={failure} />}
        <Button
          look={cost ? 'danger' : 'plain'}
          label={
            cost ? 'Start over with new words' : 'See what starting over costs'
          }
          busy={counting}
          onPress={cost ? () => setBegun(true) : countCost}
        />
        <Button label="Enter my words" onPress={onFound} />
      </PageActions>
    </>
  );
}
