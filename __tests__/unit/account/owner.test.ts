import {anEntry, UID} from '../../support/entries';
import {createMemoryStorage} from '../../support/memoryStorage';
import {anAccount, connectTo} from '../../support/nodeAccount';
import {createMemoryServer} from '../../support/sync/memoryServer';

const bodiesOf = ({view}) =>
  view.state.getState().entries.map(({body}) => body);

async function write({drafts}, body) {
  const id = drafts.beginNew({lat: 41.14, lng: -8.61});
  drafts.changeEntry(id, {body});
  await drafts.save(drafts.get(id));
  await drafts.drop(id);
  return id;
}

afterEach(() => jest.useRealTimers());

test('two devices of one diarist and one of another run side by side', async () => {
  const [ours, theirs] = [UID, 'stranger'].map(createMemoryServer);
  const phone = await anAccount(connectTo(ours));
  const tablet = await anAccount(connectTo(ours));
  const stranger = await anAccount({uid: 'stranger', ...connectTo(theirs)});

  const [id] = await Promise.all([
    write(phone, 'Mine'),
    write(stranger, 'Theirs'),
  ]);
  await phone.diary.changeEntries([id], {starred: true});
  for (const {sync} of [phone, tablet, stranger]) await sync.syncNow();
  expect([phone, tablet, stranger].map(bodiesOf)).toEqual([
    ['Mine'],
    ['Mine'],
    ['Theirs'],
  ]);
  expect(tablet.view.state.getState().findEntry(id).starred).toBe(true);

  await phone.close();
  await write(tablet, 'Later');
  await tablet.sync.syncNow();
  expect(ours.text()).toContain('Later');
  expect([phone, tablet, stranger].flatMap(({failures}) => failures)).toEqual(
    [],
  );
});

test('a closed account has no timer, sends nothing and writes nothing', async () => {
  jest.useFakeTimers();
  const server = createMemoryServer(UID);
  const account = await anAccount(connectTo(server));
  const {services, drafts, diary} = account;
  await write(account, 'Before');
  const open = drafts.beginNew({});
  await jest.advanceTimersByTimeAsync(100);

  await account.close();
  const calls = [
    jest.spyOn(services.storage, 'setItem'),
    jest.spyOn(server, 'readHead'),
    jest.spyOn(services.api, 'openAccount'),
  ];
  drafts.changeEntry(open, {body: 'After'});
  services.changePresence({online: false});
  services.changePresence({online: true});
  await account.sync.syncNow();
  await expect(diary.saveEntry(anEntry(), null)).rejects.toThrow('closed');
  expect(jest.getTimerCount()).toBe(0);
  for (const call of calls) expect(call).not.toHaveBeenCalled();
});

test('deleting 500 entries is one commit, which writes no page twice', async () => {
  const storage = createMemoryStorage();
  const account = await anAccount({storage});
  const entries = Array.from({length: 500}, () =>
    anEntry({body: 'word '.repeat(100)}),
  );
  await account.diary.put('entries', entries);

  const setItem = jest.spyOn(storage, 'setItem');
  const onCommit = jest.fn();
  account.diary.store.subscribe(onCommit);
  await account.diary.deleteEntries(entries.map(({id}) => id));

  const pages = setItem.mock.calls
    .map(([key]) => key)
    .filter(key => /\/\d+$/.test(key));
  expect(pages).toEqual([...new Set(pages)]);
  expect(onCommit).toHaveBeenCalledTimes(1);
  expect(bodiesOf(account)).toEqual([]);
  expect(account.diary.listDeleted()).toHaveLength(500);
});

test('a subscriber that throws fails no save, and the next still hears', async () => {
  const account = await anAccount();
  const later = jest.fn();
  account.diary.store.subscribe(() => {
    throw new Error('Broken');
  });
  account.diary.store.subscribe(later);

  await write(account, 'Saved all the same');
  expect(bodiesOf(account)).toEqual(['Saved all the same']);
  expect(later).toHaveBeenCalledTimes(1);
  expect(account.failures).toEqual([expect.stringMatching(/is saved.*Broken/)]);
});
