import {composeWordsSheet} from '@/domain/encryption/wordsSheet';
import type {Account} from '@/services/account/openAccount';
import {TEMPORARY_FOLDER} from '@/services/files/files';

const A5 = {width: 420, height: 595, margin: 42};
const NAME = 'Inkmile twelve words.pdf';
const PATH = `${TEMPORARY_FOLDER}/${NAME}` as const;

export async function shareWordsSheet(account: Account, words: string) {
  const {documents, files, formats} = account.services;
  const date = formats.shortDate(account.hereAndNow().localDate);
  const html = composeWordsSheet(words, account.email, date);
  await files.move(await documents.print(html, A5), PATH);
  await documents.share({uri: await files.uri(PATH), name: NAME, kind: 'pdf'});
}

/** Not straight after sharing: on Android the other app has yet to read the file. */
export const removeWordsSheet = ({services}: Account) =>
  services.files.remove(PATH);
