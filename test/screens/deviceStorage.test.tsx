import {screen, waitFor} from '@testing-library/react-native';

import {saveApplication} from '../../src/store/applications';
import {buildApplication} from '../factories/applications';
import {buildCourse, buildResource} from '../factories/catalogue';
import {renderApp, restartApp} from '../support/renderApp';
import {openTab, selectOption, setOnline} from '../support/userActions';

it('loads a 3 MB catalogue and the tracker after a restart, although no value may exceed 2 MB', async () => {
  const context = await renderApp({
    catalogue: {
      courses: [buildCourse({name: 'Diploma in Nursing'})],
      resources: [buildResource({body: 'x'.repeat(3_000_000)})],
    },
    isCatalogueCached: false,
    actions: [saveApplication(buildApplication({title: 'Karoo Bursary'}))],
  });
  await waitFor(() => expect(context.services.catalogueStorage.values.has('snapshot')).toBe(true));
  await setOnline(context, false);

  await restartApp(context);

  expect(await screen.findByText('Karoo Bursary')).toBeVisible();
  await openTab('Explore');
  await selectOption('Courses');
  expect(await screen.findByText('Diploma in Nursing')).toBeVisible();
});
