import {screen} from '@testing-library/react-native';

import {saveApplication} from '../../src/store/applications';
import {buildApplication} from '../factories/applications';
import {buildCourse} from '../factories/catalogue';
import {listFireTimes} from '../support/reminders';
import {renderApp} from '../support/renderApp';
import {
  enterText,
  openTab,
  pickDate,
  pressButton,
  pullToRefresh,
  selectOption,
} from '../support/userActions';

async function addApplicationDueInTenDays() {
  await openTab('Tracker');
  await pressButton('Add your first application');
  await enterText('Title', 'BCom at UJ');
  await pickDate('Deadline', '2027-01-18');
  await pressButton('Save');
}

it('check 1: a guest reaches the empty tracker prompt without a network account', async () => {
  const {api, services} = await renderApp({profile: null, isCatalogueCached: false});

  await selectOption('Learner');
  await selectOption('11');
  await pressButton('Continue without an account');

  expect(screen.getByRole('button', {name: 'Add your first application'})).toBeVisible();
  expect(api.requests.filter(request => request.path !== '/catalogue')).toEqual([]);
  expect(services.tokenStore.token).toBeNull();
});

it('check 5: a new application is planned and has two notifications', async () => {
  const {services} = await renderApp();

  await addApplicationDueInTenDays();

  expect(await screen.findByRole('heading', {name: 'Planned'})).toBeVisible();
  expect(screen.getByRole('button', {name: /BCom at UJ/})).toHaveTextContent(/10 days/);
  expect(listFireTimes(services.notifier)).toEqual(['2027-01-11 09:00', '2027-01-17 09:00']);
});

it('check 6: deleting the application cancels both notifications', async () => {
  const {notifier} = (await renderApp()).services;
  await addApplicationDueInTenDays();

  await pressButton(/BCom at UJ/);
  await pressButton('Delete application');
  await pressButton('Delete');

  expect(await screen.findByText('No applications yet')).toBeVisible();
  expect(notifier.calls.filter(call => call.method === 'cancel')).toHaveLength(2);
  expect(notifier.scheduled.size).toBe(0);
});

it("check 11: a refresh offers a tracked course's new closing date", async () => {
  const course = buildCourse({closesOn: '2027-09-30'});
  const application = buildApplication({
    kind: 'course',
    refId: course.id,
    deadline: '2027-09-30',
    catalogueClosesOn: '2027-09-30',
  });
  const {api} = await renderApp({
    catalogue: {courses: [course]},
    actions: [saveApplication(application)],
  });
  await openTab('Tracker');
  expect(screen.queryByText('Date changed')).toBeNull();

  api.catalogue.applyChanges({courses: [{...course, closesOn: '2027-09-15'}]});
  await pullToRefresh();

  expect(await screen.findByText('Date changed')).toBeVisible();
  expect(screen.getByText('Now closes 15 Sep 2027')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Use new date'})).toBeVisible();
});
