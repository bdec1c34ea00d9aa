import '@shopify/flash-list/jestSetup';

import {configureGlobal} from 'fast-check';
import {WebSocket} from 'ws';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configureGlobal({seed: 20270108});

// React Native provides this global; Node does only from version 22.
Object.assign(globalThis, {WebSocket});
