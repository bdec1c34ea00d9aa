import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Bursary} from '../../api/types';
import {AppText} from '../../components/AppText';
import {CardList} from '../../components/CardList';
import {NoResults} from '../../components/NoResults';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {BursaryCard} from '../../containers/recordCards/BursaryCard';
import {ResultsSummary} from '../../containers/ResultsSummary';
import {useToday} from '../../context/TodayContext';
import type {Catalogue} from '../../domain/catalogue';
import {
  filterBursaries,
  groupBursaries,
  type BursaryFilters,
  type BursarySectionName,
} from '../../domain/funding';
import {searchRecords} from '../../domain/search';
import {useCatalogueRefreshControl} from '../../hooks/useCatalogueRefreshControl';
import {useScrollReset} from '../../hooks/useScrollReset';
import {layout, spacing} from '../../theme';
import {FeaturedBursaryCard} from './FeaturedBursaryCard';
import {FundingFilters} from './FundingFilters';

type Row = BursarySectionName | Bursary;

interface BursaryListProps {
  catalogue: Catalogue;
  query: string;
  filters: BursaryFilters;
  onChangeFilters: (filters: BursaryFilters) => void;
  onClear: () => void;
}

function BursarySectionHeader({name}: {name: BursarySectionName}): ReactNode {
  const {t} = useTranslation();
  return (
    <View>
      <SectionHeader title={t(`funding.sections.${name}.title`)} />
      {name !== 'current' && (
        <AppText tone="neutral">{t(`funding.sections.${name}.message`)}</AppText>
      )}
    </View>
  );
}

function renderRow({item}: {item: Row}): ReactElement {
  return typeof item === 'string' ? (
    <BursarySectionHeader name={item} />
  ) : (
    <BursaryCard bursary={item} />
  );
}

export function BursaryList({
  catalogue,
  query,
  filters,
  onChangeFilters,
  onClear,
}: BursaryListProps): ReactNode {
  const {t} = useTranslation();
  const {sastDate} = useToday();
  const refreshControl = useCatalogueRefreshControl();
  const listRef = useScrollReset<Row>(query, filters);

  const {matchCount, featuredBursaries, rows} = useMemo(() => {
    const matches = filterBursaries(searchRecords(catalogue, 'bursary', query), filters, sastDate);
    const isUnfiltered = query === '' && !Object.values(filters).some(Boolean);
    const featured = isUnfiltered ? matches.filter(bursary => bursary.isFeatured) : [];
    const sections = groupBursaries(
      matches.filter(bursary => !featured.includes(bursary)),
      sastDate,
    );
    return {
      matchCount: matches.length,
      featuredBursaries: featured,
      rows: sections.flatMap<Row>(({name, bursaries}) => [name, ...bursaries]),
    };
  }, [catalogue, query, filters, sastDate]);

  return (
    <CardList
      ref={listRef}
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      renderItem={renderRow}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={layout.stack}>
          <FundingFilters filters={filters} onChange={onChangeFilters} />
          <ResultsSummary countText={t('funding.count', {count: matchCount})} />
          {featuredBursaries.map(bursary => (
            <FeaturedBursaryCard key={bursary.id} bursary={bursary} />
          ))}
        </View>
      }
      ListEmptyComponent={matchCount === 0 ? <NoResults onClear={onClear} /> : null}
      ListFooterComponent={
        filters.isOpenNow || filters.isClosingSoon ? (
          <View style={styles.footer}>
            <Notice
              tone="info"
              message={t('funding.filters.publishedDatesOnly')}
              action={{
                label: t('common.seeAll'),
                onPress: () =>
                  onChangeFilters({...filters, isOpenNow: false, isClosingSoon: false}),
              }}
            />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.md},
});
