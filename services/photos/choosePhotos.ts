import {causeOf, isDiskFull} from '@/domain/failure';
import type {Omission} from '@/domain/import/found';
import {
  LIBRARY_MESSAGES,
  MediaRefusal,
  unreadable,
} from '@/domain/media/refusal';
import {mapShots, pinOf, propose, shotsOf} from '@/domain/photos/proposals';
import {EMPTY_ROLL, type Roll} from '@/domain/photos/roll';
import {MAX_SHOTS, type Shot} from '@/domain/photos/shots';
import {Cancelled, type Job} from '@/domain/transfer/job';
import type {Account} from '@/services/account/openAccount';
import type {Picked} from '@/services/picks/picker';
import {pause} from '@/services/slices';

import {readShot} from './readShot';
import {traceShot} from './traceShot';

/** The proposals wait only a moment for their names, which may still come later. */
const NAMING_DELAY_MS = 1000;
const NAMING_TIMEOUT_MS = 30_000;

const TOO_MANY = `The limit is ${MAX_SHOTS} at a time. Choose the rest afterwards.`;

const countPresent = ({proposals}: Roll) =>
  shotsOf(proposals).filter(({isMissing}) => !isMissing).length;

async function readInto(
  roll: Roll,
  picked: Picked[],
  account: Account,
  job: Job,
): Promise<Roll> {
  const {services, transfers} = account;
  const keys = new Set(shotsOf(roll.proposals).map(({key}) => key));
  const shots: Shot[] = [];
  const repeats = new Map<string, Shot>();
  const hasMissing = countPresent(roll) < keys.size;
  function checkRoom() {
    if (keys.size === MAX_SHOTS) throw new MediaRefusal('tooMany', TOO_MANY);
  }
  const leftOut: Omission[] = [...roll.leftOut];

  job.begin(picked.length);
  for (const file of picked) {
    try {
      if (!hasMissing) checkRoom();
      const shot = await readShot(services, file);
      if (shot.kind === 'video')
        transfers.photos.onCleanUp(() =>
          services.files.remove(shot.pictureUri),
        );
      if (keys.has(shot.key)) repeats.set(shot.key, shot);
      else {
        checkRoom();
        shots.push({...shot, added: traceShot(account, shot.key).added});
        keys.add(shot.key);
      }
    } catch (error) {
      leftOut.push({
        kind: file.kind ?? 'file',
        name: file.name ?? 'A file without a name',
        cause: (error instanceof MediaRefusal ? error : unreadable()).message,
      });
    }
    await job.advance(1);
  }
  const earlier = mapShots(roll.proposals, shot => {
    const again = repeats.get(shot.key);
    if (!again) return shot;
    const {uri, pictureUri} = again;
    return {...shot, uri, pictureUri, isMissing: false};
  });
  return {...roll, proposals: propose(earlier, shots), leftOut};
}

/** A pin that cannot be named now is saved without a name, and gets one later. */
export async function namePins(
  {transfers, naming}: Account,
  {proposals, places}: Roll,
) {
  const pins = proposals
    .flatMap(each => pinOf(each) ?? [])
    .filter(pin => !places.has(pin));
  if (!pins.length) return;
  const answers = await naming.lookUp(pins, NAMING_TIMEOUT_MS);

  const {stage} = transfers.photos.state.getState();
  if (stage.step === 'start') return;
  const known = new Map(stage.roll.places);
  for (const [index, place] of answers.entries())
    if (place !== undefined) known.set(pins[index], place);
  transfers.photos.show({...stage, roll: {...stage.roll, places: known}});
}

/** Opens the picker. What it gives joins whatever is already proposed. */
export const choosePhotos = (account: Account) =>
  account.transfers.photos.run(async job => {
    const {picker, files} = account.services;
    const transfer = account.transfers.photos;
    const currentRoll = () => {
      const {stage} = transfer.state.getState();
      return stage.step === 'start' ? EMPTY_ROLL : stage.roll;
    };
    const discard = async (picked: Picked[] | 'denied') =>
      picked !== 'denied' &&
      Promise.all(picked.map(({uri}) => files.remove(uri)));

    async function pickAndRead(roll: Roll) {
      transfer.show({step: 'choosing', roll});
      const picking = picker.pickMany(MAX_SHOTS - countPresent(roll));
      const picked = await job.wait(picking).catch(error => {
        // The picker goes on copying after the screen has been left.
        picking.then(discard).catch(() => {});
        throw error;
      });
      if (picked === 'denied') return LIBRARY_MESSAGES.denied;
      transfer.onCleanUp(() => discard(picked));

      transfer.show({step: 'reading', roll});
      await job.wait(account.view.ready);
      const read = await readInto(roll, picked, account, job);
      transfer.show({step: 'reading', roll: read});
      await job.wait(
        Promise.race([namePins(account, read), pause(NAMING_DELAY_MS)]),
      );
    }

    if (transfer.state.getState().stage.step === 'adding') return;
    const failure = await pickAndRead(currentRoll()).catch(error => {
      if (error instanceof Cancelled) return undefined;
      return isDiskFull(error) ? causeOf(error) : LIBRARY_MESSAGES.failed;
    });
    const roll = currentRoll();
    transfer.show(
      roll.proposals.length || roll.leftOut.length
        ? {step: 'review', roll, failure}
        : {step: 'start', failure},
    );
  });

export function changeRoll(
  account: Account,
  change: (roll: Roll) => Partial<Roll>,
) {
  const {state, show} = account.transfers.photos;
  const {stage} = state.getState();
  if (stage.step !== 'review') return;
  const roll = {...stage.roll, ...change(stage.roll)};
  show({step: 'review', roll});
  // Only a split, a merge or a dropped photo moves a pin.
  const countParts = ({proposals}: Roll) =>
    proposals.length + shotsOf(proposals).length;
  if (countParts(roll) !== countParts(stage.roll)) void namePins(account, roll);
}
