import {LIMITS} from '@/domain/limits';

import {jpegOf} from '../../support/fakeMedia';
import {anAccount} from '../../support/nodeAccount';
import {aPick, draftWith, relaunch, settle} from '../../support/nodeEditing';

jest.useFakeTimers();

const problemOf = ({picks}, id) => picks.state.getState()[id].problems[0];

async function take({action}, label) {
  expect(action.label).toBe(label);
  action.onPress();
  await settle();
}

test("a camera's video that is too large can be saved elsewhere", async () => {
  const account = await anAccount();
  const {documents, files} = account.services;
  const length = LIMITS.videoBytes + 1;
  const id = await draftWith(account, {
    ...aPick(account, 'film.mov', {length}),
    isCopy: false,
  });
  await take(problemOf(account, id), 'Save a copy');
  expect(await files.size(documents.share.mock.calls[0][0].uri)).toBe(length);
});

test('a photo cut short by a full disk says so, and can be tried again', async () => {
  const account = await anAccount();
  const {services, drafts} = account;
  const {encodeJpeg} = services;
  jest.spyOn(services, 'encodeJpeg').mockImplementationOnce(async (...args) => {
    const jpeg = await encodeJpeg(...args);
    services.files.contents.set(jpeg.uri, jpegOf().subarray(0, 5));
    return jpeg;
  });
  const id = await draftWith(account, aPick(account));
  expect(problemOf(account, id).message).toMatch(/out of storage/);
  await take(problemOf(account, id), 'Try again');
  expect(drafts.get(id).attachments).toHaveLength(1);
});

test('a pick that the app was killed in the middle of is finished at the next launch', async () => {
  const account = await anAccount();
  account.services.inspectVideo.mockReturnValueOnce(new Promise(() => {}));
  const id = await draftWith(
    account,
    aPick(account, 'first.mov'),
    aPick(account, 'second.jpg'),
  );
  await account.services.files.remove('cache');
  const {drafts} = await relaunch(account);
  expect(drafts.get(id).attachments).toMatchObject([
    {kind: 'video'},
    {kind: 'photo'},
  ]);
});
