import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import type {RefreshControlProps} from 'react-native';

import {refreshCatalogue} from '../services/catalogue/catalogueQueries';
import {useRefreshControl} from './useRefreshControl';

export function useCatalogueRefreshControl(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  return useRefreshControl(() => refreshCatalogue(queryClient));
}
