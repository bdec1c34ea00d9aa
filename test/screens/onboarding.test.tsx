import {screen} from '@testing-library/react-native';

import {renderApp, restartApp} from '../support/renderApp';
import {enterText, pressButton, selectOption} from '../support/userActions';

const CONTINUE = 'Continue without an account';

it('asks for a role before continuing', async () => {
  await renderApp({profile: null});

  await pressButton(CONTINUE);

  expect(screen.getByRole('alert')).toHaveTextContent('First choose who you are.');
});

it('asks a learner for a grade before continuing', async () => {
  await renderApp({profile: null});

  await selectOption('Learner');
  await pressButton(CONTINUE);

  expect(screen.getByRole('alert')).toHaveTextContent('First choose your grade.');
});

it("shows a parent the child's name on Home", async () => {
  await renderApp({profile: null});

  await selectOption('Parent');
  await enterText("Your child's name", ' Naledi ');
  await pressButton(CONTINUE);

  expect(screen.getByText("Parent · Naledi's plan")).toBeVisible();
});

it('drops the grade when the role changes from learner', async () => {
  await renderApp({profile: null});

  await selectOption('Learner');
  await selectOption('10');
  await selectOption('Teacher');
  await pressButton(CONTINUE);

  expect(screen.getByText('Teacher')).toBeVisible();
});

it('opens on Home after a restart', async () => {
  const context = await renderApp({profile: null});
  await selectOption('Graduate');
  await pressButton(CONTINUE);

  await restartApp(context);

  expect(screen.getByRole('heading', {name: 'Good morning'})).toBeVisible();
});
