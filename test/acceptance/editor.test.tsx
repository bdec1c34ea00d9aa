import {screen} from '@testing-library/react-native';

import {createApiClient} from '../../src/api/client';
import {updateRecord} from '../../src/api/editor';
import {buildCareer} from '../factories/catalogue';
import {renderApp} from '../support/renderApp';
import {buildSignedInOptions} from '../support/session';
import {pressButton} from '../support/userActions';

it("check 12: a learner's write to careers is rejected with a permission error", async () => {
  const career = buildCareer();
  const {api, services} = await renderApp(
    buildSignedInOptions('learner', {catalogue: {careers: [career]}}),
  );
  await screen.unmountAsync();
  const client = createApiClient({
    baseUrl: api.baseUrl,
    getToken: () => services.tokenStore.token,
    onUnauthorized: jest.fn(),
  });

  await expect(updateRecord(client, 'career', career, {title: 'Astronaut'})).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('check 12: a learner has no console', async () => {
  await renderApp(buildSignedInOptions('learner'));

  await pressButton('Settings');

  await screen.findByRole('heading', {name: 'Settings'});
  expect(screen.queryByText('Editor console')).toBeNull();
});
