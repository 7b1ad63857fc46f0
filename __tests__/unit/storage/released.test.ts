import {createFakeMediaStore} from '@/dev/media/fakeMediaStore';
import {DAY_MS} from '@/domain/dates';
import {decodeRoute} from '@/domain/walks/route';
import {createStoredSession} from '@/services/account/storedSession';
import {
  chooseFile,
  confirmImport,
  undoPastImport,
} from '@/services/import/importFlow';

import {ACCOUNT} from '../../support/fakeServices';
import {anAccount, connectTo} from '../../support/nodeAccount';
import {relaunch, runToEnd, saveDraft, settle} from '../../support/nodeEditing';
import {
  newDevice,
  RELEASED_AT,
  releasedArchive,
  releasedDevice,
  releasedServer,
} from '../../support/released';
import {
  GROUPS,
  ON_DEVICE,
  ON_SERVER,
  photo,
  SET_ASIDE,
  withBody,
} from '../../support/releasedDiary';

// People's diaries are stored this way, so what these tests expect never changes.

/** Long enough for every check, sweep, sync and upload that follows a launch. */
const SETTLED_MS = 120_000;

beforeEach(() => jest.useFakeTimers({now: RELEASED_AT}));

async function finish(work) {
  const result = await runToEnd(work);
  await settle(SETTLED_MS);
  return result;
}

const open = (device, server?) =>
  finish(anAccount({...device, ...(server && connectTo(server))}));

const readMedia = ({media, services}, attachments = []) =>
  Promise.all(
    attachments.map(async each => {
      const file = await media.findFile(each, 'full');
      return Buffer.from(services.files.contents.get(file)).toString('latin1');
    }),
  );

/** All that the screens show of a diary. */
async function readDiary(account) {
  const {entries, groups, versions, attachments, damaged} =
    account.view.state.getState();
  const show = async entry => ({
    ...entry,
    route: decodeRoute(entry.route),
    group: groups.find(({id}) => id === entry.groupId)?.name ?? null,
    media: await readMedia(account, attachments.get(entry.id)),
  });
  return {
    entries: await Promise.all(entries.map(show)),
    groups,
    // What a test's own edit replaces may be kept too, which is no conflict.
    versions: versions
      .filter(({reason}) => reason !== 'edited')
      .map(({reason, entry}) => [reason, entry.body]),
    deleted: await Promise.all(
      account.diary
        .listDeleted()
        .map(async ({attachment, versions}) =>
          attachment
            ? {media: await readMedia(account, [attachment])}
            : show(versions[0].entry),
        ),
    ),
    trouble: [...account.failures, ...(damaged ? ['damaged'] : [])],
  };
}

const expectDiary = async (account, entries, setAside = SET_ASIDE) =>
  expect(await finish(readDiary(account))).toMatchObject({
    entries,
    groups: GROUPS,
    ...setAside,
    trouble: [],
  });

const entryTitled = ({view}, title) =>
  view.state.getState().entries.find(entry => entry.title === title);

async function importArchive(account) {
  const {files, documents} = account.services;
  files.contents.set('cache/chosen', releasedArchive());
  documents.pick.mockResolvedValueOnce({uri: 'cache/chosen', name: 'a.zip'});
  await finish(chooseFile(account));
  await finish(confirmImport(account));
}

