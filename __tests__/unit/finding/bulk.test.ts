import {variedEntries} from '@/bench/lib/variedEntries';
import {addTag, setFields, setPin, setPlaceName} from '@/domain/bulkEdits';
import {LIMITS} from '@/domain/limits';
import {applyLookup} from '@/domain/places/naming';

import {aDiary, anEntry} from '../../support/entries';
import {anAttachment} from '../../support/fakeMedia';
import {groupsNamed} from '../../support/groups';
import {createMemoryStorage} from '../../support/memoryStorage';

const KYOTO = {lat: 35.01, lng: 135.77};
const NOWHERE = {lat: null, lng: null};

async function diaryOf(...entries) {
  const diary = await aDiary();
  await diary.put('entries', entries);
  const commits = jest.fn();
  diary.store.subscribe(commits);
  const ids = entries.map(({id}) => id);
  /** As they are now, but for when they were written. */
  const read = () =>
    entries.map(({id, updatedAt}) => {
      const entry = diary.store.record('entries', id);
      return entry && {...entry, updatedAt};
    });
  return {diary, ids, read, commits};
}

const same = entries => entries.map(entry => expect.objectContaining(entry));

test.each([
  [setFields({groupId: 'food'}), {groupId: 'food'}],
  [setFields({starred: true}), {starred: true}],
  [setFields({resurface: false}), {resurface: false}],
  [setPlaceName('Home'), {placeName: 'Home', autoNamed: false}],
  [addTag('#calm'), {body: 'A quiet morning.\n\n#calm'}],
  [setPin(KYOTO, 'Inn'), {...KYOTO, placeName: 'Inn', autoNamed: false}],
])(
  'an edit is one commit of its own fields, and so is Undo (%#)',
  async (edit, fields) => {
    const entries = [
      anEntry({groupId: 'old', placeName: 'Porto', autoNamed: true}),
      anEntry(NOWHERE),
    ];
    const {diary, ids, read, commits} = await diaryOf(...entries);

    const {undo, ...outcome} = await diary.editSeveral(ids, edit);
    expect(outcome).toEqual({count: 2, skipped: []});
    expect(read()).toEqual(same(entries.map(entry => ({...entry, ...fields}))));
    await undo();
    expect(read()).toEqual(same(entries));
    expect(commits).toHaveBeenCalledTimes(2);
  },
);

test('it says which entries it could not change, and why', async () => {
  const {diary, ids} = await diaryOf(
    anEntry({body: 'x'.repeat(LIMITS.body)}),
    anEntry({kind: 'walk', route: '_p~iF~ps|U_ulLnnqC'}),
  );
  const gone = {id: 'gone', obstacle: 'deleted'};
  expect(await diary.editSeveral([...ids, 'gone'], addTag('#a'))).toMatchObject(
    {
      count: 1,
      skipped: [{id: ids[0], obstacle: 'full'}, gone],
    },
  );
  expect(await diary.editSeveral(ids, setPin(KYOTO))).toMatchObject({
    count: 1,
    skipped: [{id: ids[1], obstacle: 'route'}],
  });
});

test('Undo spares what has been edited since', async () => {
  const {diary, ids, read} = await diaryOf(anEntry(), anEntry());
  const {undo} = await diary.editSeveral(ids, addTag('#calm'));
  await diary.changeEntries([ids[0]], {body: 'Rewritten. #calm'});
  await diary.changeEntries([ids[1]], {mood: 'happy'});

  expect((await undo()).skipped).toEqual([{id: ids[0], obstacle: 'edited'}]);
  expect(read()).toMatchObject([
    {body: 'Rewritten. #calm'},
    {body: 'A quiet morning.', mood: 'happy'},
  ]);
});

test("a pin keeps the diarist's own name, and Undo takes back what the lookup added", async () => {
  const entries = [anEntry(NOWHERE), anEntry({...NOWHERE, placeName: 'Inn'})];
  const {diary, ids, read} = await diaryOf(...entries);
  const {undo} = await diary.editSeveral(ids, setPin(KYOTO));
  const place = {name: 'Kyoto', city: 'Kyoto', countryCode: 'JP'};
  await diary.amend('entries', ids, entry => applyLookup(entry, KYOTO, place));
  expect(read()).toMatchObject([{placeName: 'Kyoto'}, {placeName: 'Inn'}]);

  await undo();
  expect(read()).toEqual(same(entries));
});

test('Undo brings back the deleted entries with their photos, and no others', async () => {
  const entries = [anEntry(), anEntry(), anEntry()];
  const {diary, ids, read} = await diaryOf(...entries);
  await diary.put('attachments', [anAttachment({entryId: ids[1]})]);
  await diary.deleteEntries([ids[0]]);

  const {undo} = await diary.deleteSeveral(ids);
  expect(diary.listDeleted()).toHaveLength(3);
  await undo();
  expect(read()).toEqual([undefined, ...same(entries.slice(1))]);
  expect(diary.listDeleted()).toMatchObject([{id: ids[0]}]);
  expect(diary.store.records('attachments')).toMatchObject([{removedAt: null}]);
});

test('merging moves a group into another, and Undo parts them again', async () => {
  const [food, meals] = groupsNamed('Food', 'Meals');
  const entries = [anEntry({groupId: food.id}), anEntry({groupId: meals.id})];
  const {diary, read} = await diaryOf(...entries);
  await diary.put('groups', [food, meals]);
  const names = () => diary.store.records('groups').map(({name}) => name);

  const {undo} = await diary.mergeGroup(meals.id, food.id);
  expect(read()).toMatchObject([{groupId: food.id}, {groupId: food.id}]);
  expect(names()).toEqual(['Food']);
  await expect(diary.mergeGroup(food.id, meals.id)).rejects.toThrow('deleted');

  await undo();
  expect(read()).toEqual(same(entries));
  expect(names()).toEqual(['Food', 'Meals']);
});

test('a merge that is cut short leaves no entry without its group', async () => {
  const storage = createMemoryStorage();
  const diary = await aDiary({storage});
  await diary.put('groups', groupsNamed('Food', 'Meals'));
  await diary.put('entries', [anEntry({groupId: 'meals'})]);
  const {setItem} = storage;
  storage.setItem = (key, value) =>
    /entries/.test(key)
      ? Promise.reject(new Error('ENOSPC'))
      : setItem(key, value);

  await expect(diary.mergeGroup('meals', 'food')).rejects.toThrow('ENOSPC');
  expect(diary.store.record('groups', 'meals')).toBeDefined();
});

test('changing 5,000 entries writes each page once, and lets the screen run meanwhile', async () => {
  const storage = createMemoryStorage();
  const diary = await aDiary({storage});
  const entries = variedEntries(5000, 7);
  await diary.put('entries', entries);
  const pages = (await storage.getAllKeys()).filter(key => /entries/.test(key));

  const written = jest.spyOn(storage, 'setItem');
  const edit = setPin(KYOTO);
  const runs = [0];
  const screen = setInterval(() => runs.push(0));
  await diary.editSeveral(
    entries.map(({id}) => id),
    {...edit, apply: entry => (runs[runs.length - 1]++, edit.apply(entry))},
  );
  clearInterval(screen);

  expect(written.mock.calls.map(([key]) => key).sort()).toEqual(pages.sort());
  expect(Math.max(...runs)).toBeLessThanOrEqual(1000);
});
