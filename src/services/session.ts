// Owns the token, the API client that sends it, and the sync engine that runs while it is valid.
import type {UnknownAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {fetchAccount, requestAccountDeletion} from '../api/account';
import type {Credentials} from '../api/auth';
import {createApiClient, type ApiClient} from '../api/client';
import {sendSyncRequest} from '../api/sync';
import type {RowData} from '../api/types';
import {subscribeToForeground} from '../platform/appState';
import type {PlatformServices, TokenStore, Unsubscribe} from '../platform/types';
import {clearUserData, type AppStore} from '../store';
import {endSession, expireSession, selectDataOwnerId, selectUser, setUser} from '../store/session';
import {detachFromAccount} from '../store/sync';
import {prepareFirstSync} from './sync/firstSync';
import {startSyncEngine, type SyncEngine} from './sync/syncEngine';

export interface SignInOptions {
  /** Removes the previous user's data from the phone instead of adding it to the account. */
  shouldClearData?: boolean;
  /** Applies when neither the phone nor the account has a profile. */
  onboardingProfile?: RowData<'profile'> | null;
}

export interface SessionActions {
  /** Rejects, and changes nothing, when the token cannot be stored. */
  signIn(credentials: Credentials, options: SignInOptions): Promise<void>;
  signOut(): void;
  deleteAccount(): Promise<void>;
  clearLocalData(): void;
  /** Reads the editor role again. After a failure the stored account stays in use. */
  refreshAccount(): Promise<void>;
  syncNow(): void;
}

export interface Session {
  client: ApiClient;
  actions: SessionActions;
  start(): Unsubscribe;
}

interface SessionOptions extends Pick<PlatformServices, 'tokenStore' | 'networkMonitor'> {
  baseUrl: string;
  store: AppStore;
}

function clearStoredToken(tokenStore: TokenStore): void {
  // After a failure, `restoreToken` clears the token at the next launch.
  tokenStore.clearToken().catch(() => {});
}

async function restoreToken({store, tokenStore}: SessionOptions): Promise<string | null> {
  if (selectUser(store.getState()) === null) {
    // The iOS keychain survives an uninstall, so a token is valid only with its stored user.
    clearStoredToken(tokenStore);
    return null;
  }
  // Android's keystore can reject a read, for example after a restore from backup.
  const token = await tokenStore.loadToken().catch(() => null);
  if (token === null) {
    store.dispatch(expireSession());
  }
  return token;
}

export async function restoreSession(options: SessionOptions): Promise<Session> {
  const {baseUrl, store, tokenStore, networkMonitor} = options;
  let token = await restoreToken(options);
  let syncEngine: SyncEngine | null = null;
  const client = createApiClient({
    baseUrl,
    getToken: () => token,
    onUnauthorized: () => closeSession(expireSession()),
  });

  function stopSync(): void {
    syncEngine?.stop();
    syncEngine = null;
  }

  function startSync(): void {
    stopSync();
    syncEngine = startSyncEngine({
      store,
      networkMonitor,
      sendRequest: request => sendSyncRequest(client, request),
    });
  }

  function closeSession(action: UnknownAction): void {
    stopSync();
    token = null;
    clearStoredToken(tokenStore);
    store.dispatch(action);
  }

  async function signIn(
    credentials: Credentials,
    {shouldClearData, onboardingProfile}: SignInOptions,
  ): Promise<void> {
    await tokenStore.saveToken(credentials.token);
    token = credentials.token;
    if (shouldClearData) {
      store.dispatch(clearUserData());
    } else if (selectDataOwnerId(store.getState()) !== credentials.user.id) {
      prepareFirstSync(store, onboardingProfile);
    }
    store.dispatch(setUser(credentials.user));
    startSync();
  }

  async function deleteAccount(): Promise<void> {
    await requestAccountDeletion(client);
    closeSession(endSession());
    store.dispatch(detachFromAccount());
  }

  async function refreshAccount(): Promise<void> {
    const sentToken = token;
    const user = sentToken === null ? null : await fetchAccount(client).catch(() => null);
    if (user && sentToken === token && !shallowEqual(user, selectUser(store.getState()))) {
      store.dispatch(setUser(user));
    }
  }

  function start(): Unsubscribe {
    if (token !== null) {
      startSync();
    }
    refreshAccount();
    const unsubscribe = subscribeToForeground(isForeground => isForeground && refreshAccount());
    return () => {
      unsubscribe();
      stopSync();
    };
  }

  const actions: SessionActions = {
    signIn,
    signOut: () => closeSession(endSession()),
    deleteAccount,
    clearLocalData: () => closeSession(clearUserData()),
    refreshAccount,
    syncNow: () => syncEngine?.syncNow(),
  };
  return {client, actions, start};
}
