import {hasFailed} from '@/domain/media/uploads';
import {
  initialUploadState,
  type UploadState,
} from '@/services/media/uploadState';

import {createAccountStore, currentAccount} from './accountStore';

export const useUploadStore = createAccountStore(
  initialUploadState,
  ({media}) => media.state,
);

export const selectHasFailed = (id: string) => (state: UploadState) => {
  const file = state.unsent.get(id);
  return file !== undefined && hasFailed(file);
};

export const retryUploads = (ids?: string[]) =>
  currentAccount().media.retryUploads(ids);

export const setWifiOnly = (wifiOnly: boolean) =>
  currentAccount().media.setWifiOnly(wifiOnly);
