import {randomBytes} from 'node:crypto';

import {encodePayload, toEnvelope} from '@/domain/encryption/envelope';
import {
  CHUNK_BYTES,
  openedSize,
  sealedSize,
} from '@/domain/encryption/sealedFiles';
import {deriveSecrets} from '@/domain/encryption/secrets';
import {
  completeWith,
  findMisspelling,
  listCompletions,
  readWords,
  secretToWords,
} from '@/domain/encryption/words';
import {LIMITS} from '@/domain/limits';
import {MOODS} from '@/domain/records/schemas';
import {CLEAR_FIELDS} from '@/domain/sync/endings';
import {createKeys} from '@/services/encryption/keys';
import {sealServer} from '@/services/encryption/sealedServer';
import {DamagedFile, openFile, sealFile} from '@/services/encryption/sealFile';

import vectors from '../../fixtures/sealed.json';
import {openStoredFile, WORDS} from '../../support/encryption';
import {aDiary, anEntry, UID} from '../../support/entries';
import {anAttachment} from '../../support/fakeMedia';
import {createMemoryFiles} from '../../support/memoryFiles';
import {nodeCipher} from '../../support/nodeCipher';
import {aKeyring} from '../../support/sync/engine';

const hex = bytes => Buffer.from(bytes).toString('hex');
const {path} = vectors.file;

async function through(change, bytes, to = path) {
  const {media} = await createKeys(nodeCipher, vectors.uid, WORDS);
  const files = createMemoryFiles(new Map([['cache/from', bytes]]));
  await change(files, media, {from: 'cache/from', to: 'cache/to', path: to});
  return files.contents.get('cache/to');
}

describe('the fixed vectors', () => {
  test('the secret gives these words, and the words these keys', () => {
    expect(secretToWords(Buffer.from(vectors.secret, 'hex'))).toBe(WORDS);
    const {recordKey, mediaKey, ...ids} = deriveSecrets(WORDS, vectors.uid);
    expect(vectors).toMatchObject({
      ...ids,
      recordKey: hex(recordKey),
      mediaKey: hex(mediaKey),
    });
    expect(deriveSecrets(WORDS, 'another').keyId).not.toBe(vectors.keyId);
  });

  test('the record opens', async () => {
    const keyring = aKeyring(await aDiary({uid: vectors.uid}));
    await keyring.turnOn(WORDS);
    const {data, sealed} = vectors.group;
    const stored = {collection: 'groups', id: data.id, data: {sealed}};
    const server = sealServer({readPage: async () => [stored]}, keyring);
    expect(await server.readPage({})).toEqual([{...stored, data}]);
  });

  test('the file opens', async () => {
    const {sealed, text} = vectors.file;
    const opened = await through(openFile, Buffer.from(sealed, 'base64'));
    expect(opened.toString()).toBe(text);
  });
});

describe('typed words', () => {
  const list = WORDS.split(' ');

  test.each([
    ['capitals and line breaks', `  ${list.join('\n').toUpperCase()}\n`],
    ['the numbers of the sheet', list.map((w, at) => `${at + 1}. ${w}`).join()],
    ['only four letters of each', list.map(w => w.slice(0, 4)).join(' ')],
  ])('are read with %s', (_, text) =>
    expect(readWords(text)).toEqual({words: WORDS}),
  );

  test.each([
    [WORDS.replace('thank', 'thnak'), /Word 3, “thnak”, is not one/],
    [list.slice(1).join(' '), /this is 11/],
    [`${WORDS} zoo`, /this is 13/],
    ['', /this is 0/],
    [WORDS.replace('legal winner', 'winner legal'), /out of order/],
  ])('are refused with a reason: %s', (text, reason) =>
    expect(readWords(text).fault).toMatch(reason),
  );

  test('are held against those just shown, one by one', () =>
    expect(readWords(WORDS.replace('wave', 'way'), WORDS).fault).toMatch(
      /Word 5 is not “way”/,
    ));

  test('are completed, and not blamed while unfinished', () => {
    expect(listCompletions('legal Win')).toEqual([
      'win',
      'window',
      'wine',
      'wing',
    ]);
    expect(listCompletions('legal ')).toEqual([]);
    expect(completeWith('legal winn', 'winner')).toBe('legal winner ');
    expect(findMisspelling('legal wi')).toBeUndefined();
    expect(findMisspelling('legal wi ')).toMatch(/Word 2/);
  });
});

