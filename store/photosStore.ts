import {router} from 'expo-router';

import type {Proposal} from '@/domain/photos/proposals';
import {changeRoll, choosePhotos} from '@/services/photos/choosePhotos';
import type {PhotosStage} from '@/services/photos/photosStage';
import {initialTransferState} from '@/services/transfer/transfer';

import {createAccountStore, currentAccount} from './accountStore';

export const usePhotosStore = createAccountStore(
  initialTransferState<PhotosStage>,
  ({transfers}) => transfers.photos.state,
);

/** The picker opens at once, over the screen that will show what it gives. */
export function startFromPhotos() {
  router.push('/photos');
  void choosePhotos(currentAccount());
}

export const changeProposals = (
  change: (proposals: readonly Proposal[]) => Proposal[],
) =>
  changeRoll(currentAccount(), ({proposals}) => ({
    proposals: change(proposals),
  }));

export const chooseRollGroup = (groupId: string | null | undefined) =>
  changeRoll(currentAccount(), () => ({groupId}));
