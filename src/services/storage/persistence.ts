import type {KeyValueStorage, Unsubscribe} from '../../platform/types';
import {PERSISTED_SLICE_NAMES, type AppStore} from '../../store';
import {setHasWriteFailed} from '../../store/storageStatus';
import {saveUserData} from './userDataStorage';

const RETRY_DELAY_MILLISECONDS = 2_000;

/**
 * Writes each change at once, so nothing is left to flush when the system ends the app.
 * Changes made during a write, or while a failed write waits for its retry, go into the next one.
 */
export function startPersistence(store: AppStore, storage: KeyValueStorage): Unsubscribe {
  let storedState = store.getState();
  let isBusy = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeChanges(): Promise<void> {
    const state = store.getState();
    const changedNames = PERSISTED_SLICE_NAMES.filter(name => state[name] !== storedState[name]);
    isBusy = changedNames.length > 0;
    if (!isBusy) {
      return;
    }
    try {
      await saveUserData(storage, state, changedNames);
    } catch {
      store.dispatch(setHasWriteFailed(true));
      if (!isStopped) {
        retryTimer = setTimeout(writeChanges, RETRY_DELAY_MILLISECONDS);
      }
      return;
    }
    storedState = state;
    store.dispatch(setHasWriteFailed(false));
    writeChanges();
  }

  const unsubscribe = store.subscribe(() => {
    if (!isBusy) {
      writeChanges();
    }
  });
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
