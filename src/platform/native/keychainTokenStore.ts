import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {TokenStore} from '../types';

const service = 'za.co.tsela.app.token';

export const keychainTokenStore: TokenStore = {
  async loadToken() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },

  async saveToken(token) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('token', token, {service, accessible});
  },

  async clearToken() {
    await resetGenericPassword({service});
  },
};
