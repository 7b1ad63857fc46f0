import {planGroupMove, sortGroups, tidyGroupName} from '@/domain/groups';
import type {Group} from '@/domain/records/schemas';
import {planEdit, planRemoval} from '@/domain/sync/changes';

import type {LocalStore} from './localStore';

export function createGroupCommands(store: LocalStore) {
  const listGroups = () => sortGroups(store.records('groups'));

  return {
    /** Changes the group with this id, or adds it at the end. */
    saveGroup: ({id, name, color}: Pick<Group, 'id' | 'name' | 'color'>) =>
      store.commit(() => [
        planEdit(store, 'groups', {
          id,
          userId: store.uid,
          order: (listGroups().at(-1)?.order ?? -1) + 1,
          updatedAt: store.now(),
          deleted: false,
          ...store.record('groups', id),
          name: tidyGroupName(name),
          color,
        }),
      ]),

    moveGroup: (id: string, position: number) =>
      store.commit(() =>
        planGroupMove(listGroups(), id, position).map(group =>
          planEdit(store, 'groups', group),
        ),
      ),

    /** Their entries are not rewritten: an id that no group has reads as no group. */
    deleteGroups: (ids: readonly string[]) =>
      store.commit(() => planRemoval(store, 'groups', ids)),
  };
}
