import {aDiary, anEntry} from '../../support/entries';
import {createMemoryStorage} from '../../support/memoryStorage';

const many = (count, fields) =>
  Array.from({length: count}, () => anEntry(fields));

test('8,000 entries and a month of 300 long Korean ones all load from a store that reads no value over 2 MB', async () => {
  const storage = createMemoryStorage();
  const korean = many(300, {body: '한'.repeat(10_000)});
  await (
    await aDiary({storage})
  ).put('entries', [...many(8000, {body: 'a'.repeat(1100)}), ...korean]);

  const {store} = await aDiary({storage});
  expect(store.damagedPages).toEqual([]);
  expect(store.records('entries')).toHaveLength(8300);
});

test('short entries that all grow to the limit still load', async () => {
  const storage = createMemoryStorage();
  const diary = await aDiary({storage});
  await diary.put('entries', many(150, {body: 'a'}));
  const body = '한'.repeat(10_000);
  for (const entry of diary.store.records('entries'))
    await diary.saveEntry({...entry, body}, entry);

  const entries = (await aDiary({storage})).store.records('entries');
  expect(entries.filter(entry => entry.body === body)).toHaveLength(150);
});

test("one account never sees another's entries", async () => {
  const storage = createMemoryStorage();
  await (await aDiary({storage, uid: 'ab'})).saveEntry(anEntry(), null);
  expect((await aDiary({storage, uid: 'a'})).store.records('entries')).toEqual(
    [],
  );
});
