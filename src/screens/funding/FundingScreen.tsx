import {useLayoutEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SearchField} from '../../components/SearchField';
import {CatalogueGate} from '../../containers/CatalogueGate';
import {Screen} from '../../containers/Screen';
import type {BursaryFilters} from '../../domain/funding';
import {useDeferredQuery} from '../../hooks/useDeferredQuery';
import type {TabScreenProps} from '../../navigation/types';
import {BursaryList} from './BursaryList';

export function FundingScreen({route: {params}}: TabScreenProps<'Funding'>): ReactNode {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredQuery(query);
  const [filters, setFilters] = useState<BursaryFilters>({});

  function resetSearch(initialFilters: BursaryFilters): void {
    setQuery('');
    setFilters(initialFilters);
  }

  useLayoutEffect(() => {
    if (params) {
      resetSearch(params);
    }
  }, [params]);

  return (
    <Screen
      title={t('common.tabs.Funding')}
      headerControls={
        <SearchField placeholder={t('funding.search')} value={query} onChangeText={setQuery} />
      }>
      <CatalogueGate>
        {catalogue => (
          <BursaryList
            catalogue={catalogue}
            query={deferredQuery.trim()}
            filters={filters}
            onChangeFilters={setFilters}
            onClear={() => resetSearch({})}
          />
        )}
      </CatalogueGate>
    </Screen>
  );
}
