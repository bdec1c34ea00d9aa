import {loadUserData, saveUserData} from '../../src/services/storage/userDataStorage';
import {createAppStore} from '../../src/store';
import {setUser} from '../../src/store/session';
import type {RenderOptions, TestContext} from './renderApp';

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