describe('an envelope', () => {
  const entry = anEntry({id: 'e', updatedAt: 5, kind: 'stay', mood: 'sad'});
  const common = {userId: UID, updatedAt: 5, deleted: false};
  const shown = (collection, data) => {
    const extra = {imported: true, editTimes: '1,mood=5'};
    const document = {
      collection,
      id: 'id',
      data: {...data, ...common, ...extra},
    };
    return toEnvelope(UID, document, 'payload').data;
  };

  test.each([
    ['entries', entry, {}],
    ['groups', {name: 'Food', color: '#F0504A', order: 2}, {}],
    [
      'attachments',
      anAttachment({bytes: 9, removedAt: 3}),
      {entryId: 'entry', kind: 'photo', bytes: 9, removedAt: 3},
    ],
    ['versions', {reason: 'conflict', keptAt: 1, entry}, {entry: {id: 'e'}}],
    [
      'versions',
      {reason: 'edited', keptAt: 1, entry, expiresAt: 7},
      {entry: {id: 'e'}, reason: 'edited', expiresAt: 7},
    ],
  ])('in %s shows only what the server needs', (collection, data, more) =>
    expect(shown(collection, data)).toStrictEqual({
      id: 'id',
      sealed: 'payload',
      ...common,
      ...more,
    }),
  );

  test('shows every field that expiry reads', () => {
    const all = {undone: true, entryId: 'e', entry, reason: 'edited'};
    const times = {removedAt: 1, expiresAt: 1};
    const fields = {...shown('attachments', times), ...shown('versions', all)};
    for (const field of CLEAR_FIELDS) expect(fields).toHaveProperty(field);
  });

  test('is as long for one mood as for another', () => {
    const lengths = MOODS.map(
      mood => encodePayload({data: {...entry, mood}}).length,
    );
    expect(new Set(lengths)).toEqual(new Set([512]));
  });
});

describe('a sealed file', () => {
  test.each([
    0,
    1,
    CHUNK_BYTES - 1,
    CHUNK_BYTES,
    CHUNK_BYTES + 1,
    LIMITS.videoBytes,
  ])("of %d bytes opens, also with Node's own crypto", async size => {
    const plain = Buffer.alloc(size, randomBytes(1001));
    const sealed = await through(sealFile, plain);
    expect(sealed.length).toBe(sealedSize(size));
    expect(openedSize(sealed.length)).toBe(size);
    expect(plain.equals(await through(openFile, sealed))).toBe(true);
    expect(plain.equals(openStoredFile(vectors.uid, 'a.jpg', sealed))).toBe(
      true,
    );
  });

  const step = CHUNK_BYTES + 28;
  const chunks = (bytes, ...order) =>
    Buffer.concat(order.map(at => bytes.subarray(at * step, (at + 1) * step)));

  test.each([
    ['emptied', () => Buffer.alloc(0)],
    ['cut between chunks', bytes => chunks(bytes, 0, 1)],
    ['cut within one', bytes => bytes.subarray(0, -1)],
    ['reordered', bytes => chunks(bytes, 1, 0, 2)],
    ['lengthened', bytes => chunks(bytes, 0, 1, 2, 2)],
    [
      'changed in one bit',
      bytes => bytes.fill(bytes[step + 40] ^ 1, step + 40, step + 41),
    ],
    ['moved to another name', bytes => bytes, 'users/diarist/b.jpg'],
  ])('does not open when %s', async (_, damage, to = path) => {
    const sealed = await through(sealFile, Buffer.alloc(3 * CHUNK_BYTES));
    await expect(through(openFile, damage(sealed), to)).rejects.toThrow(
      DamagedFile,
    );
  });
});

test.each([
  [
    'does nothing',
    {
      sealToBase64: async plain => Buffer.from(plain).toString('base64'),
      openBase64: async text => Buffer.from(text, 'base64'),
    },
  ],
  [
    'adds zeros',
    {open: async () => Buffer.from(`Inkmile · 日記${'\0'.repeat(16)}`)},
  ],
])('a cipher that %s is never given a key', async (_, faults) => {
  const importKey = async bytes => ({
    ...(await nodeCipher.importKey(bytes)),
    ...faults,
  });
  await expect(createKeys({importKey}, UID, WORDS)).rejects.toThrow(
    'does not work properly',
  );
});
