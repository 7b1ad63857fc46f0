import {initialWalksState} from '@/services/walks/openWalks';

import {createAccountStore} from './accountStore';

export const useRecordingStore = createAccountStore(
  initialWalksState,
  ({walks}) => walks.state,
);
