import {act, fireEvent, screen} from 'expo-router/testing-library';

import {currentAccount} from '@/store/accountStore';

import {WORDS} from '../../support/encryption';
import {anEntry, UID} from '../../support/entries';
import {previewIn} from '../../support/importing';
import {nodeCipher} from '../../support/nodeCipher';
import {press, renderApp, settle} from '../../support/renderApp';
import {createMemoryServer} from '../../support/sync/memoryServer';
import {aDayOneEntry, journalOf} from '../../support/transferFiles';

const url = '/settings/encryption';
const cipher = {
  ...nodeCipher,
  randomBytes: length => new Uint8Array(length).fill(0x7f),
};
const status = () => currentAccount().keyring.state.getState().status;
const turnOn = () => act(() => currentAccount().keyring.turnOn(WORDS));

test('it is on only once the words are typed back, and the device has really stored them', async () => {
  const {keyStore, files, documents} = await renderApp({url, cipher});
  files.contents.set('cache/Print/1.pdf', Buffer.from('%PDF'));
  documents.print.mockResolvedValue('cache/Print/1.pdf');
  await press('Make my twelve words');
  await press('Print or save a sheet');
  expect([...files.contents.keys()].join()).toContain('twelve words.pdf');
  await press('I have kept them');
  async function confirm(words) {
    fireEvent.changeText(screen.getByLabelText('Your twelve words'), words);
    await press('Encrypt my backup');
  }

  await confirm(WORDS.replace('wave', 'way'));
  expect(screen.getByText(/Word 5 is not “way”/)).toBeOnTheScreen();
  jest.spyOn(keyStore, 'write').mockResolvedValueOnce();
  await confirm(WORDS);
  expect(screen.getByText(/could not store the words/)).toBeOnTheScreen();
  expect(status()).toBe('off');

  await confirm(WORDS);
  expect(screen.getByText('Encrypting your backup')).toBeOnTheScreen();
  expect([...files.contents.keys()]).toEqual([]);
});

test("the words are shown only to the device's owner", async () => {
  const {deviceLock} = await renderApp({url});
  await turnOn();
  deviceLock.verifyOwner.mockResolvedValueOnce('refused');
  await press('Show my twelve words');
  expect(screen.queryByText('sausage')).toBeNull();
  await press('Show my twelve words');
  expect(screen.getByText('sausage')).toBeOnTheScreen();
});

test('a grown diary is offered it once', async () => {
  const entries = Array.from({length: 20}, () => anEntry());
  const {storage, unmount} = await renderApp({entries});
  expect(screen.getByText(/Your diary is growing/)).toBeOnTheScreen();
  await press('Dismiss');
  await unmount();
  await renderApp({storage});
  expect(screen.queryByText(/Your diary is growing/)).toBeNull();
});

test('it is offered before a large import, whose preview waits meanwhile', async () => {
  await renderApp({url: '/settings/transfer'});
  const journal = journalOf(Array.from({length: 100}, () => aDayOneEntry()));
  await act(async () => void previewIn(currentAccount(), journal));
  await settle(1000);
  await press('Encrypt my backup');
  await turnOn();
  await press('Back');
  await press('Import 100 entries');
  await settle(1000);
  expect(screen.getByText('100 entries imported')).toBeOnTheScreen();
});

describe('what is typed into place search', () => {
  const sentBy = call =>
    call.mock.calls.flatMap(([name, request]) =>
      name === 'searchPlaces' ? request.query : [],
    );
  async function type(text) {
    fireEvent.changeText(screen.getByLabelText('Search for a place'), text);
    await settle(6000);
  }

  test('stays on the device until it is sent', async () => {
    const {call} = await renderApp();
    await turnOn();
    await type('Kyoto');
    expect(sentBy(call)).toEqual([]);
    await press('Search the world');
    await settle(2000);
    await type('Kyoto clinic');
    expect(sentBy(call)).toEqual(['Kyoto']);
  });

  test('stays on a device that has yet to sync since another turned encryption on', async () => {
    const server = createMemoryServer(UID);
    await server.openAccount();
    const {call} = await renderApp({syncServer: () => server});
    await type('Porto');
    await server.startEncryption({keyId: 'ab'.repeat(8)});
    await type('Kyoto clinic');
    expect(sentBy(call)).toEqual(['Porto']);
    expect(screen.getByText('Search the world')).toBeOnTheScreen();
  });
});
