// First, since a function reads the shared options as it is defined.
import './options';

import {initializeApp} from 'firebase-admin/app';

initializeApp();

export {openAccount} from './account/openAccount';
export {
  deleteAccount,
  deletionStatus,
  resumeDeletion,
  sweepDeletions,
} from './account/deletion';
export {removeDormantDiaries} from './account/dormancy';
export * from './encryption/conversion';
export * from './encryption/start';
export {removeDeletedMedia, sweepLeftovers} from './media/leftovers';
export * from './media/mediaFunctions';
export {listMedia} from './media/listMedia';
export {endDeleted, expireDeleted} from './sync/expireDeleted';
export {fetchPlaceCells, searchPlaces} from './places/callables';
