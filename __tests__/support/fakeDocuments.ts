import {readWhole, writeWhole} from '@/services/files/wholeFile';

/** A diarist who closes the picker without choosing. Joined parts are laid end to end. */
export const createFakeDocuments = () => ({
  pick: jest.fn(async () => null),
  print: jest.fn(),
  async join(parts, to, {files}) {
    const contents = await Promise.all(parts.map(one => readWhole(files, one)));
    await writeWhole(files, to, Buffer.concat(contents));
  },
  share: jest.fn(async () => {}),
});

/** For `print`: the file that it makes holds the HTML. */
export const printingInto = files => async html => {
  const uri = 'cache/Print/made.pdf';
  files.contents.set(uri, Buffer.from(html));
  return uri;
};
