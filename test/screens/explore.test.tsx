import {screen} from '@testing-library/react-native';

import {
  buildCareer,
  buildCourse,
  buildInstitution,
  buildResource,
  DEFAULT_INSTITUTION,
} from '../factories/catalogue';
import {APS_30_MARKS} from '../factories/marks';
import {renderExplore} from '../support/exploreActions';
import {
  enterText,
  openTab,
  pressButton,
  pressCheckbox,
  pullToRefresh,
  selectOption,
  setOnline,
} from '../support/userActions';

const mockRecordRender = jest.fn();

// Wraps each real card in a Profiler whose id is the card's title.
jest.mock('../../src/components/SummaryCard', () => {
  const {Profiler} = jest.requireActual('react');
  const {SummaryCard} = jest.requireActual('../../src/components/SummaryCard');
  return {
    SummaryCard: (props: {title: string}) => (
      <Profiler id={props.title} onRender={mockRecordRender}>
        <SummaryCard {...props} />
      </Profiler>
    ),
  };
});

const COLLEGE = buildInstitution({name: 'Reef College', type: 'tvet', province: 'Gauteng'});
const GEOLOGY = buildCourse({name: 'Geology', minAps: 30});
const catalogue = {
  institutions: [DEFAULT_INSTITUTION, COLLEGE],
  courses: [
    GEOLOGY,
    buildCourse({name: 'Diploma in Law', qualType: 'diploma', field: 'law', minAps: 31}),
    buildCourse({name: 'Marketing', qualType: 'nc_v', minAps: null, institutionId: COLLEGE.id}),
    buildCourse({name: 'Geology Honours', qualType: 'postgraduate', minAps: null}),
  ],
};

function listCardTitles() {
  return screen
    .queryAllByLabelText(/^Save /)
    .map(button => button.props.accessibilityLabel.replace('Save ', ''));
}

describe('search and filters', () => {
  it('matches "MA" to word prefixes, not to the end of "Diploma"', async () => {
    await renderExplore({catalogue});

    await enterText('Search courses', 'MA');

    expect(listCardTitles()).toEqual(['Marketing']);
  });

  it('finds the courses that lead to a career by its title', async () => {
    const careers = [buildCareer({title: 'Prospector', courseIds: [GEOLOGY.id]})];
    await renderExplore({catalogue: {...catalogue, careers}});

    await enterText('Search courses', 'prospector');

    expect(listCardTitles()).toEqual(['Geology']);
  });

  it.each([
    ['Field', 'Law', 'Diploma in Law'],
    ['Qualification', 'Postgraduate', 'Geology Honours'],
    ['Province', 'Gauteng', 'Marketing'],
    ['Institution type', 'TVET college', 'Marketing'],
  ])('filters courses by %s', async (filter, option, expectedTitle) => {
    await renderExplore({catalogue});

    await pressButton(filter);
    await selectOption(option);

    expect(listCardTitles()).toEqual([expectedTitle]);
  });

  it('keeps only qualified courses with "I qualify"', async () => {
    await renderExplore({catalogue, marks: APS_30_MARKS});

    await pressCheckbox('I qualify');

    expect(listCardTitles()).toEqual(['Geology']);
  });

  it('opens the calculator from "I qualify" when no APS is saved', async () => {
    await renderExplore({catalogue});

    await pressCheckbox('I qualify');

    expect(await screen.findByRole('heading', {name: 'APS calculator'})).toBeOnTheScreen();
  });

  it('clears the query and the filters when nothing matches', async () => {
    await renderExplore({catalogue, marks: APS_30_MARKS});
    await pressCheckbox('I qualify');
    await enterText('Search courses', 'law');

    await pressButton('Clear filters');

    expect(listCardTitles()).toHaveLength(3);
  });

  it('replaces the query with the filter of a Home shortcut, and offers countries', async () => {
    const institutions = [
      DEFAULT_INSTITUTION,
      buildInstitution({name: 'Lake College', type: 'abroad', province: null, country: 'Kenya'}),
      buildInstitution({name: 'Fjord College', type: 'abroad', province: null, country: 'Norway'}),
    ];
    await renderExplore({catalogue: {institutions}, profile: {role: 'professional', grade: null}});
    await enterText('Search courses', 'karoo');
    await openTab('Home');

    await pressButton('Study abroad');
    await pressButton('Country');
    await selectOption('Kenya');

    expect(listCardTitles()).toEqual(['Lake College']);
  });
});

