import {openAreas} from '@/services/areas/openAreas';
import {openAtlas} from '@/services/atlas/openAtlas';
import type {Identity} from '@/services/auth/auth';
import {checkRows} from '@/services/diary/checkRows';
import {openDrafts} from '@/services/drafts/openDrafts';
import {openConversion} from '@/services/encryption/openConversion';
import {openOffers} from '@/services/encryption/openOffers';
import {openLock} from '@/services/lock/openLock';
import {openMedia} from '@/services/media/openMedia';
import {openPicks} from '@/services/picks/openPicks';
import {openNaming} from '@/services/places/openNaming';
import {openReminder} from '@/services/reminder/openReminder';
import {openSync} from '@/services/sync/openSync';
import {openTransfers} from '@/services/transfer/openTransfers';
import {openWalks} from '@/services/walks/openWalks';

import {openBackupAlarm} from './backupAlarm';
import {openCheckIn} from './checkIn';
import {
  createAccountContext,
  type AccountContext,
  type AccountOptions,
} from './context';

/** Long enough for the first screen and its pins to be drawn. */
const CHECK_ROWS_AFTER_MS = 1500;

/** Each is handed those before it, and they stop in the opposite order. */
async function openEngines(context: AccountContext) {
  const {diary, view, lifetime, report, afterLoad} = context;
  const lock = await openLock(context);
  const drafts = await openDrafts(context);
  const media = openMedia(context, drafts);
  const picks = openPicks(context, drafts, media);
  const walks = openWalks(context, drafts);
  const reminder = openReminder(context);
  const transfers = openTransfers(context);
  const checkIn = openCheckIn(context);
  const sync = openSync(context, checkIn, media);
  const conversion = openConversion(context, sync, media);
  const encryptionOffers = openOffers(context);
  const backupAlarm = openBackupAlarm(context, sync, media);
  const naming = openNaming(context, sync, drafts);
  const atlas = openAtlas(context, naming);
  const areas = openAreas(context, naming.cells);

  async function repairDamagedRows() {
    if (!(await checkRows(diary.store, lifetime.isAlive))) return;
    // These were built over the damage, so they cannot be trusted to take it out.
    view.rebuild();
    atlas.recount();
    await sync.syncNow();
  }
  afterLoad(() => {
    const timer = setTimeout(
      () =>
        repairDamagedRows().catch(
          report('Damage to the diary was not repaired.'),
        ),
      CHECK_ROWS_AFTER_MS,
    );
    lifetime.onEnd(() => clearTimeout(timer));
  });

  /** Android may rebuild the screens of an app that never stopped running. */
  function restoreScreens() {
    void lock.coverNewWindow();
    drafts.reopenEditors(drafts.listChanged());
    picks.resume();
  }

  return {
    lock,
    drafts,
    media,
    picks,
    walks,
    reminder,
    atlas,
    transfers,
    checkIn,
    sync,
    conversion,
    encryptionOffers,
    backupAlarm,
    naming,
    areas,
    restoreScreens,
  };
}

/**
 * Starts all that runs for one account. It resolves before the diary has
 * loaded, so that one can start writing while decades of entries are read.
 */
export async function openAccount(identity: Identity, options: AccountOptions) {
  const context = createAccountContext(identity.uid, options);
  /** Afterwards nothing of the account runs or writes. It stays stored. */
  const close = context.lifetime.end;
  try {
    return {...identity, ...context, ...(await openEngines(context)), close};
  } catch (error) {
    await close();
    throw error;
  }
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
