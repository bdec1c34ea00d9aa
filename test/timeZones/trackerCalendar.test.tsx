import {screen} from '@testing-library/react-native';

import {saveApplication} from '../../src/store/applications';
import {buildApplication, buildChecklistItem} from '../factories/applications';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton, pressCheckbox, selectOption} from '../support/userActions';

beforeEach(async () => {
  const checklist = [buildChecklistItem({text: 'Write the NBT', dueOn: '2027-01-23'})];
  await renderApp({
    now: '2027-01-01T00:10:00',
    actions: [
      buildApplication({title: 'LLB', deadline: '2027-01-31', checklist}),
      buildApplication({title: 'NSFAS', deadline: '2027-04-01'}),
    ].map(saveApplication),
  });
  await openTab('Tracker');
  await selectOption('Calendar');
});

it("lists the local month's deadlines and milestones", () => {
  expect(screen.getByRole('heading', {name: 'January 2027'})).toBeVisible();
  expect(screen.getByRole('button', {name: /Write the NBT/})).toHaveTextContent(/22 days/);
  expect(screen.getByText('30 days')).toBeVisible();
  expect(screen.queryByText('NSFAS')).toBeNull();
});

it('shows every day of the month once', () => {
  const labels = screen.getAllByRole('checkbox').map(day => day.props.accessibilityLabel);

  expect(labels).toHaveLength(31);
  expect([labels[0], labels[30]]).toEqual(['1 Jan 2027', '31 Jan 2027, 1 item']);
});

it('narrows the list to the selected day', async () => {
  await pressCheckbox('31 Jan 2027, 1 item');

  expect(screen.getByText('LLB')).toBeVisible();
  expect(screen.queryByText('Write the NBT')).toBeNull();
});

it('links an empty month to the next date that is due', async () => {
  await pressButton('Next month');
  await pressButton('Go to 1 Apr 2027');

  expect(screen.getByRole('heading', {name: 'April 2027'})).toBeVisible();
  expect(screen.getByRole('button', {name: /NSFAS/})).toHaveTextContent(/90 days/);
});
