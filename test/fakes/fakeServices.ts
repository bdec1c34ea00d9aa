import type {
  DocumentPicker,
  NetworkMonitor,
  PickedDocument,
  PlatformServices,
  ShareSheet,
  TokenStore,
} from '../../src/platform/types';
import {FakeNotifier} from './FakeNotifier';
import {InMemoryStorage} from './InMemoryStorage';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}

class InMemoryTokenStore implements TokenStore {
  token: string | null = null;

  async loadToken() {
    return this.token;
  }

  async saveToken(token: string) {
    this.token = token;
  }

  async clearToken() {
    this.token = null;
  }
}

class FakeShareSheet implements ShareSheet {
  readonly messages: string[] = [];

  async shareText(message: string) {
    this.messages.push(message);
  }
}

class FakeDocumentPicker implements DocumentPicker {
  /** What the user picks; null is a cancellation. */
  document: PickedDocument | null = null;

  async pickDocument() {
    return this.document;
  }
}

export function createFakeServices() {
  return {
    userStorage: new InMemoryStorage(),
    catalogueStorage: new InMemoryStorage(),
    notifier: new FakeNotifier(),
    tokenStore: new InMemoryTokenStore(),
    networkMonitor: new FakeNetworkMonitor(),
    shareSheet: new FakeShareSheet(),
    documentPicker: new FakeDocumentPicker(),
  } satisfies PlatformServices;
}
