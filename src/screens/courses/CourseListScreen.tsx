import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Course} from '../../api/types';
import {CardList} from '../../components/CardList';
import {NoResults} from '../../components/NoResults';
import {SearchField} from '../../components/SearchField';
import {CatalogueFilterChips, type FilterName} from '../../containers/CatalogueFilterChips';
import {CatalogueGate} from '../../containers/CatalogueGate';
import {CourseCard} from '../../containers/recordCards/CourseCard';
import {ResultsSummary} from '../../containers/ResultsSummary';
import {Screen} from '../../containers/Screen';
import {useCatalogue} from '../../context/CatalogueContext';
import {findRecord} from '../../domain/catalogue';
import {filterCourses, type CourseFilters} from '../../domain/catalogueFilters';
import {searchRecords} from '../../domain/search';
import {useCatalogueRefreshControl} from '../../hooks/useCatalogueRefreshControl';
import {useDeferredQuery} from '../../hooks/useDeferredQuery';
import {useEligibility} from '../../hooks/useEligibility';
import {useScrollReset} from '../../hooks/useScrollReset';
import type {RootScreenProps} from '../../navigation/types';
import {layout} from '../../theme';

/** Leaves out Province when every course is at one institution. */
function listFilterNames(courses: Course[]): FilterName[] {
  const names: FilterName[] = ['isQualified', 'field', 'qualType'];
  const institutionCount = new Set(courses.map(course => course.institutionId)).size;
  return institutionCount > 1 ? [...names, 'province'] : names;
}

/** Without a query, the courses keep the order of `courseIds`. */
export function CourseListScreen({route}: RootScreenProps<'CourseList'>): ReactNode {
  const {title, courseIds} = route.params;
  const {t} = useTranslation();
  const catalogue = useCatalogue();
  const eligibilityByCourseId = useEligibility();
  const refreshControl = useCatalogueRefreshControl();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<CourseFilters>({});
  const deferredQuery = useDeferredQuery(query);
  const listRef = useScrollReset<Course>(deferredQuery, filters);

  const listedCourses = useMemo(
    () => (catalogue ? courseIds.flatMap(id => findRecord(catalogue, 'course', id) ?? []) : []),
    [catalogue, courseIds],
  );
  const courses = useMemo(() => {
    if (catalogue === null) {
      return [];
    }
    const includedIds = new Set(courseIds);
    const matches =
      deferredQuery.trim() === ''
        ? listedCourses
        : searchRecords(catalogue, 'course', deferredQuery).filter(({id}) => includedIds.has(id));
    return filterCourses(catalogue, matches, filters, eligibilityByCourseId);
  }, [catalogue, courseIds, listedCourses, deferredQuery, filters, eligibilityByCourseId]);

  function clearFilters(): void {
    setQuery('');
    setFilters({});
  }

  return (
    <Screen
      title={title}
      headerControls={
        <SearchField
          placeholder={t('explore.search.course')}
          value={query}
          onChangeText={setQuery}
        />
      }>
      <CatalogueGate>
        {() => (
          <CardList
            ref={listRef}
            data={courses}
            keyExtractor={course => course.id}
            renderItem={({item}) => <CourseCard course={item} />}
            refreshControl={refreshControl}
            ListHeaderComponent={
              <View style={layout.tightStack}>
                <CatalogueFilterChips
                  names={listFilterNames(listedCourses)}
                  courses={listedCourses}
                  filters={filters}
                  onChange={setFilters}
                />
                <ResultsSummary countText={t('catalogue.courseCount', {count: courses.length})} />
              </View>
            }
            ListEmptyComponent={<NoResults onClear={clearFilters} />}
          />
        )}
      </CatalogueGate>
    </Screen>
  );
}
