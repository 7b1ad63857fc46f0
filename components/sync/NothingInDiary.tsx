import type {ReactNode} from 'react';

import EmptyState from '@/components/common/EmptyState';
import {useDiaryArrival} from '@/hooks/sync/useDiaryArrival';
import {retrySync} from '@/store/syncStore';

/** Goes round any claim that the diary lacks something, which is true only once it has arrived. */
export default function NothingInDiary({children}: {children: ReactNode}) {
  const arrival = useDiaryArrival();
  if (!arrival) return children;
  const {failed, ...words} = arrival;
  return (
    <EmptyState
      {...words}
      action={failed ? {label: 'Try again', onPress: retrySync} : undefined}
    />
  );
}
