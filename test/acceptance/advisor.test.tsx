import {screen} from '@testing-library/react-native';

import {buildCourse} from '../factories/catalogue';
import {renderApp} from '../support/renderApp';
import {enterText, openTab, selectOption} from '../support/userActions';

it('check 7: in airplane mode, Explore lists cached courses and the advisor cannot send', async () => {
  await renderApp({isOnline: false, catalogue: {courses: [buildCourse({name: 'BSc Geology'})]}});

  await openTab('Explore');
  await selectOption('Courses');

  expect(await screen.findByText('BSc Geology')).toBeVisible();
  expect(screen.getByText(/Last updated today, 10:00/)).toBeVisible();

  await openTab('Advisor');
  await enterText('Your question', 'What is NSFAS?');

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  expect(screen.getByText('Advisor needs a connection')).toBeVisible();
});
