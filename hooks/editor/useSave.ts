import {useState} from 'react';
import {Keyboard} from 'react-native';

import {checkDraft, type DraftErrors} from '@/domain/draft';
import {hasPlace} from '@/domain/entry';
import {causeOf} from '@/domain/failure';
import {useAccount} from '@/hooks/account/useAccount';
import {useBusy} from '@/hooks/common/useBusy';
import {haptics} from '@/services/haptics';
import {getDraft, useDraftStore} from '@/store/draftStore';
import {keepInView} from '@/store/mapStore';
import {awaitPin} from '@/store/writingStore';

import {useDraft, useDraftId} from './useDraft';

const NO_ERRORS: DraftErrors = {};

/** Errors show from the first refused save on, and go as they are corrected. */
export function useSave(onRefused: () => void) {
  const {drafts, picks} = useAccount();
  const id = useDraftId();
  const isOpen = useDraftStore(state => state.drafts[id] !== undefined);
  const [checked, setChecked] = useState(false);
  const [failure, setFailure] = useState<string>();
  const errors = useDraft(draft =>
    checked ? checkDraft(draft, Date.now()) : NO_ERRORS,
  );

  /** False if the editor stays open, with the reason on show. */
  async function checkAndStore() {
    // A video that is still being prepared belongs in this save.
    const picksAreIn = await picks.finishPicks(id);
    await awaitPin(id);
    const current = getDraft(id);
    if (!picksAreIn || !current) return false;
    setChecked(true);
    if (Object.keys(checkDraft(current, Date.now())).length) return false;
    await drafts.save(current);
    const {entry, opened, isNew} = current;
    if (hasPlace(entry) && (isNew || entry.lat !== opened.entry.lat))
      keepInView([entry]);
    return true;
  }

  const [busy, save] = useBusy(async () => {
    setFailure(undefined);
    const saved = await checkAndStore().catch(error =>
      setFailure(`Not saved. ${causeOf(error)} Your words are still here.`),
    );
    // A refusal's reason may stand behind it.
    Keyboard.dismiss();
    if (saved) {
      haptics.succeed();
      return drafts.drop(id);
    }
    haptics.refuse();
    onRefused();
  });

  // The editor takes no more input while it slides away.
  return {errors, failure, saving: busy || !isOpen, save};
}
