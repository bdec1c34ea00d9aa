import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {
  DocumentPicker,
  KeyValueStorage,
  NetworkMonitor,
  NotificationPermission,
  Notifier,
  PlatformServices,
} from '../../src/platform/types';
import {NOTIFICATION_PERMISSION_KEY, TOKEN_KEY, USER_KEY_PREFIX} from './storageKeys';

const userStorage: KeyValueStorage = {
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, localStorage.getItem(USER_KEY_PREFIX + key)])),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(USER_KEY_PREFIX + key, value),
    ),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(USER_KEY_PREFIX + key)),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(USER_KEY_PREFIX))
      .map(key => key.slice(USER_KEY_PREFIX.length)),
  clear: async () => userStorage.removeMany(await userStorage.getAllKeys()),
};

const scheduledIds = new Set<string>();

/** Prints each reminder, since a page cannot notify after it is closed. */
const consoleNotifier: Notifier = {
  async schedule(id, fireAt, title, body) {
    scheduledIds.add(id);
    console.info(`Reminder at ${fireAt.toString()}: ${title}. ${body}`);
  },
  async cancel(id) {
    scheduledIds.delete(id);
  },
  getScheduledIds: async () => [...scheduledIds],
  createChannel: async () => undefined,
  getPermission: async () =>
    (localStorage.getItem(NOTIFICATION_PERMISSION_KEY) ?? 'granted') as NotificationPermission,
  requestPermission: () => consoleNotifier.getPermission(),
  openSettings: async () => localStorage.removeItem(NOTIFICATION_PERMISSION_KEY),
  subscribeToPresses: () => () => undefined,
};

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), {signal: controller.signal});
    addEventListener('offline', () => listener(false), {signal: controller.signal});
    // The API is on this machine, so it is reachable even when `navigator.onLine` starts false.
    listener(true);
    return () => controller.abort();
  },
};

const documentPicker: DocumentPicker = {
  pickDocument: type =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = type === 'pdf' ? '.pdf' : '.csv,.xlsx';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files![0]!;
        const formData = new FormData();
        formData.append('file', file);
        resolve({name: file.name, sizeBytes: file.size, formData});
      };
      input.click();
    }),
};

export const browserServices: PlatformServices = {
  userStorage,
  // The catalogue exceeds localStorage's quota; this library uses IndexedDB in a browser.
  catalogueStorage: createAsyncStorage('catalogue'),
  notifier: consoleNotifier,
  tokenStore: {
    loadToken: async () => localStorage.getItem(TOKEN_KEY),
    saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  networkMonitor,
  shareSheet: {shareText: async message => alert(message)},
  documentPicker,
};
