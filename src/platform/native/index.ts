import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Share} from 'react-native';

import type {PlatformComponents, PlatformServices} from '../types';
import {keychainTokenStore} from './keychainTokenStore';
import {createNetInfoMonitor} from './netInfoMonitor';
import {createNotifeeNotifier} from './notifeeNotifier';
import {StaticWebView} from './StaticWebView';
import {SystemDatePicker} from './SystemDatePicker';
import {systemDocumentPicker} from './systemDocumentPicker';

export function createNativeServices(): PlatformServices {
  return {
    userStorage: createAsyncStorage('user'),
    catalogueStorage: createAsyncStorage('catalogue'),
    notifier: createNotifeeNotifier(),
    tokenStore: keychainTokenStore,
    networkMonitor: createNetInfoMonitor(),
    shareSheet: {
      async shareText(message) {
        await Share.share({message});
      },
    },
    documentPicker: systemDocumentPicker,
  };
}

export const nativeComponents: PlatformComponents = {
  DatePicker: SystemDatePicker,
  WebView: StaticWebView,
};
