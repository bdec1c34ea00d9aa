import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {SearchField} from '../../components/SearchField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {CatalogueGate} from '../../containers/CatalogueGate';
import {Screen} from '../../containers/Screen';
import type {ExploreFilters, ExploreKind} from '../../domain/exploreResults';
import {useComparedCourses} from '../../hooks/useComparedCourses';
import {useDeferredQuery} from '../../hooks/useDeferredQuery';
import type {TabParamList, TabScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {ExploreList} from './ExploreList';

const KINDS: ExploreKind[] = ['career', 'course', 'institution', 'resource'];
const EMPTY_FILTERS: Record<ExploreKind, ExploreFilters> = {
  career: {},
  course: {},
  institution: {},
  resource: {},
};

export function ExploreScreen({navigation, route}: TabScreenProps<'Explore'>): ReactNode {
  const {t} = useTranslation();
  const {width: windowWidth} = useWindowDimensions();
  const [comparedCourses] = useComparedCourses();
  const [kind, setKind] = useState<ExploreKind>('course');
  const [query, setQuery] = useState('');
  const [filtersByKind, setFiltersByKind] = useState(EMPTY_FILTERS);
  const [appliedParams, setAppliedParams] = useState<TabParamList['Explore']>();
  // Rendering the results never delays the typed letter.
  const deferredQuery = useDeferredQuery(query);

  if (route.params && route.params !== appliedParams) {
    const {kind: requestedKind, ...requestedFilters} = route.params;
    setAppliedParams(route.params);
    setKind(requestedKind);
    setQuery('');
    setFiltersByKind({...EMPTY_FILTERS, [requestedKind]: requestedFilters});
  }

  return (
    <Screen
      title={t('common.tabs.Explore')}
      headerActions={
        <Chip
          icon="compare-horizontal"
          label={
            comparedCourses.length > 0
              ? t('compare.titleWithCount', {courseCount: comparedCourses.length})
              : t('compare.title')
          }
          onPress={() => navigation.navigate('Compare')}
        />
      }
      headerControls={
        <>
          <SearchField
            placeholder={t(`explore.search.${kind}`)}
            value={query}
            onChangeText={setQuery}
          />
          {/* Long labels scroll, since a second line would stay pinned above the list. */}
          <ChipRow>
            <View style={{minWidth: windowWidth - 2 * spacing.lg}}>
              <SegmentedControl
                label={t('explore.kinds')}
                options={KINDS.map(value => ({value, label: t(`catalogue.kinds.${value}`)}))}
                value={kind}
                onChange={setKind}
              />
            </View>
          </ChipRow>
        </>
      }>
      <CatalogueGate>
        {catalogue => (
          <ExploreList
            key={kind}
            catalogue={catalogue}
            kind={kind}
            query={deferredQuery}
            filters={filtersByKind[kind]}
            onChangeFilters={filters => setFiltersByKind({...filtersByKind, [kind]: filters})}
            onClear={() => {
              setQuery('');
              setFiltersByKind({...filtersByKind, [kind]: {}});
            }}
          />
        )}
      </CatalogueGate>
    </Screen>
  );
}