describe('audience', () => {
  it("adds postgraduate courses to a learner's list only on request", async () => {
    await renderExplore({catalogue});
    expect(listCardTitles()).not.toContain('Geology Honours');

    await pressButton('Also show 1 postgraduate course');

    expect(listCardTitles()).toContain('Geology Honours');
  });

  it('shows a learner postgraduate courses when nothing else matches', async () => {
    await renderExplore({catalogue});

    await enterText('Search courses', 'honours');

    expect(listCardTitles()).toEqual(['Geology Honours']);
  });

  it('lists postgraduate courses first for a graduate', async () => {
    await renderExplore({catalogue, profile: {role: 'graduate', grade: null}});

    expect(listCardTitles()[0]).toBe('Geology Honours');
  });

  it("lists the guides for the user's role first", async () => {
    const resources = [
      buildResource({title: 'Guide to MBAs', audience: ['professional']}),
      buildResource({title: 'Guide to subjects', audience: ['learner']}),
    ];
    await renderExplore({catalogue: {resources}});

    await selectOption('Guides');

    expect(screen.getAllByText(/^Guide to/)[0]).toHaveTextContent('Guide to subjects');
  });
});

describe('catalogue states', () => {
  it('downloads the catalogue when a first launch gains a connection', async () => {
    const context = await renderExplore({catalogue, isCatalogueCached: false, isOnline: false});
    expect(await screen.findByText('Connect once to get started')).toBeOnTheScreen();

    await setOnline(context, true);

    expect(await screen.findByText('Geology')).toBeOnTheScreen();
  });

  it('retries a failed first download', async () => {
    const {api} = await renderExplore({
      catalogue,
      isCatalogueCached: false,
      prepare: context => (context.api.routes['GET /catalogue'] = () => ({status: 503})),
    });
    await screen.findByText("The guide didn't download");
    Object.assign(api.routes, api.catalogue.routes);

    await pressButton('Try again');

    expect(await screen.findByText('Geology')).toBeOnTheScreen();
  });

  it('shows the cache while the server does not answer', async () => {
    await renderExplore({
      catalogue,
      prepare: ({api}) => (api.routes['GET /catalogue'] = () => new Promise(() => {})),
    });

    expect(await screen.findByText('Geology')).toBeOnTheScreen();
  });

  it('shows the cache with a notice when the server is unreachable', async () => {
    await renderExplore({
      catalogue,
      prepare: ({api}) =>
        (api.routes['GET /catalogue'] = () => Promise.reject(new Error('Connection dropped'))),
    });

    expect(await screen.findByText(/^We couldn't check for changes/)).toBeOnTheScreen();
    expect(screen.getByText('Geology')).toBeOnTheScreen();
  });

  it('brings in a change on pull to refresh', async () => {
    const {api} = await renderExplore({catalogue, isCatalogueCached: false});
    await screen.findByText('Geology');
    api.catalogue.applyChanges({courses: [{...GEOLOGY, name: 'Earth Science'}]});

    await pullToRefresh();

    expect(await screen.findByText('Earth Science')).toBeOnTheScreen();
  });
});

it('re-renders no other row when an item is saved', async () => {
  await renderExplore({catalogue, marks: APS_30_MARKS, isOnline: false});
  await screen.findByText('Marketing');
  mockRecordRender.mockClear();

  await pressButton('Save Geology');

  expect(new Set(mockRecordRender.mock.calls.map(([id]) => id))).toEqual(new Set(['Geology']));
});
