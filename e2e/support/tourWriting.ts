import {withExif} from '@/__tests__/support/exif';
import {aPhoto, JAPAN} from '@/__tests__/support/roll';

import {button, chip, field, openTab, text} from './actions';
import {longPress, tapMap} from './map';
import {attach, chooseWith, fixture, tiles} from './media';
import {guide, type Inspect} from './tour';

const DATED_PHOTO = {
  name: 'shot.jpg',
  buffer: withExif(fixture('corners.jpg'), {date: '2019:06:14 08:00:00'}),
};

/** The editor with each of its parts, and what a save without a connection leads to. */
export async function tourWriting(openDevice, inspect: Inspect) {
  const {page, context} = await openDevice({
    permissions: ['geolocation'],
    geolocation: {latitude: 41.1406, longitude: -8.611, accuracy: 5},
  });
  const {press, stop, sheet, choose} = guide(page, inspect);

  await field(page, 'Search for a place').fill('Porto');
  await stop('Map, place search', button(page, /^Porto/));
  await press('Clear text');
  await chooseWith(page, 'From photos', aPhoto(), ...JAPAN.slice(0, 8));
  await stop('From photos', button(page, 'Add 2 entries'));
  await press('When was this?');
  await stop('A proposed entry', sheet('No place'));
  await page.reload();
  await stop('From photos, after a kill', button(page, 'Choose again'));
  await press('Back');
  await longPress(page);
  await press('Save');
  await stop('Editor, refused', page.getByRole('alert'));
  await press(/^Date and time/);
  await stop('Date and time', sheet('Date and time'));
  await press('Done', 'Move the pin');
  await stop('Move the pin', button(page, 'Put the pin here'));
  await press('Back', /^Kind of entry/);
  await stop('Kind of entry', sheet('Kind of entry'));
  await choose('Stay');
  await field(page, 'Title').fill('Coffee by the river');
  await field(page, 'Body').fill('The boats were already out.');
  await stop('Editor, stay', field(page, 'Last day'));
  await press(/^Kind of entry/);
  await choose('Walk');
  await press('Draw route');
  await tapMap(page, {x: 100, y: 120});
  await tapMap(page, {x: 240, y: 160});
  await stop('Draw a walk', button(page, 'Add point'));
  await press('Done', 'Trim route');
  await stop('Trim the route', page.getByRole('slider'));
  await press('Back');
  await chip(page, 'Calm').click();
  await chip(page, 'Sunny').click();
  await attach(page, DATED_PHOTO, 'waves.mp4', 'concert.mp4');
  await stop('Editor, walk with media', button(page, 'Use date'));
  await tiles(page).first().click();
  await stop('Attachment', sheet('Photo 1 of 2'));
  await press('Close', 'Cancel');
  await stop('Discard changes', sheet('Discard changes?'));

  await context.setOffline(true);
  await press('Close', 'Save', 'Record a walk');
  await stop('Map, recording', button(page, 'Stop'));
  await openTab(page, 'Settings');
  await press(/^Sync/);
  await stop('Sync, offline', text(page, 'when you are connected again'));
  await press('Back', 'Sign out');
  await stop('Sign out, not backed up', button(page, 'Sign out anyway'));
}
