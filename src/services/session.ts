import type {UnknownAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {fetchAccount} from '../api/account';
import {createApiClient, type ApiClient} from '../api/client';
import type {PlatformServices} from '../platform/types';
import type {AppStore} from '../store';
import {endSession, expireSession, selectUser, setUser} from '../store/session';

/** Owns the token and the API client that sends it. */
export class Session {
  readonly client: ApiClient;
  private token: string | null = null;

  constructor(
    baseUrl: string,
    private readonly store: AppStore,
    private readonly services: Pick<PlatformServices, 'tokenStore' | 'networkMonitor'>,
  ) {
    this.client = createApiClient({
      baseUrl,
      getToken: () => this.token,
      onUnauthorized: () => this.discardToken(expireSession()),
    });
  }

  async restoreToken(): Promise<void> {
    if (selectUser(this.store.getState()) === null) {
      // The iOS keychain survives an uninstall, so a token is valid only with its stored user.
      this.discardToken(endSession());
      return;
    }
    // Android's keystore can reject a read, for example after a restore from backup.
    this.token = await this.services.tokenStore.loadToken().catch(() => null);
    if (this.token === null) {
      this.discardToken(expireSession());
    }
  }

  /** Reads the editor role again. After a failure the stored account stays in use. */
  async refreshAccount(): Promise<void> {
    const {token} = this;
    if (token === null) {
      return;
    }
    const user = await fetchAccount(this.client).catch(() => null);
    if (user && token === this.token && !shallowEqual(user, selectUser(this.store.getState()))) {
      this.store.dispatch(setUser(user));
    }
  }

  signOut(): void {
    this.discardToken(endSession());
  }

  private discardToken(action: UnknownAction): void {
    this.token = null;
    this.store.dispatch(action);
    // After a failure, `restoreToken` clears the token at the next launch.
    this.services.tokenStore.clearToken().catch(() => {});
  }
}
