import {LIMITS} from '@/domain/limits';
import {offerOf} from '@/domain/media/offer';

import {jpegOf} from '../../support/fakeMedia';
import {anAccount} from '../../support/nodeAccount';
import {aPick, draftWith, relaunch, settle} from '../../support/nodeEditing';
import {androidNotes, aVideo} from '../../support/videos';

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

test("a video's date and place are offered for its entry", async () => {
  const account = await anAccount();
  const notes = androidNotes('+35.6586+139.7454/');
  const video = aVideo({utc: '2024-04-02T23:30:00Z', notes});
  const id = await draftWith(account, aPick(account, 'film.mp4', video));
  expect(offerOf(account.drafts.get(id))).toMatchObject({
    when: {localDate: '2024-04-03', tzOffsetMin: 540},
    point: {lat: 35.6586, lng: 139.7454},
  });
});

test('a photo that ends the app is tried twice, and then the next one has its turn', async () => {
  const fatal = () => new Promise(() => {});
  const first = await anAccount({encodeJpeg: fatal});
  const id = await draftWith(
    first,
    aPick(first, 'huge.jpg'),
    aPick(first, 'fine.mp4'),
  );
  const second = await relaunch(first, {encodeJpeg: fatal});
  expect(second.drafts.get(id).attachments).toEqual([]);

  const third = await relaunch(second, {encodeJpeg: fatal});
  expect(third.drafts.get(id).attachments).toMatchObject([{kind: 'video'}]);
  expect(problemOf(third, id)).toMatchObject({
    message: expect.stringContaining('closed twice'),
    action: {label: 'Save a copy'},
  });
});

describe('when Android destroys only the screens behind the camera', () => {
  async function loseCamera(shot) {
    const account = await anAccount();
    const {drafts, picks} = account;
    const id = drafts.beginNew({lat: 41.14, lng: -8.61});
    aPick(account, 'of-another-pick.jpg');
    picks.attach(id, {open: () => new Promise(() => {})});
    await settle();
    aPick(account, 'shot.jpg', shot);
    // As the editor of an untouched draft does when it goes.
    await drafts.drop(id);
    account.restoreScreens();
    await settle();
    return {account, id};
  }

  test('the shot is added, Save does not wait, and the dead picker offers a restart', async () => {
    const {account, id} = await loseCamera(jpegOf());
    const {drafts, picks, services} = account;
    expect(drafts.get(id).attachments).toHaveLength(1);
    expect(drafts.takeRecovered()).toEqual([id]);
    expect(await picks.finishPicks(id)).toBe(true);

    services.picker.restartApp = jest.fn();
    picks.attach(id, {open: async () => []});
    await take(problemOf(account, id), 'Restart');
    expect(services.picker.restartApp).toHaveBeenCalled();
  });

  test('the empty file of a cancelled shot is not taken for one', async () => {
    const {account, id} = await loseCamera(Buffer.alloc(0));
    expect(account.drafts.get(id)).toBeUndefined();
  });
});
