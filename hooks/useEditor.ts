import {useIsFocused} from 'expo-router';
import {usePreventRemove} from 'expo-router/react-navigation';
import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import {checkDraft, isChanged, type DraftErrors} from '@/domain/draft';
import {causeOf} from '@/domain/failure';
import {haptics} from '@/services/haptics';
import {goBack} from '@/services/navigation';
import {confirmLoss} from '@/store/dialogStore';
import {
  dropDraft,
  getDraft,
  saveDraft,
  useDraftStore,
} from '@/store/draftStore';
import {picksSettled} from '@/store/media/picking';

import {useLastDefined} from './useLastDefined';

const NO_ERRORS: DraftErrors = {};

export function useEditor(id: string, onRefused: () => void) {
  const live = useDraftStore(state => state.drafts[id]);
  const draft = useLastDefined(live);
  const [checked, setChecked] = useState(false);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const saveUnderWay = useRef(false);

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
    if (discard) await dropDraft(id);
  });

  useEffect(
    () => () => {
      const left = getDraft(id);
      if (left && !isChanged(left)) void dropDraft(id);
    },
    [id],
  );

  /** False if the editor stays open, with the reason on show. */
  async function checkAndStore() {
    // A video that is still being prepared belongs in this save.
    const picksAreIn = await picksSettled(id);
    const current = getDraft(id);
    if (!picksAreIn || !current) return false;
    setChecked(true);
    if (Object.keys(checkDraft(current, Date.now())).length) return false;
    await saveDraft(current);
    return true;
  }

  async function save() {
    if (saveUnderWay.current) return;
    saveUnderWay.current = true;
    setSaving(true);
    setFailure(undefined);
    const saved = await checkAndStore().catch(error =>
      setFailure(`Not saved. ${causeOf(error)} Your words are still here.`),
    );
    if (saved) {
      haptics.succeed();
      return dropDraft(id);
    }
    saveUnderWay.current = false;
    setSaving(false);
    haptics.refuse();
    // The reason may stand behind it.
    Keyboard.dismiss();
    onRefused();
  }

  const errors = draft && checked ? checkDraft(draft, Date.now()) : NO_ERRORS;
  return {draft, errors, failure, saving, save};
}
