import pLimit from 'p-limit';
import {shallow} from 'zustand/vanilla/shallow';

import {StoredRollSchema, type StoredRoll} from '@/domain/photos/storedRoll';
import type {AccountContext} from '@/services/account/context';
import {createTransfer, type StartStage} from '@/services/transfer/transfer';

import type {PhotosStage} from './photosStage';

function toStored(stage: PhotosStage | StartStage): StoredRoll | null {
  if (stage.step === 'start' || !stage.roll.proposals.length) return null;
  const {proposals, groupId} = stage.roll;
  return {proposals, groupId, isAdding: stage.step === 'adding'};
}

/** From photos, whose proposals go to the disk at each change, as a draft does. */
export function openPhotos(context: AccountContext) {
  const {lifetime, report} = context;
  const stored = context.storedValue('roll', StoredRollSchema);
  const queue = pLimit(1);
  lifetime.onEnd(() => queue(() => {}));
  const transfer = createTransfer<PhotosStage>(context);
  let latest: StoredRoll | null = null;

  function store(roll: StoredRoll | null) {
    latest = roll;
    return queue(() => {
      if (roll === latest) return roll ? stored.write(roll) : stored.remove();
    }).catch(report('Your choice of photos is not being kept.'));
  }

  transfer.state.subscribe((now, before) => {
    const roll = toStored(now.stage);
    if (lifetime.isAlive() && !shallow(roll, toStored(before.stage)))
      void store(roll);
  });

  return {
    ...transfer,
    readStored: () => queue(stored.read),
    removeStored: () => store(null),
  };
}
