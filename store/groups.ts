import {movedGroups, tidyGroupName} from '@/domain/groups';
import type {Group} from '@/domain/records';
import {newId} from '@/services/device';

import {confirmLoss} from './dialogStore';
import {currentDiary, useDiaryStore} from './diaryStore';
import {reportFailure} from './noticeStore';

/** Changes `existing`, or adds a group at the end. Returns its id. */
export async function saveGroup(
  {name, color}: Pick<Group, 'name' | 'color'>,
  existing?: Group,
) {
  const diary = await currentDiary();
  const group: Group = {
    id: newId(),
    userId: diary.store.uid,
    order: (useDiaryStore.getState().groups.at(-1)?.order ?? -1) + 1,
    updatedAt: Date.now(),
    deleted: false,
    ...existing,
    name: tidyGroupName(name),
    color,
  };
  await diary.put('groups', [group]);
  return group.id;
}

/** False if it failed, which has been reported. */
export async function moveGroup(id: string, position: number) {
  try {
    const diary = await currentDiary();
    await diary.put(
      'groups',
      movedGroups(useDiaryStore.getState().groups, id, position),
    );
    return true;
  } catch (error) {
    reportFailure('The new order was not saved.')(error);
    return false;
  }
}

/** Its entries are not rewritten: an id that no group has reads as no group. */
export async function askToDeleteGroup({id, name}: Group) {
  const confirmed = await confirmLoss({
    title: `Delete “${name}”?`,
    message: 'Its entries stay in your diary and become ungrouped.',
    proceed: 'Delete',
    stay: 'Keep it',
  });
  if (confirmed)
    await currentDiary()
      .then(diary => diary.remove('groups', [id]))
      .catch(reportFailure('The group was not deleted.'));
}
