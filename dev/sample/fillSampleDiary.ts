import type {Account} from '@/services/account/openAccount';
import {hereAndNow} from '@/services/device';
import {useAccountStore} from '@/store/accountStore';
import {flyTo} from '@/store/mapStore';

import {addSamplePictures} from '../media/samplePictures';
import {SAMPLE_EMAIL} from '../testLogins';
import {SAMPLE_PICTURES, sampleEntries, sampleGroups} from './records';

/** From Marrakesh to Bergen, where most of the sample was written. */
const FIRST_VIEW = {lat: 46.5, lng: 5.3, zoom: 3.01};

async function fill(account: Account) {
  const {uid, diary, view, sync, lifetime} = account;
  await view.ready;
  const {occurredAt: now, localDate: today} = hereAndNow();
  const entries = sampleEntries(uid, now, today);
  if (!diary.store.row('entries', entries[0].id))
    flyTo(FIRST_VIEW, FIRST_VIEW.zoom);
  // As an import, it duplicates nothing, undoes no edit and revives nothing.
  await diary.addImported('groups', sampleGroups(uid, now));
  await diary.addImported('entries', entries);
  await sync.syncNow();
  if (!lifetime.isAlive()) return;

  const anniversaries = entries
    .filter(({localDate}) => localDate.slice(5) === today.slice(5))
    .flatMap(({id, occurredAt, tzOffsetMin, localDate, lastDate}) => {
      const stored = diary.store.record('entries', id);
      return stored && stored.localDate !== localDate
        ? {...stored, occurredAt, tzOffsetMin, localDate, lastDate}
        : [];
    });
  await diary.put('entries', anniversaries);
  await addSamplePictures(account, SAMPLE_PICTURES);
}

/** Fills the sample login's diary each time it opens. */
export function fillSampleDiary() {
  useAccountStore.subscribe(({account}) => {
    if (account?.email === SAMPLE_EMAIL)
      fill(account).catch(account.report('The sample diary was not filled.'));
  });
}