describe('on the device that wrote it', () => {
  test('it opens whole with no connection, and again after that', async () => {
    const device = releasedDevice();
    const mediaStore = createFakeMediaStore(
      device.files,
      () => new Error('Network request failed'),
    );
    const account = await open({...device, mediaStore});
    await expectDiary(account, ON_DEVICE);
    await expectDiary(await relaunch(account), ON_DEVICE);
  });

  test('it is still signed in, locked and set as it was', async () => {
    const {services, lock, media, preferences, view} =
      await open(releasedDevice());
    expect(await createStoredSession(services.storage).read()).toMatchObject({
      identity: ACCOUNT,
    });
    expect(lock.state.getState().enabled).toBe(true);
    expect(media.state.getState().wifiOnly).toBe(true);
    expect(preferences.state.getState()).toMatchObject({
      themePref: 'dark',
      reminderTime: '21:30',
    });
    expect(view.state.getState().unreadConflict.entry.title).toBe('Market day');
  });

  test('what was unsent reaches a second device, with no false conflict', async () => {
    const server = releasedServer();
    const account = await open(releasedDevice(), server);
    await expectDiary(account, ON_DEVICE);
    expect(account.conflicts).toEqual([]);
    expect(await account.media.countUnsent()).toBe(0);

    const second = await open(newDevice(account.services.files), server);
    await expectDiary(second, ON_DEVICE);
    expect(second.preferences.state.getState().reminderTime).toBe('21:30');
  });

  test('a new draft and an edit reopen with their media, and save with no false conflict', async () => {
    const account = await open(releasedDevice(), releasedServer());
    const ids = account.drafts.takeRecovered();
    expect(ids).toHaveLength(2);
    for (const id of ids) await finish(saveDraft(account, id));

    await expectDiary(account, [
      {
        title: 'Half a thought',
        body: 'And then, just as the rain',
        media: [photo(808)],
      },
      ...withBody(
        ON_DEVICE,
        'Low tide',
        'The boats lay on their sides, and the heron',
      ),
    ]);
  });

  test.each([
    ['goes on after an update', 0, true],
    ['is found paused a year later', 365 * DAY_MS, false],
  ])(
    'its recording %s, and is kept from end to end',
    async (_, laterMs, isRunning) => {
      jest.setSystemTime(RELEASED_AT + laterMs);
      const {walks, view} = await open(releasedDevice());
      const {recording} = walks.state.getState();
      expect(recording.runningSince !== null).toBe(isRunning);

      await finish(walks.keep(recording));
      const walk = view.state.getState().findEntry(recording.id);
      expect(walk).toMatchObject({
        kind: 'walk',
        localDate: '2027-01-08',
        distanceM: 2553,
      });
      expect(
        decodeRoute(walk.route).map(line => [line[0].lat, line.at(-1).lat]),
      ).toEqual([[53.27, 53.292]]);
    },
  );

  test('its import can still be undone', async () => {
    const account = await open(releasedDevice(), releasedServer());
    const {history} = account.transfers.history.state.getState();
    expect(history).toMatchObject([{fileName: 'notebook.zip', imported: 2}]);
    await finish(undoPastImport(account, history[0], () => {}));
    expect((await readDiary(account)).entries).toMatchObject(
      ON_DEVICE.filter(({group}) => group !== 'Notebook'),
    );
  });
});

describe('on the server', () => {
  test('it opens whole on a new device', async () => {
    const account = await open(newDevice(), releasedServer());
    await expectDiary(account, ON_SERVER);
    expect(account.preferences.state.getState().themePref).toBe('dark');
  });

  test("a new device's edit reaches the old one, with no false conflict", async () => {
    const server = releasedServer();
    const second = await open(newDevice(), server);
    const id = second.drafts.beginEdit(entryTitled(second, 'Blossom'));
    second.drafts.changeEntry(id, {body: 'Petals in the tea.'});
    await finish(saveDraft(second, id));

    await expectDiary(
      await open(releasedDevice(), server),
      withBody(ON_DEVICE, 'Blossom', 'Petals in the tea.'),
    );
  });
});

describe('as an archive', () => {
  test('it comes whole into an empty diary', async () => {
    const account = await open({uid: 'heir'});
    await importArchive(account);
    await expectDiary(account, ON_DEVICE, {versions: [], deleted: []});
  });

  test('it adds nothing to the diary that it came from', async () => {
    const account = await open(releasedDevice(), releasedServer());
    await importArchive(account);
    expect(
      account.transfers.import.state.getState().stage.receipt,
    ).toMatchObject({imported: 0});
    await expectDiary(account, ON_DEVICE);
  });
});
