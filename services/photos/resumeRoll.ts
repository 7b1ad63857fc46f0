import {mapShots, shotsOf} from '@/domain/photos/proposals';
import {EMPTY_ROLL} from '@/domain/photos/roll';
import type {StoredRoll} from '@/domain/photos/storedRoll';
import type {Account} from '@/services/account/openAccount';

import {traceShots, untickAdded} from './addRoll';
import {namePins} from './choosePhotos';

/**
 * Shows the proposals again after a kill. By then the system may have emptied the
 * cache or taken back what it lent, and such a shot waits to be chosen again.
 */
export const resumeRoll = (account: Account, stored: StoredRoll) =>
  account.transfers.photos.run(async () => {
    const transfer = account.transfers.photos;
    const {files} = account.services;
    if (transfer.state.getState().stage.step === 'adding') return;

    const missing = new Set<string>();
    for (const {key, uri, pictureUri} of shotsOf(stored.proposals))
      if (await files.size(uri).catch(() => null))
        transfer.onCleanUp(() =>
          Promise.all([uri, pictureUri].map(file => files.remove(file))),
        );
      else missing.add(key);
    await account.view.ready.catch(() => {});

    const proposals = mapShots(traceShots(account, stored.proposals), shot => ({
      ...shot,
      isMissing: missing.has(shot.key),
    }));
    const roll = {
      ...EMPTY_ROLL,
      groupId: stored.groupId,
      proposals: stored.isAdding ? untickAdded(proposals) : proposals,
    };
    transfer.show({step: 'review', roll});
    void namePins(account, roll);
  });
