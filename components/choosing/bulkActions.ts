import {router} from 'expo-router';

import type {BulkEdit} from '@/domain/bulkEdits';
import {LIMITS} from '@/domain/limits';
import type {Timeline} from '@/domain/timeline';
import type {BulkOutcome} from '@/services/diary/bulkCommands';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';
import {currentAccount} from '@/store/accountStore';
import {
  chooseEntries,
  chosenEntries,
  showReport,
  takeChosen,
} from '@/store/choiceStore';
import {confirmLoss} from '@/store/dialogStore';
import {holdEntries} from '@/store/entrySetStore';
import {notify, reportFailure} from '@/store/noticeStore';

/** From "3 entries" to what became of them. */
type Describe = (entries: string) => string;

/** Says how a change to several entries went, and offers to take it back. */
export function announceOutcome(outcome: BulkOutcome, describe: Describe) {
  const {count, skipped, undo: takeBack} = outcome;
  const message = describe(formats.entries(count));
  const undo =
    takeBack &&
    (() =>
      void takeBack().then(
        undone => announceOutcome(undone, entries => `Undone for ${entries}.`),
        reportFailure('That was not undone.'),
      ));
  if (count) haptics.succeed();
  if (skipped.length)
    showReport({message: count ? message : null, skipped, undo});
  else notify({message, action: undo && {label: 'Undo', onPress: undo}});
}

const changeChosen = (
  command: (ids: string[]) => Promise<BulkOutcome>,
  describe: Describe,
) =>
  takeChosen(command).then(
    outcome => announceOutcome(outcome, describe),
    reportFailure('Not every entry was changed.'),
  );

export const editChosen = (edit: BulkEdit, describe: Describe) =>
  changeChosen(ids => currentAccount().diary.editSeveral(ids, edit), describe);

export async function askToDeleteChosen(count: number) {
  const confirmed = await confirmLoss({
    title: `Delete ${formats.entries(count)}?`,
    message: `You can restore ${count === 1 ? 'it' : 'them'} from Recently deleted for ${LIMITS.recentlyDeletedDays} days.`,
    proceed: 'Delete',
    stay: 'Keep',
  });
  if (confirmed)
    await changeChosen(
      ids => currentAccount().diary.deleteSeveral(ids),
      entries => `Deleted ${entries}.`,
    );
}

export const holdChosen = () => holdEntries('Chosen entries', chosenEntries());

/** Opens the map on which the chosen entries, or else these, get a place. */
export function showPlacing(entries?: Timeline) {
  if (entries) chooseEntries(entries);
  router.push('/place');
}
