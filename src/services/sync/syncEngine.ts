// Decides when to sync. One engine serves one sign-in, with one request in flight at a time.
import {subscribeToForeground} from '../../platform/appState';
import type {NetworkMonitor} from '../../platform/types';
import type {AppStore} from '../../store';
import {markRowsPending} from '../../store/rowSlice';
import {selectPendingCount, selectRejectedChanges, selectRowStates} from '../../store/syncChanges';
import {setSyncStatus} from '../../store/syncStatus';
import {getRetryDelay} from '../backoff';
import {syncBatch, type SyncConnection} from './syncBatch';

// A reflection is saved on each keystroke, and users pay for data.
const DEBOUNCE_MILLISECONDS = 4_000;

interface SyncEngineOptions extends Pick<SyncConnection, 'sendRequest'> {
  store: AppStore;
  networkMonitor: NetworkMonitor;
}

export interface SyncEngine {
  /** Syncs without waiting for a timer, and sends the rejected rows again. */
  syncNow(): void;
  stop(): void;
}

export function startSyncEngine({
  store,
  networkMonitor,
  sendRequest,
}: SyncEngineOptions): SyncEngine {
  let isStopped = false;
  let isOnline = true;
  let isSyncing = false;
  let isRerunRequested = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let observedRowStates = selectRowStates(store.getState());
  const connection: SyncConnection = {sendRequest, isClosed: () => isStopped};

  function scheduleSync(delayMilliseconds: number): void {
    clearTimeout(timer);
    timer = setTimeout(runSync, delayMilliseconds);
  }

  function hasPendingChanges(): boolean {
    return selectPendingCount(store.getState()) > 0;
  }

  async function syncAllBatches(): Promise<void> {
    try {
      let hasNextBatch = true;
      while (hasNextBatch && !isStopped) {
        hasNextBatch = await syncBatch(store, connection);
      }
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
  }

  function finishSync(): void {
    if (failureCount > 0) {
      store.dispatch(setSyncStatus(isOnline ? 'failed' : 'offline'));
      scheduleSync(isRerunRequested ? 0 : getRetryDelay(failureCount));
      return;
    }
    store.dispatch(setSyncStatus(isOnline ? 'idle' : 'offline'));
    if (isRerunRequested || hasPendingChanges()) {
      scheduleSync(DEBOUNCE_MILLISECONDS);
    }
  }

  async function runSync(): Promise<void> {
    clearTimeout(timer);
    if (!isOnline) {
      store.dispatch(setSyncStatus('offline'));
      return;
    }
    store.dispatch(setSyncStatus('syncing'));
    isRerunRequested = isSyncing;
    if (isSyncing) {
      return;
    }
    isSyncing = true;
    await syncAllBatches();
    isSyncing = false;
    if (!isStopped) {
      finishSync();
    }
  }

  function handleStoreChange(): void {
    const rowStates = selectRowStates(store.getState());
    const hasChanged = rowStates !== observedRowStates;
    observedRowStates = rowStates;
    // An edit does not shorten a backoff, and `finishSync` covers one made during a request.
    if (hasChanged && !isSyncing && failureCount === 0 && hasPendingChanges()) {
      scheduleSync(DEBOUNCE_MILLISECONDS);
    }
  }

  function handleForegroundChange(isForeground: boolean): void {
    // Timers stop in the background, so a debounced change is sent on leaving the app.
    if (isForeground || hasPendingChanges()) {
      runSync();
    }
  }

  function handleNetworkChange(isNowOnline: boolean): void {
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      runSync();
    }
  }

  function syncNow(): void {
    store.dispatch(markRowsPending(selectRejectedChanges(store.getState())));
    runSync();
  }

  const subscriptions = [
    store.subscribe(handleStoreChange),
    subscribeToForeground(handleForegroundChange),
    networkMonitor.subscribe(handleNetworkChange),
  ];
  syncNow();

  return {
    syncNow,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
