import {useQueryClient} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {refreshCatalogue} from '../services/catalogue/catalogueQueries';
import {useTheme} from '../theme';

/** Returns the `refreshControl` of a list, with which pulling down fetches catalogue changes. */
export function useCatalogueRefreshControl(): ReactElement<RefreshControlProps> {
  const {colors} = useTheme();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshCatalogue(queryClient);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
