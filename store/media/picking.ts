import {causeOf, isDiskFull} from '@/domain/failure';
import {LIMITS} from '@/domain/limits';
import {FULL_MESSAGE} from '@/domain/media/refusal';
import {haptics} from '@/services/haptics';
import {
  clearPickNote,
  incomingPath,
  notePick,
  readPickNote,
  type PickNote,
} from '@/services/media/incoming';
import {
  cameraTakesBoth,
  pendingPick,
  pickFromCamera,
  pickFromLibrary,
} from '@/services/media/picker';
import {showEditor} from '@/services/navigation';
import {services} from '@/services/services';
import {createTurns} from '@/services/turns';

import {prepareWaiting, receive} from './intake';
import {addProblem, getPicks, setPicks, usePickStore} from './pickStore';
import {createAccountStore} from '../createAccountStore';
import {ask} from '../dialogStore';
import {currentDiary, selectEntry, useDiaryStore} from '../diaryStore';
import {draftEdit, draftNewEntry, getDraft} from '../draftStore';
import {currentUid} from '../sessionStore';

async function shoot() {
  if (cameraTakesBoth()) return pickFromCamera();
  const kind = await ask({
    title: 'Camera',
    choices: [
      {answer: 'photo', label: 'Take a photo', look: 'main'},
      {answer: 'video', label: 'Film a video', look: 'plain'},
    ],
  });
  return kind ? pickFromCamera(kind) : [];
}

const SOURCES = {
  camera: {
    open: shoot,
    denied: 'Inkmile may not use the camera. You can allow it in Settings.',
    failed:
      'The camera could not be used. Try again, or choose from the library.',
  },
  library: {
    open: pickFromLibrary,
    denied: 'Inkmile may not open your library. You can allow it in Settings.',
    failed:
      'The library could not hand over one of the files. It may be damaged, or not downloaded yet. Choose the others again.',
  },
};

const {getState: getWork} = createAccountStore(() => ({
  // One photo is decoded at a time, whichever draft it is for.
  inTurn: createTurns(),
  underWay: new Set<Promise<void>>(),
}));

function track(uid: string, id: string, gather?: () => Promise<void>) {
  const {inTurn, underWay} = getWork();
  async function run() {
    await gather?.();
    await inTurn(() =>
      prepareWaiting(uid, id, () => {
        setPicks(id, {problems: []});
        void track(uid, id);
      }),
    );
    if (underWay.size === 1) await clearPickNote(uid);
  }
  const work = run()
    .catch(error => addProblem(id, {message: causeOf(error)}))
    .finally(() => underWay.delete(work));
  underWay.add(work);
  return work;
}

export function attachFrom(source: keyof typeof SOURCES, id: string) {
  const uid = currentUid();
  const draft = getDraft(id);
  const {picking, preparing} = getPicks(id);
  if (!draft || picking) return;
  const room = LIMITS.attachments - draft.attachments.length - preparing;
  if (room <= 0) {
    haptics.refuse();
    return setPicks(id, {problems: [{message: FULL_MESSAGE}]});
  }

  const {open, denied, failed} = SOURCES[source];
  setPicks(id, {picking: true, problems: []});
  void track(uid, id, async () => {
    try {
      await notePick(uid, draft);
      const picked = await open(room);
      if (picked !== 'denied') return await receive(uid, id, picked);
      addProblem(id, {
        message: denied,
        action: {
          label: 'Open Settings',
          onPress: services().openSystemSettings,
        },
      });
    } catch (error) {
      addProblem(id, {message: isDiskFull(error) ? causeOf(error) : failed});
    } finally {
      setPicks(id, {picking: false});
    }
  });
}

/** For Save. False if a file was refused meanwhile, which is yet to be read. */
export async function picksSettled(id: string) {
  const {problems} = getPicks(id);
  const {underWay} = getWork();
  while (underWay.size) await Promise.all(underWay);
  return getPicks(id).problems.every(problem => problems.includes(problem));
}

/** Once a draft is saved or discarded, what still waited for it goes. */
export async function forgetPicks(id: string) {
  if (getDraft(id) || !usePickStore.getState()[id]) return;
  const folder = incomingPath(currentUid(), id);
  await picksSettled(id);
  if (getDraft(id)) return;
  usePickStore.setState({[id]: undefined});
  await services().files.remove(folder);
}

async function reopen({entry, isNew}: PickNote) {
  await currentDiary();
  const saved = selectEntry(entry.id)(useDiaryStore.getState());
  if (saved) showEditor(draftEdit(saved));
  else if (isNew) showEditor(draftNewEntry(entry));
}

/** At launch: finishes the picks that the app was killed in the middle of. */
export async function recoverPicks() {
  const uid = currentUid();
  const {files} = services();
  const note = await readPickNote(uid);
  if (note) await receive(uid, note.entry.id, await pendingPick());

  for (const id of await files.list(incomingPath(uid))) {
    const folder = incomingPath(uid, id);
    if (
      note?.entry.id === id &&
      !getDraft(id) &&
      (await files.list(folder)).length
    )
      await reopen(note);
    if (getDraft(id)) void track(uid, id);
    else await files.remove(folder);
  }
  if (note && !getWork().underWay.size) await clearPickNote(uid);
}
