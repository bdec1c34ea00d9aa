import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {
  fetchChangeLogPage,
  fetchNeedsReviewCounts,
  fetchRecordPage,
  fetchRecordSummaries,
  type RecordQuery,
} from '../../api/editor';
import type {RecordKind, Schemas} from '../../api/types';
import {useApiClient} from '../../context/ApiClientContext';
import {refreshCatalogue} from '../../services/catalogue/catalogueQueries';

/** The first part of the key of every query that a write makes stale. */
const QUERY_KEY_PREFIX = 'editor';

export type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

export function useRecordPages(
  kind: RecordKind,
  filters: RecordQuery,
): PagedQuery<Schemas['RecordPage']> {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: [QUERY_KEY_PREFIX, 'records', kind, filters],
    queryFn: ({pageParam}) => fetchRecordPage(client, kind, {...filters, offset: pageParam}),
    initialPageParam: 0,
    getNextPageParam: ({items, total}, _pages, offset) =>
      offset + items.length < total ? offset + items.length : null,
  });
}

export function useChangeLogPages(recordId?: string): PagedQuery<Schemas['ChangeLogPage']> {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: [QUERY_KEY_PREFIX, 'changeLog', recordId],
    queryFn: ({pageParam}) => fetchChangeLogPage(client, {recordId, cursor: pageParam}),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
  });
}

export function useNeedsReviewCounts(): UseQueryResult<Schemas['NeedsReviewCounts']> {
  const client = useApiClient();
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, 'needsReview'],
    queryFn: () => fetchNeedsReviewCounts(client),
  });
}

interface RecordLabel {
  id: string;
  title: string;
  subtitle?: string;
}

/** Labels each of `ids`, in order. The phone's catalogue cannot, because it has no drafts. */
export function useRecordLabels(kind: RecordKind, ids: string[]): RecordLabel[] {
  const {t} = useTranslation();
  const client = useApiClient();
  const {data: summaries, isFetching} = useQuery({
    queryKey: [QUERY_KEY_PREFIX, 'summaries', kind, ids],
    queryFn: () => fetchRecordSummaries(client, kind, ids),
    enabled: ids.length > 0,
    placeholderData: keepPreviousData,
  });
  const title = t(isFetching ? 'common.loading' : 'editor.loadFailed');
  return ids.map(id => summaries?.find(summary => summary.id === id) ?? {id, title});
}

/** Returns a function that refetches the console's lists and the phone's own catalogue. */
export function useRefreshAfterWrite(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    queryClient.invalidateQueries({queryKey: [QUERY_KEY_PREFIX]});
    refreshCatalogue(queryClient);
  }, [queryClient]);
}
