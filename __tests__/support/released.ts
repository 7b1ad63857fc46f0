import {readFileSync} from 'node:fs';
import path from 'node:path';

import {UID} from './entries';
import {createMemoryFiles} from './memoryFiles';
import {createMemoryStorage} from './memoryStorage';
import {createMemoryServer} from './sync/memoryServer';

/** Where the fake media store keeps its files. */
const BUCKET = 'documents/fake-media-server/';

const read = name =>
  readFileSync(path.join(__dirname, '../fixtures/released', name));

/** Each line is a key or a path, a tab, and what is stored there. */
const readPairs = name =>
  String(read(name))
    .trim()
    .split(/\r?\n/)
    .map(line => line.split('\t'));

const readFiles = (name, folder = '') =>
  readPairs(name).map(([file, bytes]) => [
    folder + file,
    Buffer.from(bytes, 'latin1'),
  ]);

/** When the first release last ran, offline and in the middle of a walk. */
export const RELEASED_AT = Date.parse('2027-01-08T03:48Z');

export const releasedArchive = () => read('archive.zip');

export function releasedFirestore() {
  const [[, user], ...rest] = readPairs('firestore.tsv');
  const documents = rest.map(([address, json]) => {
    const [collection, id] = address.split('/').slice(2);
    const {seq, ...data} = JSON.parse(json);
    return {collection, id, seq, data};
  });
  return {user: JSON.parse(user), documents};
}

export const releasedServer = () =>
  createMemoryServer(UID, releasedFirestore());

export const releasedDevice = () => ({
  storage: createMemoryStorage(new Map(readPairs('storage.tsv'))),
  files: createMemoryFiles(
    new Map([...readFiles('files.tsv'), ...readFiles('bucket.tsv', BUCKET)]),
  ),
});

/** An empty device that reaches the media server of the device with these files. */
export const newDevice = ({contents} = releasedDevice().files) => ({
  files: createMemoryFiles(
    new Map([...contents].filter(([file]) => file.startsWith(BUCKET))),
  ),
});
