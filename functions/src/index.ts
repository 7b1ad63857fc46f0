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
export * from './media/mediaFunctions';
export {listMedia} from './media/listMedia';
export {endDeleted, expireDeleted} from './sync/expireDeleted';
export {fetchPlaceCells, searchPlaces} from './places/callables';
