import type {ReactNode} from 'react';

import EmptyState from '@/components/common/EmptyState';
import {showEncryption} from '@/components/encryption/showEncryption';
import {useDiaryArrival} from '@/hooks/sync/useDiaryArrival';
import {retrySync} from '@/store/syncStore';

const ACTIONS = {
  fetching: undefined,
  failed: {label: 'Try again', onPress: retrySync},
  locked: {label: 'Enter my words', onPress: showEncryption},
};

/** Goes round any claim that the diary lacks something, which is true only once it has arrived. */
export default function NothingInDiary({children}: {children: ReactNode}) {
  const arrival = useDiaryArrival();
  if (!arrival) return children;
  const {cause, ...words} = arrival;
  return <EmptyState {...words} action={ACTIONS[cause]} />;
}
