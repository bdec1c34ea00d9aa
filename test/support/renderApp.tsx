// Renders the real app against the API stub and fake platform services.
import {timeoutManager} from '@tanstack/react-query';
import {configure, renderAsync, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import App from '../../App';
import {startApiStub, type ApiStub} from '../../dev/api-stub';
import type {CatalogueResponse} from '../../src/api/types';
import {applyCatalogueDelta, indexCatalogue} from '../../src/domain/catalogue';
import {saveCatalogueCache} from '../../src/services/catalogue/catalogueCache';
import {buildCatalogueResponse} from '../factories/catalogue';
import {storeUserData, type UserData} from '../factories/userData';
import {fakeComponents} from '../fakes/fakeComponents';
import {createFakeServices} from '../fakes/fakeServices';
import {setCurrentTime} from './clock';

export interface TestContext {
  api: ApiStub;
  services: ReturnType<typeof createFakeServices>;
}

export interface RenderOptions extends UserData {
  /** What the server holds. */
  catalogue?: Partial<CatalogueResponse>;
  /** Whether the phone already holds the catalogue too. True by default. */
  isCatalogueCached?: boolean;
  isOnline?: boolean;
  now?: string;
  /** Runs before the first render. */
  prepare?: (context: TestContext) => unknown;
}

configure({asyncUtilTimeout: 10_000});
// react-query's cache timers would otherwise keep the test process alive for five minutes.
timeoutManager.setTimeoutProvider<number>({
  setTimeout: (callback, delay) =>
    Number((setTimeout(callback, delay) as unknown as NodeJS.Timeout).unref()),
  clearTimeout,
  setInterval,
  clearInterval,
});

// Native animations never advance under Jest, which would leave entering views transparent.
jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

let activeApi: ApiStub | undefined;

// Real sockets and timers update the app between actions, as on a phone, so React must schedule
// those updates itself instead of expecting `act` around them.
beforeEach(() => {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});
afterEach(() => activeApi?.close());

async function launchApp({api, services}: TestContext) {
  await renderAsync(
    <App apiBaseUrl={api.baseUrl} services={services} components={fakeComponents} />,
  );
  await screen.findAllByRole('heading');
}

export async function renderApp(options: RenderOptions = {}): Promise<TestContext> {
  const {isCatalogueCached = true, isOnline = true, now = '2027-01-08T10:00:00+02:00'} = options;
  setCurrentTime(now);
  const catalogue = applyCatalogueDelta(null, buildCatalogueResponse(options.catalogue));
  activeApi = await startApiStub(catalogue);
  const context = {api: activeApi, services: createFakeServices()};

  context.services.networkMonitor.setOnline(isOnline);
  await storeUserData(context.services.userStorage, options);
  if (isCatalogueCached) {
    await saveCatalogueCache(context.services.catalogueStorage, indexCatalogue(catalogue), now);
  }
  await options.prepare?.(context);
  await launchApp(context);
  return context;
}

/** Quits the app, then opens it again on the same storage and server. */
export async function restartApp(context: TestContext) {
  await screen.unmountAsync();
  await launchApp(context);
}
