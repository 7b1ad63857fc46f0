import type {EntrySet, TitledEntries} from '@/domain/entrySet';
import {withOwnGroups} from '@/domain/export/selection';
import type {Account} from '@/services/account/openAccount';

import {runExport, selectEntries} from './exportFlow';
import {listAbsent} from './listAbsent';
import {writeArchive} from './writeArchive';

export function makeArchive(
  account: Account,
  set: EntrySet,
  chosen: TitledEntries,
) {
  const {files} = account.services;
  const wholeDiary = set === 'diary';
  const selection = selectEntries(account, chosen);

  return runExport(account, async (job, folder) => {
    const name = `Inkmile-${account.hereAndNow().localDate}.zip`;
    const writer = await files.write(`${folder}/${name}`);
    const omissions = await writeArchive(
      wholeDiary ? selection : withOwnGroups(selection),
      {
        job,
        open: async attachment =>
          files.read(await account.media.findFile(attachment, 'full')),
        write: writer.write,
        absent: listAbsent(account, wholeDiary),
      },
    ).finally(writer.close);
    return {
      kind: 'zip',
      names: [name],
      entries: chosen.entries.length,
      omissions,
    };
  });
}
