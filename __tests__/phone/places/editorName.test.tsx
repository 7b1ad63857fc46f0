import {act, fireEvent, screen} from 'expo-router/testing-library';

import {movePin} from '@/domain/places/naming';
import {pause} from '@/services/slices';
import {changeEntry, useDraftStore} from '@/store/draftStore';

import {servingSites} from '../../support/places';
import {press, renderApp, settle} from '../../support/renderApp';

const serve = servingSites([
  {kind: 'district', name: 'Ribeira', city: 'Porto', lat: 41.141, lng: -8.612},
  {kind: 'district', name: 'Mitte', city: 'Berlin', lat: 52.52, lng: 13.405},
]);

const nameField = () => screen.getByLabelText('Place name');

async function openEditor(answerAfterMs: number) {
  await renderApp({
    call: (name, data) => pause(answerAfterMs).then(() => serve(name, data)),
  });
  fireEvent(screen.getByLabelText('Map of entries'), 'longPress', {
    lat: 41.14061,
    lng: -8.611,
  });
  await settle(500);
}

test('the name arrives in the open editor, and Cancel has nothing to ask', async () => {
  await openEditor(2000);
  expect(nameField()).toHaveProp('placeholder', 'Finding the name…');
  await settle(2000);
  expect(nameField()).toHaveDisplayValue('Ribeira, Porto');

  await press('Cancel');
  expect(screen).toHavePathname('/');
});

test('a name never lands under the cursor', async () => {
  await openEditor(2000);
  fireEvent(nameField(), 'focus');
  await settle(2000);
  expect(nameField()).toHaveDisplayValue('');

  fireEvent(nameField(), 'blur');
  expect(nameField()).toHaveDisplayValue('Ribeira, Porto');
});

test('after 4 s the editor settles for the coordinates', async () => {
  await openEditor(4200);
  await settle(5000);
  expect(nameField()).toHaveDisplayValue('');
  expect(nameField()).toHaveProp('placeholder', '41.1406, -8.6110');
});

test('a moved pin is looked up again', async () => {
  await openEditor(100);
  const [{entry}] = Object.values(useDraftStore.getState().drafts);
  act(() => changeEntry(entry.id, movePin(entry, {lat: 52.52, lng: 13.405})));
  expect(nameField()).toHaveDisplayValue('');

  await settle(200);
  expect(nameField()).toHaveDisplayValue('Mitte, Berlin');
});
