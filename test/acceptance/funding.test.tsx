import {screen} from '@testing-library/react-native';

import {buildBursary} from '../factories/catalogue';
import {setCurrentTime} from '../support/clock';
import {renderApp} from '../support/renderApp';
import {openSearchResult, pressCard} from '../support/search';
import {openTab, pressButton, pressCheckbox, returnToApp} from '../support/userActions';

async function filterOpenNow(closesOn: string, now: string) {
  const bursary = buildBursary({title: 'Karoo Bursary', closesOn});
  await renderApp({catalogue: {bursaries: [bursary]}, now});
  await openTab('Funding');
  await screen.findByText('Karoo Bursary');
  await pressCheckbox('Open now');
}

it('check 9: a bursary that closed yesterday is absent from "open now" and shows "Closed"', async () => {
  await filterOpenNow('2027-01-07', '2027-01-08T10:00:00+02:00');
  expect(screen.queryByText('Karoo Bursary')).toBeNull();

  await pressCheckbox('Open now');
  await pressCard('Karoo Bursary');

  expect(await screen.findByRole('heading', {name: 'Karoo Bursary'})).toBeVisible();
  expect(screen.getByText('Closed')).toBeVisible();
});

it("shows last year's window as closed and expected again", async () => {
  await filterOpenNow('2026-09-30', '2027-01-08T10:00:00+02:00');
  expect(screen.queryByText('Karoo Bursary')).toBeNull();

  await pressCheckbox('Open now');
  await pressCard('Expected 30 Sep');

  expect(await screen.findByText('Expected again around 30 Sep 2027')).toBeVisible();
  expect(screen.getByText('Last closed on 30 Sep 2026')).toBeVisible();
  expect(screen.getByText('Closed')).toBeVisible();
});

it('proposes the expected date when a closed bursary is tracked', async () => {
  await renderApp({catalogue: {bursaries: [buildBursary({closesOn: '2026-09-30'})]}});
  await openSearchResult('Karoo Bursary');

  await pressButton('Add to tracker');

  expect(await screen.findByRole('button', {name: /30 Sep 2027/})).toBeVisible();
});

it('lists a bursary as open at 23:30 SAST on its closing day, but not at 00:30', async () => {
  await filterOpenNow('2027-09-30', '2027-09-30T23:30:00+02:00');
  expect(screen.getByText('Closes today')).toBeVisible();

  setCurrentTime('2027-10-01T00:30:00+02:00');
  await returnToApp();

  expect(screen.queryByText('Karoo Bursary')).toBeNull();
});
