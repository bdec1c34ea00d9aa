import {screen} from '@testing-library/react-native';

import {renderApp, restartApp} from '../support/renderApp';
import {pressButton, selectOption} from '../support/userActions';

it('check 8: an assessment answered to item 12 resumes at item 13 after a restart', async () => {
  const context = await renderApp();
  await pressButton('Discover You');
  await pressButton('Start');
  for (let itemNumber = 1; itemNumber <= 12; itemNumber++) {
    await screen.findByText(`Question ${itemNumber} of 30`);
    await selectOption("I'd like it");
  }

  await restartApp(context);
  await pressButton('Discover You');
  await pressButton('Continue at question 13');

  expect(screen.getByText('Question 13 of 30')).toBeVisible();
});
