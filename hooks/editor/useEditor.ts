import {useIsFocused} from 'expo-router';
import {usePreventRemove} from 'expo-router/react-navigation';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

import {checkDraft, isChanged, type DraftErrors} from '@/domain/draft';
import {causeOf} from '@/domain/failure';
import {useAccount} from '@/hooks/account/useAccount';
import {useBusy} from '@/hooks/common/useBusy';
import {useLastDefined} from '@/hooks/common/useLastDefined';
import {haptics} from '@/services/haptics';
import {goBack} from '@/services/navigation';
import {confirmLoss} from '@/store/dialogStore';
import {getDraft, useDraftStore} from '@/store/draftStore';

const NO_ERRORS: DraftErrors = {};

export function useEditor(id: string, onRefused: () => void) {
  const {drafts, picks} = useAccount();
  const live = useDraftStore(state => state.drafts[id]);
  const draft = useLastDefined(live);
  const [checked, setChecked] = useState(false);
  const [failure, setFailure] = useState<string>();

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!live && isFocused) goBack();
  }, [live, isFocused]);

  // Cancel, Android's back button and the swipe back all arrive here.
  usePreventRemove(live !== undefined && isChanged(live), async () => {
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

  /** False if the editor stays open, with the reason on show. */
  async function checkAndStore() {
    // A video that is still being prepared belongs in this save.
    const picksAreIn = await picks.finishPicks(id);
    const current = getDraft(id);
    if (!picksAreIn || !current) return false;
    setChecked(true);
    if (Object.keys(checkDraft(current, Date.now())).length) return false;
    await drafts.save(current);
    return true;
  }

  const [busy, save] = useBusy(async () => {
    setFailure(undefined);
    const saved = await checkAndStore().catch(error =>
      setFailure(`Not saved. ${causeOf(error)} Your words are still here.`),
    );
    if (saved) {
      haptics.succeed();
      return drafts.drop(id);
    }
    haptics.refuse();
    // The reason may stand behind it.
    Keyboard.dismiss();
    onRefused();
  });
  // The editor takes no more input while it slides away.
  const saving = busy || !live;

  const errors = draft && checked ? checkDraft(draft, Date.now()) : NO_ERRORS;
  return {draft, errors, failure, saving, save};
}
