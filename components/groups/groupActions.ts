import {announceOutcome} from '@/components/choosing/bulkActions';
import type {Group} from '@/domain/records/schemas';
import {currentAccount} from '@/store/accountStore';
import {confirmLoss} from '@/store/dialogStore';
import {reportFailure} from '@/store/noticeStore';

/** True unless it failed, which has been reported. */
export const moveGroup = (id: string, position: number) =>
  currentAccount()
    .diary.moveGroup(id, position)
    .then(() => true, reportFailure('The new order was not saved.'))
    .then(Boolean);

export const mergeGroup = (group: Group, into: Group) =>
  currentAccount()
    .diary.mergeGroup(group.id, into.id)
    .then(
      outcome =>
        announceOutcome(
          outcome,
          entries => `Moved ${entries} to “${into.name}”.`,
        ),
      reportFailure('The groups were not merged.'),
    );

export async function askToDeleteGroup({id, name}: Group) {
  const confirmed = await confirmLoss({
    title: `Delete “${name}”?`,
    message: 'Its entries stay in your diary and become ungrouped.',
    proceed: 'Delete',
    stay: 'Keep it',
  });
  if (confirmed)
    await currentAccount()
      .diary.deleteGroups([id])
      .catch(reportFailure('The group was not deleted.'));
}
