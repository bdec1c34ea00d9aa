import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {useTheme} from '../theme';
import {useIsOnline} from './useIsOnline';

/** Returns the `refreshControl` of a list, which spins until `onRefresh` resolves. */
export function useRefreshControl(
  onRefresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // An offline query is paused, and resolves only when the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
