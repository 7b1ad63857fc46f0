import {groupNameKey} from '@/domain/groups';
import type {Plan} from '@/domain/import/plan';
import {shorten} from '@/domain/import/splitText';
import {LIMITS} from '@/domain/limits';
import {GROUP_COLORS, type Group} from '@/domain/records/schemas';
import {wellFormed} from '@/domain/text';
import type {Diary} from '@/services/diary/diary';

const COLORS = Object.values(GROUP_COLORS);

/**
 * Adds the plan's groups after the diary's own. One whose name is taken joins
 * that group instead: the result maps its id to the id to use.
 */
export async function importGroups(
  plan: Plan,
  diary: Diary,
  importedAt: number,
) {
  const existing = diary.store.records('groups');
  const idByName = new Map(
    existing.map(({id, name}) => [groupNameKey(name), id]),
  );
  const firstOrder = existing.reduce(
    (most, {order}) => Math.max(most, order + 1),
    0,
  );
  const used = new Set(plan.entries.map(({parts}) => parts[0].entry.groupId));
  const joined = new Map<string | null, string>();
  const added: Group[] = [];

  for (const {id, color, order, ...found} of plan.groups) {
    // Our own archive keeps even an empty group. A journal with nothing new is none.
    if (!diary.canImport('groups', id) || !(color || used.has(id))) continue;
    const name = shorten(wellFormed(found.name), LIMITS.groupName);
    const namesake = idByName.get(groupNameKey(name));
    if (namesake) {
      joined.set(id, namesake);
      continue;
    }
    added.push({
      id,
      userId: diary.store.uid,
      updatedAt: importedAt,
      deleted: false,
      name,
      color: color ?? COLORS[(existing.length + added.length) % COLORS.length],
      order: firstOrder + (order ?? added.length),
    });
  }
  await diary.addImported('groups', added);
  return joined;
}
