import type {TitledEntries} from '@/domain/entrySet';
import {
  listPictures,
  planBook,
  type BookOptions,
} from '@/domain/export/book/planBook';
import type {Omission} from '@/domain/import/found';
import {chooseCover} from '@/domain/story/covers';
import type {Account} from '@/services/account/openAccount';

import {gatherPictures, type BookContext} from './bookPictures';
import {runExport, selectEntries} from './exportFlow';
import {listAbsent} from './listAbsent';
import {printBook, STEPS_FOR_A_PAGE} from './printBook';

/** `without` has the pictures, by id, that the diarist has agreed to go without. */
export function makeBook(
  account: Account,
  order: TitledEntries & BookOptions,
  without: ReadonlyMap<string, Omission> = new Map(),
): Promise<void> {
  const selection = selectEntries(account, order);
  const attachments = {
    get: (entryId: string) =>
      selection.attachments.get(entryId)?.filter(({id}) => !without.has(id)),
  };

  return runExport(account, async (job, folder) => {
    const book = planBook(
      {...selection, attachments},
      {...order, cover: chooseCover(order.entries, attachments, order.cover)},
    );
    const context: BookContext = {
      ...account.services,
      job,
      folder,
      findPicture: one =>
        account.media.findFile(
          one,
          one.kind === 'photo' ? 'full' : 'thumbnail',
        ),
    };
    job.begin(listPictures(book).length + book.pages.length * STEPS_FOR_A_PAGE);

    const missing = await gatherPictures(book, context);
    if (missing.size)
      return {
        step: 'missing',
        omissions: [...missing.values()],
        tryAgain: () => makeBook(account, order),
        // The pages are laid out anew, so that no gap is left.
        goWithout: () =>
          makeBook(account, order, new Map([...without, ...missing])),
      };
    return {
      kind: 'pdf',
      names: await printBook(book, context),
      entries: order.entries.length,
      omissions: [...listAbsent(account, false), ...without.values()],
    };
  });
}
