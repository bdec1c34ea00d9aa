import type {TokenStore} from '../../src/platform/types';
import {loadPlatform, PLATFORMS} from '../support/nativePlatform';

function createKeychainModule() {
  const entries = new Map();
  return {
    setGenericPasswordForOptions: jest.fn(async ({service}, username, password) => {
      entries.set(service, {username, password});
      return {service};
    }),
    getGenericPasswordForOptions: jest.fn(async ({service}) => entries.get(service) ?? false),
    resetGenericPasswordForOptions: jest.fn(async ({service}) => entries.delete(service)),
  };
}

describe.each(PLATFORMS)('keychainTokenStore on %s', platform => {
  let nativeModule: ReturnType<typeof createKeychainModule>;
  let tokenStore: TokenStore;

  beforeEach(() => {
    nativeModule = createKeychainModule();
    loadPlatform(platform, {RNKeychainManager: nativeModule});
    tokenStore = require('../../src/platform/native/keychainTokenStore').keychainTokenStore;
  });

  it('loads the saved token', async () => {
    await tokenStore.saveToken('saved-token');

    expect(await tokenStore.loadToken()).toBe('saved-token');
  });

  it('loads null after the token is cleared', async () => {
    await tokenStore.saveToken('saved-token');

    await tokenStore.clearToken();

    expect(await tokenStore.loadToken()).toBeNull();
  });

  it('stores the token for this device only, without biometric access control', async () => {
    await tokenStore.saveToken('saved-token');

    const [options] = nativeModule.setGenericPasswordForOptions.mock.lastCall!;
    expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
    expect(options.accessControl).toBeUndefined();
  });
});
