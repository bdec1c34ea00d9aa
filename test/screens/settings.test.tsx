import {screen} from '@testing-library/react-native';

import {buildErrorResponse} from '../../dev/api-stub/types';
import {version} from '../../package.json';
import {saveApplication} from '../../src/store/applications';
import {recordPermissionRequest} from '../../src/store/reminders';
import {buildApplication} from '../factories/applications';
import {renderApp, type RenderOptions} from '../support/renderApp';
import {buildSignedInOptions, LEARNER_EMAIL} from '../support/session';
import {enterText, pressButton, returnToApp, selectOption} from '../support/userActions';

const application = buildApplication({title: 'Funza Lushaka'});

async function openSettings(options?: RenderOptions) {
  const context = await renderApp(options);
  await pressButton('Settings');
  return context;
}

it('tells a guest that the plan has no backup', async () => {
  await openSettings();

  expect(screen.getByText('Your plan has no backup')).toBeVisible();
});

it.each([
  ['editor', 1],
  ['learner', 0],
] as const)('shows a signed-in %s %i editor console rows', async (accountType, expected) => {
  await openSettings(buildSignedInOptions(accountType));

  expect(screen.queryAllByRole('button', {name: 'Editor console'})).toHaveLength(expected);
});

describe('the sync state', () => {
  it('counts the changes that wait for a connection', async () => {
    await openSettings(buildSignedInOptions('learner', {isOnline: false}));

    expect(screen.getByText("You're offline")).toBeVisible();
    expect(screen.getByText('1 change is only on this phone')).toBeVisible();
  });

  it('reports a failure', async () => {
    const {api} = await openSettings(buildSignedInOptions());
    await screen.findByText('Your plan is backed up');
    api.routes['PUT /sync'] = () => buildErrorResponse(503, 'service_unavailable');

    await pressButton('Back up now');

    expect(await screen.findByText(/^Backup failed/)).toBeVisible();
  });

  it('names a rejected row and the cause', async () => {
    await openSettings(
      buildSignedInOptions('learner', {
        actions: [saveApplication(application)],
        prepare: ({api}) =>
          api.accounts
            .getSyncTable(LEARNER_EMAIL)
            .rejectionReasonsById.set(application.id, 'quota_exceeded'),
      }),
    );

    expect(await screen.findByText(/^Your backup is full/)).toBeVisible();
    expect(screen.getByText('• Funza Lushaka')).toBeVisible();
  });
});

describe('the profile', () => {
  it("saves a new role and a child's name", async () => {
    await openSettings();
    await pressButton(/^Profile/);

    await selectOption('Parent');
    await enterText("Your child's name", 'Naledi');
    await pressButton('Save');

    expect(await screen.findByText('Parent · Naledi')).toBeVisible();
  });

  it('requires a grade for a learner', async () => {
    await openSettings({profile: {role: 'teacher', grade: null}});
    await pressButton(/^Profile/);

    await selectOption('Learner');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('First choose your grade.');
  });

  it('asks before discarding a change', async () => {
    await openSettings();
    await pressButton(/^Profile/);

    await selectOption('10');
    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

it('changes the language', async () => {
  await openSettings();
  await pressButton(/^Language/);

  await selectOption(/isiXhosa/);

  expect(screen.getByRole('radio', {name: /isiXhosa/})).toBeChecked();
});

describe('notifications', () => {
  it('requests an undetermined permission', async () => {
    await openSettings();

    await pressButton(/Off:/);

    expect(await screen.findByText(/^On:/)).toBeVisible();
  });

  describe('after a denial', () => {
    const options: RenderOptions = {
      actions: [recordPermissionRequest()],
      prepare: ({services}) => (services.notifier.permission = 'denied'),
    };

    it("opens the phone's settings", async () => {
      const {services} = await openSettings(options);

      await pressButton(/Off:/);

      expect(services.notifier.settingsOpenCount).toBe(1);
    });

    it('reads the permission again on foreground', async () => {
      const {services} = await openSettings(options);
      await screen.findByText(/^Off:/);

      services.notifier.permission = 'granted';
      await returnToApp();

      expect(await screen.findByText(/^On:/)).toBeVisible();
    });
  });
});

it('exports the tracker to the share sheet', async () => {
  const {services} = await openSettings({actions: [saveApplication(application)]});

  await pressButton(/^Export tracker/);

  expect(services.shareSheet.messages).toEqual([expect.stringContaining('Funza Lushaka')]);
});

it('shows the version and the required attributions in About', async () => {
  await openSettings();

  await pressButton(/^About Tsela/);

  expect(screen.getByText(`Tsela, version ${version}`)).toBeVisible();
  expect(screen.getByText(/USDOL\/ETA has not approved, endorsed, or tested/)).toBeVisible();
  expect(screen.getByText(/\(SAQA\) is the source/)).toBeVisible();
});
