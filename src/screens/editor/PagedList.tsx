import {useMemo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {CardList, type CardListProps} from '../../components/CardList';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import type {PagedQuery} from './queries';
import {QueryFallback} from './QueryFallback';

interface PagedListProps<Item> extends Omit<CardListProps<Item>, 'data'> {
  query: PagedQuery<{items: Item[]}>;
}

/** A list that fetches its next page on scrolling, and every page again on a pull. */
export function PagedList<Item extends {id: string | number}>({
  query,
  ListEmptyComponent,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  const items = useMemo(() => {
    // A record created between two requests shifts the offsets, so a row can arrive twice.
    const rows = query.data?.pages.flatMap(page => page.items) ?? [];
    return [...new Map(rows.map(row => [row.id, row])).values()];
  }, [query.data]);

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  const isComplete = query.isSuccess && !query.hasNextPage;
  const {error, isPaused, isFetching} = query;
  const refetch = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return (
    <CardList
      {...listProps}
      data={items}
      keyExtractor={item => String(item.id)}
      onEndReached={handleEndReached}
      ListEmptyComponent={isComplete ? ListEmptyComponent : null}
      ListFooterComponent={
        isComplete ? null : (
          <QueryFallback
            query={{error, isPaused, isFetching, refetch}}
            rowCount={items.length > 0 ? 1 : undefined}
          />
        )
      }
      ListFooterComponentStyle={items.length > 0 && styles.footer}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.md},
});
