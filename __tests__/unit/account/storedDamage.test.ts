import {MINUTE_MS} from '@/domain/dates';
import {decodeRoute} from '@/domain/walks/route';
import {accountKey} from '@/services/storage/keys';

import {anEntry, UID} from '../../support/entries';
import {jpegOf} from '../../support/fakeMedia';
import {anAccount, connectTo} from '../../support/nodeAccount';
import {createMemoryServer} from '../../support/sync/memoryServer';
import {spot} from '../../support/walks';

const PAGE = accountKey(UID, 'entries/0');

const wait = () => jest.advanceTimersByTimeAsync(MINUTE_MS);
const entriesOf = ({view}) => view.state.getState().entries;

let server;
beforeEach(() => {
  jest.useFakeTimers();
  server = createMemoryServer(UID);
});

async function aSyncedDiary() {
  const account = await anAccount(connectTo(server));
  await account.diary.put('entries', [
    anEntry({id: 'hurt', body: 'The hurt one', mood: 'happy', lookedUp: true}),
    anEntry({id: 'sound', body: 'The sound one', lookedUp: true}),
  ]);
  await wait();
  return account;
}

/** `damage` changes what the closed account has stored. */
async function relaunch(account, damage = _values => {}, link = {}) {
  const {storage, files, mediaStore} = account.services;
  await account.close();
  damage(storage.values);
  const next = await anAccount({storage, files, mediaStore, ...link});
  await wait();
  return next;
}

const garble = (key, right, wrong) => values => {
  expect(values.get(key)).toContain(right);
  values.set(key, values.get(key).replace(right, wrong));
};

const ROW_DAMAGE = [
  ['syncState', 'syncStata'],
  ['happy', 'hapqy'],
  ['"2024-05-04"', '"2024-0x-04"'],
];

test.each(ROW_DAMAGE)(
  'where %s reads %s, the rest opens, and the row is reported and fetched again',
  async (right, wrong) => {
    const account = await aSyncedDiary();
    const whole = entriesOf(account);

    const offline = await relaunch(account, garble(PAGE, right, wrong));
    expect(entriesOf(offline)).toEqual([whole[1]]);
    expect(offline.sync.state.getState().damaged).toBe(true);

    const online = await relaunch(offline, undefined, connectTo(server));
    expect(entriesOf(online)).toEqual(whole);
    expect(online.view.state.getState().versions).toEqual([]);
  },
);

test('with a connection, a damaged row is back in the same launch', async () => {
  const account = await aSyncedDiary();
  const next = await relaunch(
    account,
    garble(PAGE, 'happy', 'hapqy'),
    connectTo(server),
  );
  expect(entriesOf(next)).toEqual(entriesOf(account));
  expect(next.atlas.state.getState().counted.atlas.years()).toEqual(['2024']);
});

test.each(ROW_DAMAGE)(
  'an unsent entry whose %s reads %s keeps its words, and goes up',
  async (right, wrong) => {
    const account = await anAccount();
    await account.diary.put('entries', [
      anEntry({body: 'Only here', mood: 'happy'}),
    ]);

    const next = await relaunch(
      account,
      garble(PAGE, right, wrong),
      connectTo(server),
    );
    expect(entriesOf(next)).toMatchObject([
      {body: 'Only here', localDate: '2024-05-04'},
    ]);
    expect(server.text()).toContain('Only here');
  },
);

test("a photo's files outlast damage to its row", async () => {
  const account = await aSyncedDiary();
  const {media, diary, services} = account;
  services.files.contents.set('cache/a.jpg', jpegOf());
  const photo = await media.createAttachment({
    id: 'photo',
    entryId: 'sound',
    order: 0,
    kind: 'photo',
    file: 'cache/a.jpg',
  });
  await diary.put('attachments', [photo]);
  await wait();
  const files = [...services.files.contents.keys()];

  const next = await relaunch(
    account,
    garble(accountKey(UID, 'attachments/0'), 'width', 'wadth'),
  );
  await relaunch(next);
  expect([...services.files.contents.keys()]).toEqual(files);
});

test('a missing page is reported, and fetched again', async () => {
  const account = await aSyncedDiary();
  const next = await relaunch(
    account,
    values => values.delete(PAGE),
    connectTo(server),
  );
  expect(entriesOf(next)).toEqual(entriesOf(account));
  expect(next.sync.state.getState().damaged).toBe(true);
});

test('a damaged draft is reported once and set aside, and an overlong one opens', async () => {
  const account = await anAccount();
  const [hurt, long] = ['Half a thought', 'x'.repeat(10_001)].map(body => {
    const id = account.drafts.beginNew({});
    account.drafts.changeEntry(id, {body});
    return id;
  });

  const next = await relaunch(
    account,
    garble(accountKey(UID, `drafts/${hurt}`), 'body', 'bodx'),
  );
  expect(next.drafts.takeRecovered()).toEqual([long]);
  expect(next.failures).toEqual([expect.stringContaining('set aside')]);

  expect((await relaunch(next)).failures).toEqual([]);
  expect([...next.services.storage.values].join()).toContain('Half a thought');
});

test('a recording whose head is cut off comes back from its legs', async () => {
  const account = await anAccount();
  await account.walks.record();
  for (let step = 0; step < 220; step++) {
    jest.setSystemTime(Date.now() + 8000);
    await account.services.recorder.addFixes([
      {...spot(step * 10), accuracyM: 5, at: Date.now()},
    ]);
  }

  const head = accountKey(UID, 'recording/head');
  const next = await relaunch(account, values =>
    values.set(head, values.get(head).slice(0, 60)),
  );
  const {recording} = next.walks.state.getState();
  expect(recording.runningSince).toBeNull();
  expect(next.failures).toEqual([expect.stringContaining('was recovered')]);

  await next.walks.keep(recording);
  const [{route, distanceM}] = entriesOf(next);
  expect(decodeRoute(route)).toHaveLength(1);
  // Two full legs of 99 steps each.
  expect(distanceM).toBeCloseTo(1980, -1);
});
