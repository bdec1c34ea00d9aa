import {screen} from '@testing-library/react-native';

import type {Application} from '../../src/api/types';
import {saveApplication} from '../../src/store/applications';
import {saveItem} from '../../src/store/savedItems';
import {buildApplication, buildChecklistItem} from '../factories/applications';
import {buildCareer, buildCourse} from '../factories/catalogue';
import {renderApp, type RenderOptions} from '../support/renderApp';
import {openTab, pressButton, selectOption} from '../support/userActions';

function renderHome(rows: Partial<Application>[], options?: RenderOptions) {
  return renderApp({...options, actions: rows.map(buildApplication).map(saveApplication)});
}

it('shows the next three deadlines that still apply', async () => {
  await renderHome([
    {title: 'Card overdue', deadline: '2027-01-07'},
    {title: 'Card submitted', deadline: '2027-01-09', status: 'submitted'},
    {title: 'Card 4', deadline: '2027-04-01'},
    {title: 'Card 3', deadline: '2027-03-01'},
    {title: 'Card 2', deadline: '2027-02-01', status: 'inProgress'},
    {title: 'Card 1', deadline: '2027-01-08'},
  ]);

  const titles = screen.getAllByText(/^Card/).map(element => element.props.children);
  expect(titles).toEqual(['Card 1', 'Card 2', 'Card 3']);
});

it("lists an accepted offer's reply date", async () => {
  const checklist = [buildChecklistItem({text: 'Reply to offer', dueOn: '2027-01-08'})];

  await renderHome([{status: 'accepted', checklist}]);

  expect(screen.getByRole('button', {name: /Reply to offer/})).toHaveTextContent(/Today/);
});

it('counts an overdue milestone', async () => {
  await renderHome([{status: 'accepted', checklist: [buildChecklistItem({dueOn: '2027-01-07'})]}]);

  expect(screen.getByText('1 deadline has passed.')).toBeVisible();
});

it('links overdue applications to the tracker', async () => {
  await renderHome([{deadline: '2027-01-07'}]);

  await pressButton('Review');

  expect(screen.getByText('Overdue')).toBeVisible();
});

it('does not ask for a first application when all are submitted', async () => {
  await renderHome([{status: 'submitted'}]);

  expect(screen.getByText('You have no applications left to send.')).toBeVisible();
});

it('shows a tracked course before the catalogue has downloaded', async () => {
  const checklist = [buildChecklistItem({done: true}), buildChecklistItem()];
  await renderHome([{kind: 'course', refId: buildCourse().id, checklist}], {
    isCatalogueCached: false,
    isOnline: false,
  });

  expect(screen.getByText('1 of 2 steps done')).toBeVisible();
});

it("opens a deadline's application", async () => {
  await renderHome([{title: 'LLB'}]);

  await pressButton(/LLB/);

  expect(screen.getByRole('heading', {name: 'LLB'})).toBeVisible();
});

it('counts the saved items', async () => {
  const careers = [buildCareer(), buildCareer()];
  await renderApp({
    actions: careers.map(({id, title}) => saveItem({kind: 'career', refId: id, title})),
  });

  expect(screen.getByRole('button', {name: 'Saved items: 2'})).toBeVisible();
});

it.each([
  ['learner', 'Subject choice'],
  ['parent', 'Subject choice'],
  ['teacher', 'Guides'],
  ['graduate', 'TVET colleges'],
  ['professional', 'MBA schools'],
] as const)('gives a %s the four common shortcuts and "%s"', async (role, roleShortcut) => {
  await renderApp({profile: {role}});

  for (const name of [
    'Discover You',
    'APS calculator',
    'Ask advisor',
    'Reflection',
    roleShortcut,
  ]) {
    expect(screen.getByRole('button', {name})).toBeVisible();
  }
});

it('applies the filter of a directory shortcut each time it is pressed', async () => {
  await renderApp({profile: {role: 'professional', grade: null}});
  await pressButton('MBA schools');
  await selectOption('Careers');
  await openTab('Home');

  await pressButton('MBA schools');

  expect(await screen.findByRole('button', {name: /: MBA school$/})).toBeVisible();
});
