import {groupNameKey} from '@/domain/groups';
import type {FoundGroup} from '@/domain/import/found';
import type {Plan} from '@/domain/import/plan';
import {shorten} from '@/domain/import/splitText';
import {LIMITS} from '@/domain/limits';
import {GROUP_COLORS, type Group} from '@/domain/records/schemas';
import {isSourceId} from '@/domain/sourceId';
import {wellFormed} from '@/domain/text';
import type {Diary} from '@/services/diary/diary';

const COLORS = Object.values(GROUP_COLORS);

/** "France", then "France 2021", then "France 2021 (2)". */
function freeName(
  {name, year}: Pick<FoundGroup, 'name' | 'year'>,
  isTaken: (name: string) => boolean,
) {
  const endings = year ? ['', ` ${year}`] : [''];
  for (let tries = 0; ; tries++) {
    const ending =
      endings[tries] ?? `${endings.at(-1)} (${tries - endings.length + 2})`;
    const fitted = shorten(wellFormed(name), LIMITS.groupName - ending.length);
    if (!isTaken(fitted + ending)) return fitted + ending;
  }
}

/**
 * Adds the plan's groups after the diary's own. One whose name is taken joins
 * that group instead: the result maps its id to the id to use. But two trips,
 * or two journals of one file, are told apart.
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
  const taken = new Set(idByName.keys());
  const added: Group[] = [];

  const byId = new Map(plan.groups.map(group => [group.id, group]));
  for (const {id, color, order, ...found} of byId.values()) {
    // Our own archive keeps even an empty group. A journal with nothing new is none.
    if (!diary.canImport('groups', id) || !(color || used.has(id))) continue;
    const namesake = idByName.get(groupNameKey(freeName(found, () => false)));
    if (namesake && !(found.year && isSourceId(namesake))) {
      joined.set(id, namesake);
      continue;
    }
    // Our own archive's names come back as they were.
    const name = freeName(
      found,
      name => !color && taken.has(groupNameKey(name)),
    );
    taken.add(groupNameKey(name));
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
