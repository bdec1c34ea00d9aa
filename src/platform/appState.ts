import {AppState} from 'react-native';

import type {Unsubscribe} from './types';

export function subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
  return () => subscription.remove();
}
