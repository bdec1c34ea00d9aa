import {screen, waitFor} from '@testing-library/react-native';

import {saveApplication} from '../../src/store/applications';
import {buildApplication} from '../factories/applications';
import {renderApp, restartApp} from '../support/renderApp';
import {pressButton, selectOption} from '../support/userActions';

async function selectLanguage(name: RegExp) {
  await pressButton('Settings');
  await pressButton(/^Language/);
  await selectOption(name);
}

it('shows the interface in the selected language, before and after a restart', async () => {
  const context = await renderApp();

  await selectLanguage(/isiZulu/);
  expect(await screen.findByRole('heading', {name: 'Ulimi'})).toBeVisible();

  await restartApp(context);
  expect(await screen.findByRole('tab', {name: /Ikhaya/})).toBeVisible();
});

it('schedules a reminder in the selected language', async () => {
  const application = buildApplication({deadline: '2027-08-31', remind7d: false});
  const {services} = await renderApp({
    actions: [saveApplication(application)],
    prepare: context => context.services.notifier.requestPermission(),
  });

  await selectLanguage(/isiXhosa/);

  await waitFor(() =>
    expect([...services.notifier.scheduled.values()].map(({body}) => body)).toEqual([
      'Umhla wokugqibela ungomso, 31 Aga 2027.',
    ]),
  );
});
