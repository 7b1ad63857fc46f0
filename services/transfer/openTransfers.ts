import type {AccountContext} from '@/services/account/context';
import type {ExportStage} from '@/services/export/exportStage';
import {openImportHistory} from '@/services/import/history';
import type {ImportStage} from '@/services/import/importStage';
import {openPhotos} from '@/services/photos/openPhotos';

import {createTransfer} from './transfer';

/**
 * The account owns each transfer's job and files. The steps themselves, such as
 * importFlow, are handed the account, so that a launch loads no parser.
 */
export const openTransfers = (context: AccountContext) => ({
  // It ends after the import, which reads its files.
  photos: openPhotos(context),
  import: createTransfer<ImportStage>(context),
  export: createTransfer<ExportStage>(context),
  history: openImportHistory(context),
});
