import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';
import {PermissionsAndroid, Platform} from 'react-native';

import {documents} from '@/services/phone/documents';
import {files} from '@/services/phone/files';
import {picker} from '@/services/picks/picker';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));

const LENT = 'content://documents/document/1';

async function middleOf(reader) {
  const bytes = await reader.read(1, 3);
  reader.close();
  return Buffer.from(bytes).toString();
}

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  const writer = await files.write(LENT);
  await writer.write(Buffer.from('photo'));
  await writer.close();
  getDocumentAsync.mockImplementation(async ({copyToCacheDirectory = true}) => {
    if (copyToCacheDirectory) throw new Error('Application Not Responding');
    return {assets: [{uri: LENT, name: 'a.heic', mimeType: 'image/heic'}]};
  });
});

test("importing and cleaning up leave the diarist's own file where it is", async () => {
  const {uri} = await documents.pick();
  await files.move(uri, 'cache/temporary/chosen');
  await files.remove(uri);
  expect(await files.size('cache/temporary/chosen')).toBe(5);
  expect(await files.size(LENT)).toBe(5);
});

test('many photos are lent, even when their positions are refused', async () => {
  const request = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('denied');
  expect(await picker.pickMany(500)).toMatchObject([
    {uri: LENT, name: 'a.heic', kind: 'photo'},
  ]);
  expect(request).toHaveBeenCalledWith(
    'android.permission.ACCESS_MEDIA_LOCATION',
  );
});

test('a lent file is still read after the collector has closed its descriptor', async () => {
  const open = jest.spyOn(File.prototype, 'open');
  const reader = await files.read(LENT);
  open.mock.results.forEach(({value}) => value.close());
  expect(await middleOf(reader)).toBe('hot');
});

test('a lent stream, which has no size, is read from a copy that then goes', async () => {
  await files.remove('cache/temporary');
  jest
    .spyOn(File.prototype, 'open')
    .mockReturnValueOnce({size: null, close() {}});
  expect(await middleOf(await files.read(LENT))).toBe('hot');
  expect(await files.list('cache/temporary')).toEqual([]);
});

test("a file from a maker's own file manager, which takes no handle, is read from a copy", async () => {
  jest.spyOn(File.prototype, 'open').mockImplementationOnce(() => {
    throw new Error(`File handle is not supported for ${LENT}`);
  });
  expect(await middleOf(await files.read(LENT))).toBe('hot');
});
