import {shallow} from 'zustand/vanilla/shallow';

import {StoredRollSchema, type StoredRoll} from '@/domain/photos/storedRoll';
import type {AccountContext} from '@/services/account/context';
import {accountKey} from '@/services/storage/keys';
import {createStoredValue} from '@/services/storage/storedValue';
import {createWriteQueue} from '@/services/storage/writeQueue';
import {createTransfer, type StartStage} from '@/services/transfer/transfer';

import type {PhotosStage} from './photosStage';

function toStored(stage: PhotosStage | StartStage): StoredRoll | null {
  if (stage.step === 'start' || !stage.roll.proposals.length) return null;
  const {proposals, groupId} = stage.roll;
  return {proposals, groupId, isAdding: stage.step === 'adding'};
}

/** From photos, whose proposals go to the disk at each change, as a draft does. */
export function openPhotos(context: AccountContext) {
  const {uid, services, lifetime, report} = context;
  const key = accountKey(uid, 'roll');
  const stored = createStoredValue(services.storage, key, StoredRollSchema);
  const writes = createWriteQueue(services.storage);
  lifetime.onEnd(writes.close);
  const transfer = createTransfer<PhotosStage>(context);

  const store = (roll: StoredRoll | null) =>
    writes
      .write(key, roll)
      .catch(report('Your choice of photos is not being kept.'));

  transfer.state.subscribe((now, before) => {
    const roll = toStored(now.stage);
    if (lifetime.isAlive() && !shallow(roll, toStored(before.stage)))
      void store(roll);
  });

  return {
    ...transfer,
    readStored: () => writes.afterWrites(stored.read),
    removeStored: () => store(null),
  };
}
