import {getFirestore} from 'firebase-admin/firestore';
import {onSchedule} from 'firebase-functions/scheduler';
import pLimit from 'p-limit';

import {users} from '../account/documents';
import {defineCall, requireSignIn} from '../defineCall';
import {pagesOf} from '../pagesOf';
import {READ_FIELDS, reviewDiary, reviewDocuments, toStored} from './review';

const DIARIES_AT_ONCE = 20;

/** Called after "Delete for good", so that the media need not wait for the daily run. */
export const endDeleted = defineCall(
  'endDeleted',
  {timeoutSeconds: 540},
  async (_request, caller) =>
    reviewDiary(await users().doc(requireSignIn(caller)).get(), Date.now()),
);

/** Ends whatever has had its days, and dates what has been deleted since the last run. */
export const expireDeleted = onSchedule(
  {schedule: 'every 24 hours', timeoutSeconds: 1800},
  async () => {
    const now = Date.now();
    const limit = pLimit(DIARIES_AT_ONCE);
    const failures: unknown[] = [];
    const tryEach = <T>(items: T[], work: (item: T) => Promise<void>) =>
      Promise.all(
        items.map(item =>
          limit(work, item).catch(error => failures.push(error)),
        ),
      );

    for (const collection of ['versions', 'attachments']) {
      const due = getFirestore()
        .collectionGroup(collection)
        .where('expiresAt', '<=', now);
      for await (const page of pagesOf(due.select(...READ_FIELDS))) {
        const documents = page.map(toStored);
        await tryEach(
          [...new Set(documents.map(({data}) => data.userId))],
          uid =>
            reviewDocuments(
              users().doc(uid),
              documents.filter(({data}) => data.userId === uid),
              now,
            ),
        );
      }
    }
    const heads = users().select('seq', 'reviewedSeq', 'diaryId');
    for await (const page of pagesOf(heads))
      await tryEach(page, head => reviewDiary(head, now));

    if (failures.length)
      throw new AggregateError(failures, 'Some items did not expire.');
  },
);
