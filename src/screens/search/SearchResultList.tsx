import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordKind} from '../../api/types';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {SectionHeader} from '../../components/SectionHeader';
import {RecordCard} from '../../containers/recordCards/RecordCard';
import {ResultsSummary} from '../../containers/ResultsSummary';
import type {RecordReference} from '../../domain/catalogue';
import type {SearchGroup} from '../../domain/searchGroups';
import {useScrollReset} from '../../hooks/useScrollReset';

const PREVIEW_COUNT = 3;

/** A group stands for its section header. */
type Row = SearchGroup | RecordReference;

interface SearchResultListProps {
  query: string;
  /** A single group is listed in full; several show their first items. */
  groups: SearchGroup[];
  onSelectKind: (kind: RecordKind) => void;
  onClear: () => void;
}

export function SearchResultList({
  query,
  groups,
  onSelectKind,
  onClear,
}: SearchResultListProps): ReactNode {
  const {t} = useTranslation();
  const itemLimit = groups.length > 1 ? PREVIEW_COUNT : Infinity;
  const rows = groups.flatMap<Row>(group => [
    group,
    ...group.items.slice(0, itemLimit).map(({id}) => ({kind: group.kind, id})),
  ]);
  const resultCount = groups.reduce((sum, {items}) => sum + items.length, 0);
  const listRef = useScrollReset<Row>(query, groups);

  function renderRow({item: row}: {item: Row}): ReactElement {
    if ('id' in row) {
      return <RecordCard {...row} />;
    }
    const seeAllAction = {
      label: t('search.seeAll', {total: row.items.length}),
      onPress: () => onSelectKind(row.kind),
    };
    return (
      <SectionHeader
        title={t(`catalogue.kinds.${row.kind}`)}
        action={row.items.length > itemLimit ? seeAllAction : undefined}
      />
    );
  }

  return (
    <CardList
      ref={listRef}
      data={rows}
      keyExtractor={row => ('id' in row ? row.id : row.kind)}
      getItemType={row => ('id' in row ? row.kind : 'header')}
      renderItem={renderRow}
      ListHeaderComponent={<ResultsSummary countText={t('search.count', {count: resultCount})} />}
      ListEmptyComponent={
        <EmptyState
          icon="magnify-remove-outline"
          title={t('search.empty.title', {query})}
          message={t('search.empty.message')}
          action={{label: t('search.empty.action'), onPress: onClear}}
        />
      }
    />
  );
}
