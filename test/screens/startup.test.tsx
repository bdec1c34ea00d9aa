import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

function renderWithDamagedProfile() {
  return renderApp({prepare: ({services}) => services.userStorage.values.set('profile/0', '{')});
}

it('leaves damaged data as it is', async () => {
  const {services} = await renderWithDamagedProfile();

  expect(screen.getByText("We couldn't open your plan")).toBeVisible();
  expect(services.userStorage.values.get('profile/0')).toBe('{');
});

it('starts again after the user confirms erasing damaged data', async () => {
  await renderWithDamagedProfile();

  await pressButton('Erase and start again');
  await pressButton('Erase my plan');

  expect(await screen.findByText('Who are you?')).toBeVisible();
});

it('recovers from a crash when the user tries again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp({
    prepare: ({services}) =>
      jest.spyOn(services.networkMonitor, 'subscribe').mockImplementationOnce(() => {
        throw new Error('Native module failed');
      }),
  });

  await pressButton('Try again');

  expect(await screen.findByText('Good morning')).toBeVisible();
  consoleError.mockRestore();
});
