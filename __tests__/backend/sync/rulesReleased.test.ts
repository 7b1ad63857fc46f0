import {UID} from '@/__tests__/support/entries';
import {releasedFirestore} from '@/__tests__/support/released';
import {diarySeenBy, isAllowed} from '@/__tests__/support/sync/rules';

// A phone that has not been updated goes on writing as the first release did.

const {user, documents} = releasedFirestore();

async function releasedDiary() {
  const diary = await diarySeenBy();
  const asOwn = data =>
    JSON.parse(JSON.stringify(data).replaceAll(UID, diary.uid));
  await diary.seed('', asOwn(user));
  return {...diary, asOwn};
}

test.each(['entries', 'attachments', 'groups', 'versions'])(
  "the first release's %s are still accepted",
  async name => {
    const {push, asOwn} = await releasedDiary();
    const head = {diaryId: user.diaryId, seq: user.seq + 1};
    const records = documents
      .filter(({collection}) => collection === name)
      .map(({data}) => ({...asOwn(data), seq: head.seq}));
    expect(new Set(records.map(({deleted}) => deleted)).size).toBe(2);
    expect(await push(name, records, head)).toBe(true);
  },
);

test("the first release's preferences are still accepted", async () => {
  const diary = await releasedDiary();
  expect(await isAllowed(diary.user.update({reminderTime: '21:30'}))).toBe(
    true,
  );
});
