import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';

import {useAppSelector} from '../store/hooks';
import {selectHasSessionExpired} from '../store/session';
import type {RootStackParamList} from './types';

/** Opens SignIn above the current screen when the session expires. */
export function useSessionExpiryRedirect(
  navigationRef: NavigationContainerRef<RootStackParamList>,
): void {
  const hasExpired = useAppSelector(selectHasSessionExpired);
  useEffect(() => {
    if (hasExpired) {
      navigationRef.navigate('SignIn');
    }
  }, [hasExpired, navigationRef]);
}
