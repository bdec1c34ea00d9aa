import {screen} from '@testing-library/react-native';

import type {RowKind} from '../../src/api/types';
import {loadUserData, saveUserData} from '../../src/services/storage/userDataStorage';
import {createAppStore} from '../../src/store';
import {setUser} from '../../src/store/session';
import type {RenderOptions, TestContext} from './renderApp';
import {enterText, pressButton, pressCheckbox} from './userActions';

export const LEARNER_EMAIL = 'learner@example.com';
export const EDITOR_EMAIL = 'editor@example.com';

async function storeSession({api, services}: TestContext, email: string) {
  const {token, user} = api.accounts.createCredentials(email);
  const store = createAppStore(await loadUserData(services.userStorage));
  store.dispatch(setUser(user));
  await saveUserData(services.userStorage, store.getState());
  await services.tokenStore.saveToken(token);
}

/** Extends `options` so that the app starts signed in: `renderApp(buildSignedInOptions('editor'))`. */
export function buildSignedInOptions(
  accountType: 'learner' | 'editor' = 'learner',
  options: RenderOptions = {},
): RenderOptions {
  const isEditor = accountType === 'editor';
  const email = isEditor ? EDITOR_EMAIL : LEARNER_EMAIL;
  return {
    ...options,
    async prepare(context) {
      context.api.accounts.setEditorRole(email, isEditor);
      await storeSession(context, email);
      await options.prepare?.(context);
    },
  };
}

/** Completes the first step of the SignIn screen. */
export async function requestCode(email = LEARNER_EMAIL) {
  await enterText('Email address', email);
  if (screen.queryByRole('checkbox', {checked: false})) {
    await pressCheckbox(/parent or guardian agrees/);
  }
  await pressButton('Email me a code');
}

/** Completes both steps of the SignIn screen. */
export async function submitSignIn({api}: TestContext, email = LEARNER_EMAIL) {
  await requestCode(email);
  await screen.findByText('Check your email');
  await enterText('6-digit code', api.accounts.getCode(email));
}

/** Returns the rows and tombstones of `kind` that the server holds for `email`. */
export function getServerChanges({api}: TestContext, kind: RowKind, email = LEARNER_EMAIL) {
  return api.accounts
    .getSyncTable(email)
    .getChanges()
    .filter(change => change.kind === kind);
}

/** Opens Settings and waits until the sync has finished. */
export async function openSyncedSettings() {
  await pressButton('Settings');
  await screen.findByText('Your plan is backed up');
}
