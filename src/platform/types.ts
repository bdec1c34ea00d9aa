// What differs off a phone. Each entry point passes its own implementations to <App>.
import type {ComponentType} from 'react';

import type {IsoDate} from '../domain/dates';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  /** Replaces any notification that has the same `id`. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Creates or renames the category that system settings list. It must precede `schedule`. */
  createChannel(name: string): Promise<void>;
  /** Android has no `undetermined`: it reports `denied` until a request is granted. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Also reports a press that happened before the subscription, as on a cold start. */
  subscribeToPresses(listener: (id: string) => void): Unsubscribe;
}

export interface TokenStore {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state, then each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ShareSheet {
  shareText(message: string): Promise<void>;
}

export type DocumentType = 'pdf' | 'spreadsheet';

export interface PickedDocument {
  name: string;
  sizeBytes: number | null;
  /** A multipart body that holds the document as its `file` part. */
  formData: FormData;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(type: DocumentType): Promise<PickedDocument | null>;
}

export interface PlatformServices {
  userStorage: KeyValueStorage;
  catalogueStorage: KeyValueStorage;
  notifier: Notifier;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
}

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: IsoDate;
  onConfirm: (date: IsoDate) => void;
  onCancel: () => void;
}

export interface WebViewProps {
  title: string;
  /** A whole document, shown without JavaScript. */
  html: string;
}

export interface PlatformComponents {
  DatePicker: ComponentType<DatePickerProps>;
  WebView: ComponentType<WebViewProps>;
}
