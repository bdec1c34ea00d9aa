import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import {buildSignedInOptions} from '../support/session';
import {pressButton} from '../support/userActions';

it('shows the editor console to an editor', async () => {
  await renderApp(buildSignedInOptions('editor'));

  await pressButton('Settings');

  expect(screen.getByRole('button', {name: 'Editor console'})).toBeVisible();
});
