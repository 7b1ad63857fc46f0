import {mapShots, shotsOf, type Proposal} from '@/domain/photos/proposals';
import {suggestGroupName, type Roll} from '@/domain/photos/roll';
import type {Account} from '@/services/account/openAccount';
import {importPlan} from '@/services/import/importFlow';

import {planRoll} from './planRoll';
import {traceShot} from './traceShot';

export const traceShots = (account: Account, proposals: readonly Proposal[]) =>
  mapShots(proposals, shot => ({
    ...shot,
    added: traceShot(account, shot.key).added,
  }));

export const untickAdded = (proposals: readonly Proposal[]) =>
  proposals.map(each => ({
    ...each,
    ticked: each.ticked && each.shots.every(({added}) => added !== 'here'),
  }));

/** Back from an import that was cut short or undone. */
export async function reviewAgain(account: Account) {
  const {transfers} = account;
  const {stage} = transfers.photos.state.getState();
  const ended = transfers.import.state.getState().stage;
  if (stage.step !== 'adding') return;
  const proposals = untickAdded(traceShots(account, stage.roll.proposals));
  transfers.photos.show({
    step: 'review',
    roll: {...stage.roll, proposals},
    failure: ended.step === 'start' ? ended.failure : undefined,
  });
  await transfers.import.reset();
}

/** Removes the copies that a kill left without an entry, of photos that now have one. */
async function removeStrays(account: Account, {proposals}: Roll) {
  const {diary, transfers} = account;
  const {history} = transfers.history.state.getState();
  const ids = shotsOf(proposals)
    .map(({key}) => traceShot(account, key))
    .flatMap(({added, strays}) => (added === 'here' ? strays : []))
    // One from another device may only have arrived ahead of its entry.
    .filter(stray => history.some(past => past.importedAt === stray.updatedAt))
    .map(({id}) => id);
  if (ids.length) await diary.remove('attachments', ids);
}

/** Hands the ticked proposals to the import, which shows the progress and the receipt. */
export async function addRoll(account: Account) {
  const {transfers, services} = account;
  const importStep = () => transfers.import.state.getState().stage.step;
  const {stage} = transfers.photos.state.getState();
  if (stage.step !== 'review') return;
  if (importStep() === 'importing' || importStep() === 'undoing')
    return transfers.photos.show({
      ...stage,
      failure: 'An import is still running. Add these when it is done.',
    });

  const {roll} = stage;
  const name = suggestGroupName(roll, services.formats.monthAndYear);
  const adding = importPlan(
    account,
    `Photos of ${name}`,
    planRoll(roll, name, account),
  );
  transfers.photos.show({step: 'adding', roll});
  await adding;
  await removeStrays(account, roll).catch(
    account.report('Spare copies of some photos were not removed.'),
  );
  const ended = transfers.import.state.getState().stage;
  if (ended.step === 'start') await reviewAgain(account);
  if (ended.step === 'receipt' && !ended.receipt.stopped)
    await transfers.photos.removeStored();
}
