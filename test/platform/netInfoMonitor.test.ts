import {setTimeout as sleep} from 'node:timers/promises';

import {loadPlatform, PLATFORMS} from '../support/nativePlatform';

const CONNECTED = {type: 'cellular', isConnected: true};
const DISCONNECTED = {type: 'none', isConnected: false};
const UNKNOWN = {type: 'unknown', isConnected: null};

describe.each(PLATFORMS)('netInfoMonitor on %s', platform => {
  async function startMonitor(initialState: object) {
    const nativeModule = {
      configure: jest.fn(),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      getCurrentState: jest.fn().mockResolvedValue(initialState),
    };
    const reactNative = loadPlatform(platform, {RNCNetInfo: nativeModule});
    const {createNetInfoMonitor} = require('../../src/platform/native/netInfoMonitor');
    const listener = jest.fn();
    const unsubscribe = createNetInfoMonitor().subscribe(listener);
    await sleep(0);
    return {
      nativeModule,
      listener,
      unsubscribe,
      emitState: (state: object) =>
        reactNative.DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state),
      emitAppState: jest.mocked(reactNative.AppState.addEventListener).mock.lastCall![1],
    };
  }

  it.each([
    [CONNECTED, true],
    [UNKNOWN, true],
    [DISCONNECTED, false],
  ])('reports the initial state %j as isOnline %s', async (state, expected) => {
    const {listener} = await startMonitor(state);

    expect(listener).toHaveBeenLastCalledWith(expected);
  });

  it('reports a lost connection', async () => {
    const {listener, emitState} = await startMonitor(CONNECTED);

    emitState(DISCONNECTED);

    expect(listener).toHaveBeenLastCalledWith(false);
  });

  it('reports a change that happened in the background', async () => {
    const {listener, nativeModule, emitAppState} = await startMonitor(DISCONNECTED);
    nativeModule.getCurrentState.mockResolvedValue(CONNECTED);

    emitAppState('active');
    await sleep(0);

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it('reports nothing after unsubscribing', async () => {
    const {listener, emitState, unsubscribe} = await startMonitor(CONNECTED);

    unsubscribe();
    emitState(DISCONNECTED);

    expect(listener).not.toHaveBeenCalledWith(false);
  });

  it('sends no reachability request', async () => {
    const fetchMock = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('fetch is mocked'));

    await startMonitor(CONNECTED);

    expect(fetchMock).not.toHaveBeenCalled();
  });
});
