import {screen} from '@testing-library/react-native';

import {indexCatalogue} from '../../src/domain/catalogue';
import {searchCatalogue} from '../../src/domain/search';
import {SUGGESTION_GROUPS} from '../../src/screens/search/SearchSuggestions';
import {buildBursary, buildCareer, buildCourse, buildResource} from '../factories/catalogue';
import {loadStarterCatalogue} from '../factories/starterCatalogue';
import {renderApp} from '../support/renderApp';
import {listTexts, SEARCH_LABEL, searchFromHome} from '../support/search';
import {enterText, pressButton, selectOption} from '../support/userActions';

const catalogue = {
  careers: [buildCareer({title: 'Nursing Assistant'})],
  courses: [
    buildCourse({name: 'Advanced Nursing', qualType: 'postgraduate'}),
    buildCourse({name: 'Bachelor of Nursing'}),
    buildCourse({name: 'Certificate in Nursing'}),
    buildCourse({name: 'Diploma in Nursing'}),
  ],
  bursaries: [buildBursary({title: 'Nursing Bursary'})],
  resources: [buildResource({title: 'Pass types'})],
};

it('searches for a suggestion', async () => {
  await renderApp({catalogue});
  await pressButton(SEARCH_LABEL);

  await pressButton('Nurse');

  expect(await screen.findByText('Nursing Assistant')).toBeVisible();
});

it('suggests only queries that match their kind in the starter catalogue', () => {
  const starterCatalogue = indexCatalogue(loadStarterCatalogue());

  const unmatchedQueries = SUGGESTION_GROUPS.flatMap(({kind, schoolQueries, adultQueries}) =>
    [...schoolQueries, ...adultQueries].filter(
      query => searchCatalogue(starterCatalogue, query)[kind].length === 0,
    ),
  );

  expect(unmatchedQueries).toEqual([]);
});

it('groups the results by kind', async () => {
  await renderApp({catalogue});

  await searchFromHome('nursing');

  expect(await screen.findByText('6 results')).toBeVisible();
  expect(listTexts(/^(Careers|Courses|Bursaries|Guides)$/)).toEqual([
    'Careers',
    'Courses',
    'Bursaries',
  ]);
});

it.each([
  ['learner', 'Bachelor of Nursing'],
  ['graduate', 'Advanced Nursing'],
] as const)('shows a %s "%s" as the first course', async (role, expectedName) => {
  await renderApp({catalogue, profile: {role}});

  await searchFromHome('nursing');

  expect((await screen.findAllByText(/ Nursing$/))[0]).toHaveTextContent(expectedName);
});

it('lists every result of one kind', async () => {
  await renderApp({catalogue});
  await searchFromHome('nursing');

  await pressButton('See all 4');

  expect(listTexts(/ Nursing$/)).toHaveLength(4);
  expect(screen.queryByText('Nursing Bursary')).toBeNull();
});

it('shows other kinds when the selected kind has no match', async () => {
  await renderApp({catalogue});
  await searchFromHome('nursing');
  await selectOption('Courses (4)');

  await enterText(SEARCH_LABEL, 'pass');

  expect(await screen.findByText('Pass types')).toBeVisible();
});

it('leads back to the suggestions when nothing matches', async () => {
  await renderApp({catalogue});
  await searchFromHome('astronaut');
  expect(await screen.findByText('Nothing found for “astronaut”')).toBeVisible();

  await pressButton('See suggestions');

  expect(await screen.findByText('Try searching for')).toBeVisible();
});
