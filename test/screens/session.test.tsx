import {screen, waitFor} from '@testing-library/react-native';

import {buildErrorResponse} from '../../dev/api-stub/types';
import {loadUserData} from '../../src/services/storage/userDataStorage';
import {saveApplication} from '../../src/store/applications';
import {buildApplication} from '../factories/applications';
import {renderApp, restartApp, type RenderOptions, type TestContext} from '../support/renderApp';
import {
  buildSignedInOptions,
  EDITOR_EMAIL,
  getServerChanges,
  LEARNER_EMAIL,
  openSyncedSettings,
  submitSignIn,
} from '../support/session';
import {buildApplicationChange, uploadChanges} from '../support/sync';
import {pressButton, returnToApp, setOnline} from '../support/userActions';

const SIBLING_EMAIL = 'sibling@example.com';
const application = buildApplication();

function renderSignedInApp(options?: RenderOptions) {
  return renderApp(
    buildSignedInOptions('learner', {actions: [saveApplication(application)], ...options}),
  );
}

async function loadStoredApplicationIds({services}: TestContext) {
  return Object.keys((await loadUserData(services.userStorage)).applications!.rowsById);
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

describe('at launch', () => {
  it('clears a token that survived an uninstall', async () => {
    const {services} = await renderApp({
      profile: null,
      prepare: context => context.services.tokenStore.saveToken('previous-installation'),
    });

    expect(services.tokenStore.token).toBeNull();
  });

  it('asks for a new sign-in when the keychain read rejects', async () => {
    await renderSignedInApp({
      prepare: ({services}) =>
        jest.spyOn(services.tokenStore, 'loadToken').mockRejectedValue(new Error('Keystore')),
    });

    expect(await screen.findByText("You've been signed out")).toBeVisible();
  });

  it('uploads changes that were pending before a restart', async () => {
    const context = await renderSignedInApp({isOnline: false});
    await restartApp(context);

    await setOnline(context, true);

    await openSyncedSettings();
    expect(getServerChanges(context, 'application')).toHaveLength(1);
  });
});

describe('on foreground', () => {
  it('shows the console after the editor role is granted', async () => {
    const {api} = await renderSignedInApp();
    await openSyncedSettings();

    api.accounts.setEditorRole(LEARNER_EMAIL, true);
    await returnToApp();

    expect(await screen.findByText('Editor console')).toBeVisible();
  });

  it('hides the console after the editor role is revoked', async () => {
    const {api} = await renderApp(buildSignedInOptions('editor'));
    await openSyncedSettings();

    api.accounts.setEditorRole(EDITOR_EMAIL, false);
    await returnToApp();

    await waitFor(() => expect(screen.queryByText('Editor console')).not.toBeOnTheScreen());
  });

  it('schedules the reminders of a card from another phone', async () => {
    const {api, services} = await renderSignedInApp({actions: []});
    await openSyncedSettings();
    uploadChanges(api.accounts.getSyncTable(LEARNER_EMAIL), buildApplicationChange(application));

    await returnToApp();

    await waitFor(() => expect(services.notifier.scheduled.size).toBe(2));
  });
});

describe('after a 401', () => {
  async function renderExpiredApp() {
    const context = await renderSignedInApp({prepare: ({api}) => api.accounts.revokeTokens()});
    await screen.findByText("You've been signed out");
    return context;
  }

  it('continues as a guest with the local data', async () => {
    const context = await renderExpiredApp();

    await pressButton('Continue as a guest');
    await restartApp(context);

    expect(screen.getByRole('heading', {name: 'Good morning'})).toBeVisible();
    expect(await loadStoredApplicationIds(context)).toEqual([application.id]);
  });

  it('resumes the sync when the same user signs in', async () => {
    const context = await renderExpiredApp();

    await submitSignIn(context);

    await openSyncedSettings();
    expect(getServerChanges(context, 'application')).toHaveLength(1);
  });
});

it('signs out by dropping the token and keeping the data', async () => {
  const context = await renderSignedInApp();
  await openSyncedSettings();

  await signOut();

  expect(screen.getByText('Your backup is paused')).toBeVisible();
  expect(context.services.tokenStore.token).toBeNull();
  expect(await loadStoredApplicationIds(context)).toEqual([application.id]);
});

describe('when a different user signs in', () => {
  async function openSharedPhoneDialog() {
    const context = await renderSignedInApp();
    await openSyncedSettings();
    await signOut();
    await pressButton('Sign in');
    await submitSignIn(context, SIBLING_EMAIL);
    await screen.findByText('Is this your plan?');
    return context;
  }

  it('adds the data to their account', async () => {
    const context = await openSharedPhoneDialog();

    await pressButton('Add it to my account');

    await screen.findByText('Your plan is backed up');
    expect(getServerChanges(context, 'application', SIBLING_EMAIL)).toHaveLength(1);
  });

  it('removes the data from the phone and changes neither account', async () => {
    const context = await openSharedPhoneDialog();
    const expected = getServerChanges(context, 'application');

    await pressButton('Remove it from this phone');

    await screen.findByText(/Tell us who you are/);
    expect(await loadStoredApplicationIds(context)).toEqual([]);
    expect(getServerChanges(context, 'application', SIBLING_EMAIL)).toEqual([]);
    expect(getServerChanges(context, 'application')).toEqual(expected);
  });

  it('stays signed out on cancel', async () => {
    const {services} = await openSharedPhoneDialog();

    await pressButton('Cancel');

    expect(screen.getByLabelText('Email address')).toBeVisible();
    expect(services.tokenStore.token).toBeNull();
  });
});

describe('account deletion', () => {
  async function deleteAccount() {
    await openSyncedSettings();
    await pressButton('Delete account');
    await pressButton('Delete my account');
  }

  it('removes the email address from the phone', async () => {
    const {services} = await renderSignedInApp();

    await deleteAccount();

    await waitFor(() =>
      expect([...services.userStorage.values.values()].join()).not.toContain(LEARNER_EMAIL),
    );
  });

  it('still asks the next user about the local data', async () => {
    const context = await renderSignedInApp();
    await deleteAccount();

    await pressButton('Sign in');
    await submitSignIn(context, SIBLING_EMAIL);

    expect(await screen.findByText('Is this your plan?')).toBeOnTheScreen();
  });

  it('signs out and keeps the local data', async () => {
    const context = await renderSignedInApp();

    await deleteAccount();

    expect(await screen.findByText('Your plan has no backup')).toBeVisible();
    expect(getServerChanges(context, 'application')).toEqual([]);
    expect(await loadStoredApplicationIds(context)).toEqual([application.id]);
  });

  it('stays signed in when the request fails', async () => {
    const {api, services} = await renderSignedInApp();
    api.routes['DELETE /account'] = () => buildErrorResponse(503, 'service_unavailable');

    await deleteAccount();

    expect(await screen.findByText("We couldn't delete your account")).toBeOnTheScreen();
    expect(services.tokenStore.token).not.toBeNull();
  });
});

describe('clearing the phone', () => {
  it('warns of unsynced changes', async () => {
    await renderSignedInApp({
      prepare: ({api}) =>
        api.accounts
          .getSyncTable(LEARNER_EMAIL)
          .rejectionReasonsById.set(application.id, 'invalid'),
    });
    await pressButton('Settings');
    await screen.findByText("1 item couldn't be backed up");

    await pressButton('Clear data on this phone');

    expect(screen.getByText(/1 change isn't backed up and will be lost/)).toBeOnTheScreen();
  });

  async function renderClearedApp() {
    const context = await renderSignedInApp();
    await openSyncedSettings();
    await pressButton('Clear data on this phone');
    await pressButton('Clear my data');
    return context;
  }

  it('drops the token, the data and the reminders', async () => {
    const context = await renderClearedApp();

    expect(context.services.tokenStore.token).toBeNull();
    expect(await loadStoredApplicationIds(context)).toEqual([]);
    await waitFor(() => expect(context.services.notifier.scheduled.size).toBe(0));
  });

  it('leaves the backup for the next sign-in', async () => {
    const context = await renderClearedApp();

    await pressButton('Sign in to back up your plan');
    await submitSignIn(context);

    await openSyncedSettings();
    expect(await loadStoredApplicationIds(context)).toEqual([application.id]);
  });
});
