import {useIsFocused} from 'expo-router';
import {usePreventRemove} from 'expo-router/react-navigation';
import {useEffect} from 'react';

import {isChanged} from '@/domain/draft';
import {useAccount} from '@/hooks/account/useAccount';
import {goBack} from '@/services/navigation';
import {confirmLoss} from '@/store/dialogStore';
import {getDraft, useDraftStore} from '@/store/draftStore';

/** An editor closes when its draft goes, and a changed draft goes only after a question. */
export function useEditorExit(id: string) {
  const {drafts} = useAccount();
  const status = useDraftStore(state => {
    const draft = state.drafts[id];
    if (!draft) return 'gone';
    return isChanged(draft) ? 'changed' : 'untouched';
  });

  const isFocused = useIsFocused();
  useEffect(() => {
    if (status === 'gone' && isFocused) goBack();
  }, [status, isFocused]);

  // Cancel, Android's back button and the swipe back all arrive here.
  usePreventRemove(status === 'changed', async () => {
    const discard = await confirmLoss({
      title: 'Discard changes?',
      message: 'What you have added since the last save will be lost.',
      proceed: 'Discard',
      stay: 'Keep writing',
    });
    if (discard) await drafts.drop(id);
  });

  useEffect(
    () => () => {
      const left = getDraft(id);
      if (left && !isChanged(left)) void drafts.drop(id);
    },
    [drafts, id],
  );
}
