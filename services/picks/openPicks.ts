import pLimit from 'p-limit';
import * as v from 'valibot';

import {causeOf, isDiskFull} from '@/domain/failure';
import {LIMITS} from '@/domain/limits';
import {FULL_MESSAGE} from '@/domain/media/refusal';
import {DraftEntrySchema} from '@/domain/records/storedDraft';
import type {AccountContext} from '@/services/account/context';
import type {Drafts} from '@/services/drafts/openDrafts';
import type {Media} from '@/services/media/openMedia';

import {createPickIntake, incomingPath} from './intake';
import type {Picked, PickResult} from './picker';
import {createPickStatus, type Problem} from './pickState';

/** The camera or the library, and what to say when it gives nothing. */
export type PickSource = {
  open(room: number): Promise<PickResult>;
  denied: string;
  failed: string;
};

/** Where the camera writes its shot, whether or not the app hears of it. */
const PICKER_FOLDER = 'cache/ImagePicker';

const PickNoteSchema = v.object({
  /** The draft that a picker was opened for, since an untouched one is not stored. */
  entry: DraftEntrySchema,
  isNew: v.boolean(),
  /** The names that were in the picker's folder already. */
  earlier: v.optional(v.array(v.string()), []),
});

type PickNote = v.InferOutput<typeof PickNoteSchema>;

const STUCK_MESSAGE =
  'Android closed Inkmile behind the camera or library, which will not open again until Inkmile restarts. Your draft is kept.';

/** Follows each pick from the picker to the draft, across a kill of the app. */
export function openPicks(
  context: AccountContext,
  drafts: Drafts,
  media: Media,
) {
  const {uid, services, view, lifetime, report} = context;
  const {files} = services;
  const status = createPickStatus();
  const intake = createPickIntake(context, {drafts, media, status});
  const pickNote = context.storedValue('media/picking', PickNoteSchema);
  // One photo is decoded at a time, whichever draft it is for.
  const queue = pLimit(1);
  const underWay = new Set<Promise<void>>();
  /** Set while a picker is open. */
  let abandonPick: (() => void) | undefined;
  let isPickerStuck = false;

  /** A picker whose screen Android has destroyed never answers, now or later. */
  const unlessAbandoned = (picking: Promise<PickResult>) =>
    new Promise<PickResult>((resolve, reject) => {
      picking.then(resolve, reject);
      abandonPick = () => {
        isPickerStuck = true;
        resolve([]);
      };
    }).finally(() => (abandonPick = undefined));

  function offerRestart(id: string) {
    const onPress = () =>
      drafts
        .flush(id)
        .then(services.picker.restartApp)
        .catch(report('Inkmile did not restart.'));
    status.set(id, {
      problems: [{message: STUCK_MESSAGE, action: {label: 'Restart', onPress}}],
    });
  }

  function prepare(id: string, gather?: () => Promise<void>) {
    function tryAgain() {
      status.set(id, {problems: []});
      prepare(id);
    }
    async function run() {
      await gather?.();
      await queue(() => intake.prepareWaiting(id, tryAgain));
      if (underWay.size === 1 && lifetime.isAlive()) await pickNote.remove();
    }
    const work = run()
      .catch(error => status.addProblem(id, {message: causeOf(error)}))
      .finally(() => underWay.delete(work));
    underWay.add(work);
  }

  function attach(id: string, {open, denied, failed}: PickSource) {
    const draft = drafts.get(id);
    const {picking, preparing} = status.get(id);
    if (!draft || picking) return;
    const room = LIMITS.attachments - draft.attachments.length - preparing;
    if (room <= 0) {
      services.haptics.refuse();
      return status.set(id, {problems: [{message: FULL_MESSAGE}]});
    }
    if (isPickerStuck) return offerRestart(id);

    status.set(id, {picking: true, problems: []});
    prepare(id, async () => {
      try {
        const earlier = await files.list(PICKER_FOLDER);
        await pickNote.write({entry: draft.entry, isNew: draft.isNew, earlier});
        const picked = await unlessAbandoned(open(room));
        if (!lifetime.isAlive()) return;
        if (picked !== 'denied') return await intake.receive(id, picked);
        status.addProblem(id, {
          message: denied,
          action: {
            label: 'Open Settings',
            onPress: services.openSystemSettings,
          },
        });
      } catch (error) {
        status.addProblem(id, {
          message: isDiskFull(error) ? causeOf(error) : failed,
        });
      } finally {
        status.set(id, {picking: false});
      }
    });
  }

  /** For Save. False if a file was refused meanwhile, which is yet to be read. */
  async function finishPicks(id: string) {
    const {problems} = status.get(id);
    while (underWay.size) await Promise.all(underWay);
    return status.get(id).problems.every(problem => problems.includes(problem));
  }

  /** Once a draft is saved or discarded, what still waited for it goes. */
  async function forget(id: string) {
    await finishPicks(id);
    if (drafts.get(id)) return;
    status.state.setState({[id]: undefined});
    await files.remove(incomingPath(uid, id));
  }

  async function reopenDraft({entry, isNew}: PickNote) {
    await view.ready;
    const stored = view.state.getState().findEntry(entry.id);
    if (stored) drafts.reopenEditors([drafts.beginEdit(stored)]);
    else if (isNew) drafts.reopenEditors([drafts.beginNew(entry)]);
  }

  async function findLostPick({earlier}: PickNote) {
    const lost: Picked[] = await services.picker.takePending();
    if (lost.length) return lost;
    for (const name of await files.list(PICKER_FOLDER)) {
      const uri = `${PICKER_FOLDER}/${name}`;
      const kind = /\.(mov|mp4)$/i.test(name) ? 'video' : 'photo';
      // A camera that was left without a shot leaves its file empty.
      if (!earlier.includes(name) && (await files.size(uri)))
        lost.push({uri, kind, name: null, isCopy: false});
    }
    return lost;
  }

  /** Finishes the picks that the app was killed in the middle of. */
  async function recover() {
    const note = await pickNote.read();
    if (note) await intake.receive(note.entry.id, await findLostPick(note));

    for (const id of await files.list(incomingPath(uid))) {
      const folder = incomingPath(uid, id);
      if (
        note?.entry.id === id &&
        !drafts.get(id) &&
        (await files.list(folder)).length
      )
        await reopenDraft(note);
      if (drafts.get(id)) prepare(id);
      else await files.remove(folder);
    }
    if (note && !underWay.size) await pickNote.remove();
  }
  // Abandoned last, since that lets go of the note and of an untouched draft's files.
  const resume = () =>
    void recover()
      .catch(report('Your last photo or video could not be brought back.'))
      .finally(abandonPick);

  drafts.state.subscribe((now, before) => {
    for (const id of Object.keys(status.state.getState()))
      if (before.drafts[id] && !now.drafts[id])
        forget(id).catch(report('A picked file is still on this device.'));
  });
  resume();

  return {
    state: status.state,
    attach,
    finishPicks,
    resume,

    dismissProblem: (id: string, problem: Problem) =>
      status.set(id, {
        problems: status.get(id).problems.filter(other => other !== problem),
      }),
  };
}
