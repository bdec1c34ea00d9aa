import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import type {Bursary} from '../../src/api/types';
import {GUIDE_IDS} from '../../src/domain/guideIds';
import {buildBursary, buildResource} from '../factories/catalogue';
import {renderApp, type RenderOptions} from '../support/renderApp';
import {listTexts, pressCard} from '../support/search';
import {
  enterText,
  openTab,
  pressButton,
  pressCheckbox,
  pullToRefresh,
  selectOption,
} from '../support/userActions';

const SEARCH_LABEL = 'Search bursaries and funders';
const NSFAS_GUIDE = buildResource({id: GUIDE_IDS.nsfas, title: 'How to apply for NSFAS'});
const GENERAL_GUIDE = buildResource({
  id: GUIDE_IDS.applyingForBursaries,
  title: 'Apply for bursaries',
});

async function openFunding(bursaries: Bursary[], options?: RenderOptions) {
  const context = await renderApp({
    catalogue: {bursaries, resources: [NSFAS_GUIDE, GENERAL_GUIDE]},
    ...options,
  });
  await openTab('Funding');
  await screen.findByText(/^\d+ bursar/);
  return context;
}

describe('Funding', () => {
  const BURSARIES = [
    buildBursary({title: 'Law Bursary', fields: ['law'], closesOn: '2027-06-30'}),
    buildBursary({
      title: 'Mining Bursary',
      funder: 'Kumba',
      fields: ['trades'],
      closesOn: '2027-01-20',
    }),
    buildBursary({
      title: 'Artisan Bursary',
      fields: ['trades'],
      studyLevels: ['tvet'],
      closesOn: '2026-01-25',
    }),
  ];

  it('lists current bursaries by closing date, then those that may be open again', async () => {
    await openFunding(BURSARIES);

    expect(listTexts(/ Bursary$|^May be open/)).toEqual([
      'Mining Bursary',
      'Law Bursary',
      'May be open again: check now',
      'Artisan Bursary',
    ]);
  });

  it('searches by funder', async () => {
    await openFunding(BURSARIES);

    await enterText(SEARCH_LABEL, 'kumba');

    expect(listTexts(/ Bursary$/)).toEqual(['Mining Bursary']);
  });

  it.each([
    ['Field', 'Law', 'Law Bursary'],
    ['Study level', 'TVET college', 'Artisan Bursary'],
  ])('filters by %s', async (filter, option, expectedTitle) => {
    await openFunding(BURSARIES);

    await pressButton(filter);
    await selectOption(option);

    expect(listTexts(/ Bursary$/)).toEqual([expectedTitle]);
  });

  it('does not count an expected date as closing in 30 days', async () => {
    await openFunding(BURSARIES);

    await pressCheckbox('Closing in 30 days');

    expect(listTexts(/ Bursary$/)).toEqual(['Mining Bursary']);
  });

  it('clears the search and the filters when nothing matches', async () => {
    await openFunding(BURSARIES);
    await pressCheckbox('Open now');
    await enterText(SEARCH_LABEL, 'artisan');

    await pressButton('Clear filters');

    expect(screen.getByText('3 bursaries')).toBeVisible();
  });

  it('shows the featured bursary once, above the unfiltered list', async () => {
    await openFunding([BURSARIES[0]!, buildBursary({title: 'NSFAS Bursary', isFeatured: true})]);

    expect(listTexts(/ Bursary$/)).toEqual(['NSFAS Bursary', 'Law Bursary']);
  });

  it('applies filters to the featured bursary', async () => {
    await openFunding([buildBursary({title: 'NSFAS Bursary', isFeatured: true})]);

    await pressCheckbox('Open now');

    expect(screen.queryByText('NSFAS Bursary')).toBeNull();
  });

  it('lists cached bursaries offline, with when they were last updated', async () => {
    await openFunding(BURSARIES, {isOnline: false});

    expect(screen.getByText('Law Bursary')).toBeVisible();
    expect(screen.getByText(/^You're offline\. Last updated/)).toBeVisible();
  });

  it('shows a new bursary after a pull to refresh', async () => {
    const {api} = await openFunding(BURSARIES);
    api.catalogue.applyChanges({bursaries: [buildBursary({title: 'New Bursary'})]});

    await pullToRefresh();

    expect(await screen.findByText('New Bursary')).toBeVisible();
  });
});

describe('Bursary detail', () => {
  const FULL_FACTS: Partial<Bursary> = {
    valueText: 'Tuition and books',
    eligibility: 'You live in the Karoo\r\n\r\nYou are under 25\n',
    documents: ['Copy of your ID'],
    minAveragePercent: 65,
    householdIncomeMaxZar: 350_000,
    closesOn: '2027-03-31',
    url: 'https://example.org/apply',
  };

  async function openBursary(overrides: Partial<Bursary>) {
    const bursary = buildBursary(overrides);
    const context = await openFunding([bursary]);
    await pressCard(bursary.title);
    await screen.findByRole('heading', {name: bursary.title});
    return context;
  }

  it('shows the known facts', async () => {
    await openBursary(FULL_FACTS);

    for (const text of [
      'Karoo Trust',
      'Tuition and books',
      'Any field',
      'Undergraduate',
      'You have an average of at least 65%',
      'Your household earns no more than R350 000 a year',
      'You are under 25',
      'Copy of your ID',
      'Closes 31 Mar 2027',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('omits unknown facts', async () => {
    await openBursary({});

    expect(listTexts(/You get|Who can apply|Documents|Official website/)).toEqual([]);
  });

  it.each([
    [false, 'Official website'],
    [true, 'Bursary listing'],
  ])('opens a link with isListingUrl %s from "%s"', async (isListingUrl, label) => {
    const openUrl = jest.mocked(Linking.openURL).mockClear().mockResolvedValue(undefined);
    await openBursary({url: 'https://example.org/apply', isListingUrl});

    await pressCard(label);

    expect(openUrl).toHaveBeenCalledWith('https://example.org/apply');
  });

  it.each<[Partial<Bursary>, string[]]>([
    [{title: 'NSFAS Bursary', isFeatured: true}, [NSFAS_GUIDE.title]],
    [{eligibility: null}, [GENERAL_GUIDE.title]],
    [{documents: []}, [GENERAL_GUIDE.title]],
    [{isFeatured: true}, []],
  ])('links a bursary with %j to the guides %j', async (overrides, expectedTitles) => {
    await openBursary({...FULL_FACTS, ...overrides});

    expect(listTexts(/apply for/i)).toEqual(expectedTitles);
  });

  it.each([
    [true, ['Confirm with the funder']],
    [false, []],
  ])('with needsConfirmation %s shows the warnings %j', async (needsConfirmation, expected) => {
    await openBursary({needsConfirmation});

    expect(listTexts(/^Confirm with/)).toEqual(expected);
  });

  it('shares the facts with their link and source', async () => {
    const {services} = await openBursary(FULL_FACTS);

    await pressButton('Share');

    expect(services.shareSheet.messages[0]!.split('\n\n')).toEqual([
      '*Karoo Bursary*\nKaroo Trust',
      'Closes 31 Mar 2027',
      'You get: Tuition and books\nFields of study: Any field\nStudy level: Undergraduate',
      '*Who can apply*\n• You have an average of at least 65%\n' +
        '• Your household earns no more than R350\u00a0000 a year\n' +
        '• You live in the Karoo\n• You are under 25',
      '*Documents you need*\n• Copy of your ID',
      'Official website: https://example.org/apply',
      'Source: 2027 prospectus, page 1',
      'Shared from Tsela',
    ]);
  });

  it.each<[Partial<Bursary>, string]>([
    [
      {closesOn: '2026-09-30'},
      'Closed on 30 Sep 2026\nNext closing date expected around 30 Sep 2027',
    ],
    [{opensOn: '2027-04-01', closesOn: '2027-05-31'}, 'Opens 1 Apr 2027\nCloses 31 May 2027'],
    [{url: 'https://example.org', isListingUrl: true}, "Listing (not the funder's own website)"],
    [{needsConfirmation: true}, 'Confirm with the funder'],
  ])('shares the caveat of %j', async (overrides, expectedText) => {
    const {services} = await openBursary(overrides);

    await pressButton('Share');

    expect(services.shareSheet.messages[0]).toContain(expectedText);
  });
});
