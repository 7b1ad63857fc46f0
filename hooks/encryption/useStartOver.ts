import {useState} from 'react';

import {useAccount} from '@/hooks/account/useAccount';
import {useBusy} from '@/hooks/common/useBusy';
import {
  startOver,
  countStartOverCost,
  type StartOverCost,
} from '@/services/encryption/startOver';
import {describeFailure} from '@/services/sync/failure';
import {confirmLoss} from '@/store/dialogStore';

export function useStartOver() {
  const account = useAccount();
  const [cost, setCost] = useState<StartOverCost>();
  const [failure, setFailure] = useState<string>();

  const [counting, countCost] = useBusy(() =>
    countStartOverCost(account).then(setCost, error =>
      setFailure(`Starting over needs a connection. ${describeFailure(error)}`),
    ),
  );

  async function startIfAgreed(words: string) {
    const agreed = await confirmLoss({
      title: 'Replace your backup?',
      message:
        'The old backup is deleted for good, and this device backs up what it holds under your new words.',
      proceed: 'Delete it and start over',
      stay: 'Keep it',
    });
    if (agreed) await startOver(account, words);
  }

  return {cost, failure, counting, countCost, start: startIfAgreed};
}
