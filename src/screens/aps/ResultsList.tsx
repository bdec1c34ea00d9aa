import {memo, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Course} from '../../api/types';
import {AppText} from '../../components/AppText';
import {CardList} from '../../components/CardList';
import {CatalogueFilterChips, type FilterName} from '../../containers/CatalogueFilterChips';
import {CourseCard} from '../../containers/recordCards/CourseCard';
import {ResultsSummary} from '../../containers/ResultsSummary';
import type {Catalogue} from '../../domain/catalogue';
import {filterCourses, type CourseFilters} from '../../domain/catalogueFilters';
import {
  COURSE_GROUP_NAMES,
  groupCourses,
  intersectCourseGroups,
  sortQualifiedCourses,
  type CourseGroupName,
  type CourseOrder,
} from '../../domain/courseGroups';
import type {EligibilityByCourseId} from '../../domain/eligibility';
import {searchRecords} from '../../domain/search';
import type {Mark} from '../../domain/subjects';
import {useCatalogueRefreshControl} from '../../hooks/useCatalogueRefreshControl';
import {useScrollReset} from '../../hooks/useScrollReset';
import {layout} from '../../theme';
import {EmptyGroup} from './EmptyGroup';
import {GroupSelector} from './GroupSelector';
import {OrderChip} from './OrderChip';
import {ResultsOverview} from './ResultsOverview';
import {useImprovements} from './useImprovements';

const FILTER_NAMES: FilterName[] = ['field', 'province', 'institutionId', 'qualType'];

interface ResultsListProps {
  catalogue: Catalogue;
  marks: readonly Mark[];
  eligibility: EligibilityByCourseId;
  query: string;
  onChangeQuery: (query: string) => void;
}

function renderCourse({item}: {item: Course}): ReactElement {
  return <CourseCard course={item} />;
}

export const ResultsList = memo((props: ResultsListProps): ReactNode => {
  const {catalogue, marks, eligibility, query, onChangeQuery} = props;
  const {t} = useTranslation();
  const refreshControl = useCatalogueRefreshControl();
  const listRef = useScrollReset<Course>(query);
  const [selectedName, setSelectedName] = useState<CourseGroupName | null>(null);
  const [filters, setFilters] = useState<CourseFilters>({});
  const [order, setOrder] = useState<CourseOrder>('closestMatch');
  const improvements = useImprovements(catalogue.courses, marks);

  const allGroups = useMemo(
    () => groupCourses(catalogue.courses, marks, eligibility),
    [catalogue, marks, eligibility],
  );
  const sortedGroups = useMemo(
    () => ({
      ...allGroups,
      qualified: sortQualifiedCourses(allGroups.qualified, order, eligibility),
    }),
    [allGroups, order, eligibility],
  );
  const matchingCourses = useMemo(
    () => filterCourses(catalogue, searchRecords(catalogue, 'course', query), filters),
    [catalogue, query, filters],
  );
  const groups = useMemo(
    () => intersectCourseGroups(sortedGroups, matchingCourses),
    [sortedGroups, matchingCourses],
  );
  const groupName =
    selectedName ?? COURSE_GROUP_NAMES.find(name => groups[name].length > 0) ?? 'qualified';
  const isFiltered = query !== '' || Object.values(filters).some(Boolean);

  function clearFilters(): void {
    setFilters({});
    onChangeQuery('');
  }

  return (
    <CardList
      ref={listRef}
      data={groups[groupName]}
      keyExtractor={course => course.id}
      renderItem={renderCourse}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={layout.stack}>
          {/* The overview would push a search's results under the keyboard. */}
          {query === '' && (
            <ResultsOverview
              catalogue={catalogue}
              marks={marks}
              qualifiedCount={allGroups.qualified.length}
              improvements={improvements}
            />
          )}
          <GroupSelector groups={groups} value={groupName} onChange={setSelectedName} />
          <View style={layout.tightStack}>
            <AppText tone="neutral">{t(`aps.groups.${groupName}.description`)}</AppText>
            <CatalogueFilterChips
              names={FILTER_NAMES}
              courses={allGroups[groupName]}
              filters={filters}
              onChange={setFilters}>
              {groupName === 'qualified' && <OrderChip order={order} onChange={setOrder} />}
            </CatalogueFilterChips>
            <ResultsSummary
              countText={t('catalogue.courseCount', {count: groups[groupName].length})}
            />
          </View>
        </View>
      }
      ListEmptyComponent={
        <EmptyGroup
          matchingCourses={isFiltered ? matchingCourses : null}
          onClearFilters={clearFilters}
        />
      }
    />
  );
});
