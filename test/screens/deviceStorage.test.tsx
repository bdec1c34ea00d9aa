import {screen, waitFor} from '@testing-library/react-native';

import {loadUserData} from '../../src/services/storage/userDataStorage';
import {createAppStore} from '../../src/store';
import {saveApplication} from '../../src/store/applications';
import {buildApplication} from '../factories/applications';
import {buildCourse, buildResource} from '../factories/catalogue';
import {InMemoryStorage} from '../fakes/InMemoryStorage';
import version1Entries from '../fixtures/deviceStorage-v1.json';
import {renderApp, restartApp} from '../support/renderApp';
import {openTab, pressButton, selectOption, setOnline} from '../support/userActions';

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

describe('device storage version 1', () => {
  function renderWithStoredData() {
    return renderApp({
      profile: null,
      isOnline: false,
      async prepare({api, services}) {
        await services.userStorage.setMany(version1Entries);
        await services.tokenStore.saveToken(
          api.accounts.createCredentials('parent@example.com').token,
        );
      },
    });
  }

  const storedSlices = Object.entries(version1Entries)
    .filter(([key]) => key.endsWith('/0'))
    .map(([key, json]) => [key.slice(0, -'/0'.length), JSON.parse(json).state]);

  it.each(storedSlices)('loads the whole %s slice', async (name, expectedState) => {
    const storage = new InMemoryStorage();
    await storage.setMany(version1Entries);

    const state = createAppStore(await loadUserData(storage)).getState();

    expect(state).toHaveProperty(name, expectedState);
  });

  it.each(["Parent · Naledi's plan", /Your APS is 31/, 'Write the NBT'])(
    'shows %s on Home',
    async text => {
      await renderWithStoredData();

      expect(await screen.findByText(text)).toBeVisible();
    },
  );

  it.each([
    ['Tracker', 'Sasol Bursary'],
    ['Advisor', 'What is an APS?'],
  ])('shows stored data on the %s tab', async (tabName, text) => {
    await renderWithStoredData();

    await openTab(tabName);

    expect(await screen.findByText(text)).toBeVisible();
  });

  it.each([
    ['Saved items: 1', 'Bachelor of Nursing'],
    ['APS calculator', 'Your APS is 27'],
    ['Discover You', 'Continue at question 13'],
    ['Reflection', 'Family and honest work'],
    ['Subject choice', 'isiZulu Home Language'],
    ['Settings', 'parent@example.com'],
  ])('shows stored data behind "%s"', async (buttonName, text) => {
    await renderWithStoredData();

    await pressButton(buttonName);

    expect(await screen.findByText(text)).toBeVisible();
  });
});
