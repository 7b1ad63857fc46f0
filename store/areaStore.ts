import {initialAreas} from '@/services/areas/openAreas';

import {createAccountStore, currentAccount} from './accountStore';
import {reportFailure} from './noticeStore';

export const useAreaStore = createAccountStore(
  initialAreas,
  account => account.areas.state,
);

export const removeArea = (id: string) =>
  currentAccount()
    .areas.remove(id)
    .catch(reportFailure('The area was not removed.'));

export const retryArea = (id: string) => currentAccount().areas.retry(id);

export const setAreasWifiOnly = (wifiOnly: boolean) =>
  currentAccount()
    .areas.setWifiOnly(wifiOnly)
    .catch(reportFailure('The setting was not saved.'));
