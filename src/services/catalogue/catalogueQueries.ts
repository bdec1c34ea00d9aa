import type {QueryClient, UseQueryOptions} from '@tanstack/react-query';

import {fetchCatalogue} from '../../api/catalogue';
import type {ApiClient} from '../../api/client';
import {applyCatalogueDelta, indexCatalogue, type Catalogue} from '../../domain/catalogue';
import type {KeyValueStorage} from '../../platform/types';
import {loadCatalogueCache, saveCatalogueCache, type CachedCatalogue} from './catalogueCache';

const REFRESH_QUERY_KEY = ['catalogue', 'refresh'];
const STALE_TIME_MILLISECONDS = 60_000;

export interface CatalogueQueries {
  /** Holds the catalogue. It reads storage once, so a slow server never delays it. */
  cacheQuery: UseQueryOptions<CachedCatalogue | null>;
  /** Fetches changes into `cacheQuery` and storage. */
  refreshQuery: UseQueryOptions<string>;
}

/** Returns `catalogue` itself when nothing changed, so that no screen computes anything again. */
async function fetchLatestCatalogue(
  client: ApiClient,
  catalogue: Catalogue | undefined,
): Promise<Catalogue> {
  if (catalogue !== undefined) {
    const delta = await fetchCatalogue(client, catalogue.nextCursor);
    // Another dataset id means a restored database, in which the cursor has no meaning.
    if (delta.datasetId === catalogue.datasetId) {
      const isUnchanged = delta.nextCursor === catalogue.nextCursor;
      return isUnchanged ? catalogue : indexCatalogue(applyCatalogueDelta(catalogue, delta));
    }
  }
  return indexCatalogue(applyCatalogueDelta(null, await fetchCatalogue(client)));
}

export function createCatalogueQueries(
  client: ApiClient,
  storage: KeyValueStorage,
): CatalogueQueries {
  let storedCatalogue: Catalogue | undefined;

  const cacheQuery = {
    queryKey: ['catalogue', 'cache'],
    async queryFn(): Promise<CachedCatalogue | null> {
      const cached = await loadCatalogueCache(storage);
      storedCatalogue = cached?.catalogue;
      return cached;
    },
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
  } satisfies CatalogueQueries['cacheQuery'];

  async function refreshCache(queryClient: QueryClient): Promise<string> {
    const cached = await queryClient.ensureQueryData(cacheQuery);
    const catalogue = await fetchLatestCatalogue(client, cached?.catalogue);
    const refreshedAt = new Date().toISOString();
    queryClient.setQueryData(cacheQuery.queryKey, {catalogue, refreshedAt});
    try {
      await saveCatalogueCache(
        storage,
        catalogue === storedCatalogue ? null : catalogue,
        refreshedAt,
      );
      storedCatalogue = catalogue;
    } catch (error) {
      // The catalogue in memory stays usable, and the next refresh writes it again.
      console.warn('Writing the catalogue cache failed', error);
    }
    return refreshedAt;
  }

  return {
    cacheQuery,
    refreshQuery: {
      queryKey: REFRESH_QUERY_KEY,
      queryFn: context => refreshCache(context.client),
      staleTime: STALE_TIME_MILLISECONDS,
      retry: 1,
    },
  };
}

/** Fetches changes now. Resolves when the attempt has ended, whether or not it succeeded. */
export async function refreshCatalogue(queryClient: QueryClient): Promise<void> {
  const filters = {queryKey: REFRESH_QUERY_KEY};
  // A request that is under way may predate the change. It is awaited, not cancelled, because
  // it can be the full download, which the user has partly paid for.
  if (queryClient.isFetching(filters) > 0) {
    await queryClient.refetchQueries(filters, {cancelRefetch: false});
  }
  await queryClient.refetchQueries(filters, {cancelRefetch: false});
}
