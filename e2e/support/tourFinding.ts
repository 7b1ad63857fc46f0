import {anEntry} from '@/__tests__/support/entries';
import {anAttachment} from '@/__tests__/support/fakeMedia';

import {button, cards, field, openTab, text} from './actions';
import {guide, type Inspect} from './tour';

/** Search's other views, and choosing several. */
export async function tourFinding(openDevice, inspect: Inspect) {
  const entries = Array.from({length: 12}, (_, index) =>
    anEntry({
      at: `${2025 - index}-04-12T12:00Z`,
      body: 'Ramen, as told at https://example.com. #food',
      countryCode: 'JP',
      lookedUp: true,
      starred: true,
      ...(index === 1 && {kind: 'walk', route: '_p~iF~ps|U_ulLnnqC'}),
    }),
  );
  const {page} = await openDevice({
    entries,
    attachments: entries.map(({id}) => anAttachment({entryId: id})),
  });
  const {press, stop, sheet, choose} = guide(page, inspect);

  await openTab(page, 'Search');
  await choose('Photos');
  await stop('Search, photos', page.getByTestId('grid-photo'));
  await choose('List');
  await press(/Go to another year/);
  await stop('Search, years', sheet('Go to a year'));
  await press('Close', 'More');
  await stop('Search, more filters', sheet('More filters'));
  await press('Done');
  await field(page, 'Search your diary').fill('raman japan');
  await stop('Search, suggestions', text(page, 'Try instead'));
  await press(/^ramen japan/, 'Select', 'All 12');
  await stop('Choosing several', text(page, '12 chosen'));
  await press('More');
  await stop('Choosing several, more', sheet('12 entries'));
  await press('Add a tag', 'Add');
  await stop('Add a tag, refused', sheet('Add a tag').getByRole('alert'));
  await press('Close', 'Place');
  await stop('Set the place', button(page, 'Put 12 entries here'));
  await press('Put 12 entries here');
  await stop('Not changed', sheet('1 entry not changed'));
  await press('Done', 'Clear filters');
  await cards(page).first().click();
  await stop('Entry with links', page.getByRole('link', {name: '#food'}));
}
