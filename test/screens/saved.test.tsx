import {screen} from '@testing-library/react-native';

import {saveItem} from '../../src/store/savedItems';
import {buildBursary, buildCareer} from '../factories/catalogue';
import {renderApp} from '../support/renderApp';
import {openSearchResult} from '../support/search';
import {pressButton, selectOption} from '../support/userActions';

const CAREER = buildCareer({title: 'Geologist'});
const BURSARY = buildBursary({title: 'Karoo Bursary'});

async function openSaved({bursaries} = {bursaries: [BURSARY]}) {
  await renderApp({
    catalogue: {careers: [CAREER], bursaries},
    actions: [
      saveItem({kind: 'career', refId: CAREER.id, title: CAREER.title}),
      saveItem({kind: 'bursary', refId: BURSARY.id, title: BURSARY.title}),
    ],
  });
  await pressButton('Saved items: 2');
  await screen.findByText('Geologist');
}

it('explains how to save when nothing is saved', async () => {
  await renderApp();

  await pressButton('Saved items: 0');

  expect(await screen.findByText('Nothing saved yet')).toBeVisible();
});

it.each([CAREER.title, BURSARY.title])(
  'lists %s after it is saved from its detail',
  async title => {
    await renderApp({catalogue: {careers: [CAREER], bursaries: [BURSARY]}});
    await openSearchResult(title);
    await pressButton(`Save ${title}`);
    await pressButton('Back');
    await pressButton('Back');

    await pressButton('Saved items: 1');

    expect(await screen.findByText(title)).toBeVisible();
  },
);

it('filters by kind', async () => {
  await openSaved();

  await selectOption('Bursaries (1)');

  expect(screen.getByText('Karoo Bursary')).toBeVisible();
  expect(screen.queryByText('Geologist')).toBeNull();
});

it('shows every kind after the last item of the selected kind is removed', async () => {
  await openSaved();
  await selectOption('Bursaries (1)');

  await pressButton('Remove Karoo Bursary from saved');

  expect(await screen.findByText('Geologist')).toBeVisible();
});

it('restores a removed item on undo', async () => {
  await openSaved();
  await pressButton('Remove Geologist from saved');
  expect(screen.queryByText('Geologist')).toBeNull();

  await pressButton('Undo');

  expect(await screen.findByText('Geologist')).toBeVisible();
});

it('keeps the title of a record that is no longer listed', async () => {
  await openSaved({bursaries: []});

  expect(screen.getByText('Karoo Bursary')).toBeVisible();
  expect(screen.getByText('No longer listed')).toBeVisible();
});

it('removes a record that is no longer listed', async () => {
  await openSaved({bursaries: []});

  await pressButton('Remove Karoo Bursary from saved');

  expect(screen.queryByText('No longer listed')).toBeNull();
});
