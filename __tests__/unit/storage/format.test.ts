import {aDiary, anEntry, UID} from '../../support/entries';
import {createMemoryStorage} from '../../support/memoryStorage';

const KEY = `account/${UID}/entries/0`;

// What phones hold. A later format must still open it.
const FORMAT_1 = String.raw`{"format":1,"rows":[{"record":["e1","diarist",1714815003000,false,"walk",41.1406,-8.611,"S\u00e9","Porto","PT",true,false,"Low tide","Mud, and \"gulls\".",1714815000000,60,"2024-05-04",null,"_p~iF",1200,300,"calm","foggy","g1",true,1714815001000],"syncState":"pending","origin":"edit"}]}`;

const ENTRY = anEntry({
  id: 'e1',
  zone: 'Europe/Lisbon',
  createdAt: 1714815001000,
  updatedAt: 1714815003000,
  kind: 'walk',
  placeName: 'Sé',
  city: 'Porto',
  countryCode: 'PT',
  lookedUp: true,
  title: 'Low tide',
  body: 'Mud, and "gulls".',
  route: '_p~iF',
  distanceM: 1200,
  riddenM: 300,
  mood: 'calm',
  weather: 'foggy',
  groupId: 'g1',
});

test('a page of format 1 opens whole', async () => {
  const storage = createMemoryStorage(new Map([[KEY, FORMAT_1]]));
  expect((await aDiary({storage})).store.records('entries')).toEqual([ENTRY]);
});

test('an entry is written in format 1, with the fields added since at its end', async () => {
  const storage = createMemoryStorage();
  const diary = await aDiary({storage, now: () => ENTRY.updatedAt});
  await diary.saveEntry({...ENTRY, updatedAt: 0}, null);
  expect(storage.values.get(KEY)).toBe(
    FORMAT_1.replace('1714815001000]', '1714815001000,false,null]'),
  );
});

test('a field that a later app has added is kept', async () => {
  const storage = createMemoryStorage();
  await (await aDiary({storage})).put('entries', [anEntry({song: 'Fado'})]);
  expect((await aDiary({storage})).store.records('entries')).toMatchObject([
    {song: 'Fado', body: 'A quiet morning.'},
  ]);
});
