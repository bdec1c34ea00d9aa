import {useScrollToTop} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {CardList} from '../../components/CardList';
import {NoResults} from '../../components/NoResults';
import {CatalogueFilterChips, type FilterName} from '../../containers/CatalogueFilterChips';
import {RecordCard} from '../../containers/recordCards/RecordCard';
import {ResultsSummary} from '../../containers/ResultsSummary';
import type {Catalogue, CatalogueRecord} from '../../domain/catalogue';
import {
  findExploreResults,
  type ExploreFilters,
  type ExploreKind,
} from '../../domain/exploreResults';
import {useCatalogueRefreshControl} from '../../hooks/useCatalogueRefreshControl';
import {useEligibility} from '../../hooks/useEligibility';
import {useScrollReset} from '../../hooks/useScrollReset';
import {useAppSelector} from '../../store/hooks';
import {selectRole} from '../../store/profile';
import {layout, spacing} from '../../theme';

const FILTER_NAMES: Record<ExploreKind, FilterName[]> = {
  career: ['field'],
  course: ['country', 'isQualified', 'field', 'qualType', 'province', 'institutionType'],
  institution: ['institutionType', 'country', 'province'],
  resource: ['topic'],
};

interface ExploreListProps {
  catalogue: Catalogue;
  kind: ExploreKind;
  query: string;
  filters: ExploreFilters;
  onChangeFilters: (filters: ExploreFilters) => void;
  onClear: () => void;
}

export function ExploreList({
  catalogue,
  kind,
  query,
  filters,
  onChangeFilters,
  onClear,
}: ExploreListProps): ReactNode {
  const {t} = useTranslation();
  const role = useAppSelector(selectRole);
  const eligibilityByCourseId = useEligibility();
  const refreshControl = useCatalogueRefreshControl();
  const listRef = useScrollReset<CatalogueRecord>(query, filters);
  useScrollToTop(listRef);
  const [showsHiddenCourses, setShowsHiddenCourses] = useState(false);
  const results = useMemo(
    () => findExploreResults(catalogue, {kind, query, filters, role, eligibilityByCourseId}),
    [catalogue, kind, query, filters, role, eligibilityByCourseId],
  );
  const records = useMemo(
    () => (showsHiddenCourses ? [...results.records, ...results.hiddenCourses] : results.records),
    [results, showsHiddenCourses],
  );
  const hiddenCourseCount = showsHiddenCourses ? 0 : results.hiddenCourses.length;

  return (
    <CardList
      ref={listRef}
      data={records}
      keyExtractor={record => record.id}
      renderItem={({item}) => <RecordCard kind={kind} id={item.id} />}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={layout.tightStack}>
          <CatalogueFilterChips
            names={FILTER_NAMES[kind]}
            filters={filters}
            onChange={onChangeFilters}
          />
          <ResultsSummary
            countText={t(kind === 'course' ? 'catalogue.courseCount' : `explore.counts.${kind}`, {
              count: records.length,
            })}
          />
        </View>
      }
      ListEmptyComponent={<NoResults onClear={onClear} />}
      ListFooterComponent={
        hiddenCourseCount > 0 ? (
          <Button
            variant="outlined"
            isCompact
            label={t('explore.showPostgraduate', {count: hiddenCourseCount})}
            onPress={() => setShowsHiddenCourses(true)}
            style={styles.footer}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.sm},
  footer: {marginTop: spacing.md},
});
