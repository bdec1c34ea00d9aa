import {useQuery, useQueryClient} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useMemo, type ReactNode} from 'react';

import {getCatalogueEventsUrl} from '../api/catalogue';
import {getErrorCode, type ApiErrorCode} from '../api/client';
import type {Catalogue} from '../domain/catalogue';
import {createCatalogueQueries, refreshCatalogue} from '../services/catalogue/catalogueQueries';
import {startLiveUpdates} from '../services/catalogue/liveUpdates';
import {useApiClient} from './ApiClientContext';
import {createRequiredContext} from './createRequiredContext';
import {usePlatformServices} from './PlatformContext';

interface CatalogueStatus {
  isReadingCache: boolean;
  isFetching: boolean;
  refreshedAt: string | null;
  /** Why the latest fetch failed, if it did. */
  errorCode: ApiErrorCode | null;
}

// Two contexts, so that a refresh which changes no record renders no list row again.
const CatalogueContext = createContext<Catalogue | null>(null);
const [CatalogueStatusContext, useCatalogueStatus] =
  createRequiredContext<CatalogueStatus>('CatalogueStatusContext');
export {useCatalogueStatus};

/** Returns null until the cache is read or the first download ends. */
export function useCatalogue(): Catalogue | null {
  return useContext(CatalogueContext);
}

export function CatalogueProvider({children}: {children: ReactNode}): ReactNode {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const {catalogueStorage} = usePlatformServices();
  const queries = useMemo(
    () => createCatalogueQueries(client, catalogueStorage),
    [client, catalogueStorage],
  );
  const {data: cached, isPending: isReadingCache} = useQuery(queries.cacheQuery);
  const {isFetching, error} = useQuery(queries.refreshQuery);

  useEffect(
    () => startLiveUpdates(getCatalogueEventsUrl(client), () => refreshCatalogue(queryClient)),
    [client, queryClient],
  );

  const refreshedAt = cached?.refreshedAt ?? null;
  const status = useMemo(
    () => ({isReadingCache, isFetching, refreshedAt, errorCode: error && getErrorCode(error)}),
    [isReadingCache, isFetching, refreshedAt, error],
  );
  return (
    <CatalogueContext value={cached?.catalogue ?? null}>
      <CatalogueStatusContext value={status}>{children}</CatalogueStatusContext>
    </CatalogueContext>
  );
}
