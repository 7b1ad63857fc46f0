import {
  chooseFile,
  confirmImport,
  undoPastImport,
} from '@/services/import/importFlow';

import {bytesOf} from './transferFiles';

export const stageOf = account =>
  account.transfers.import.state.getState().stage;

/** Chooses a file in an open account, as the screen does, and resolves to the preview's stage. */
export async function previewIn(account, content, name = 'Journal.json') {
  const {files, documents} = account.services;
  files.contents.set('cache/picked', new Uint8Array(bytesOf(content)));
  documents.pick = async () => ({uri: 'cache/picked', name});
  await chooseFile(account);
  return stageOf(account);
}

export async function importIn(account, content, name?) {
  await previewIn(account, content, name);
  await confirmImport(account);
  const {past, receipt} = stageOf(account);
  return {receipt, undo: () => undoPastImport(account, past, () => {})};
}
