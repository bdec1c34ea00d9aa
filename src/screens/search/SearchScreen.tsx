import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordKind} from '../../api/types';
import {KindFilter} from '../../components/KindFilter';
import {SearchField} from '../../components/SearchField';
import {CatalogueGate} from '../../containers/CatalogueGate';
import {Screen} from '../../containers/Screen';
import {useCatalogue} from '../../context/CatalogueContext';
import {findSearchGroups} from '../../domain/searchGroups';
import {useDeferredQuery} from '../../hooks/useDeferredQuery';
import {useAppSelector} from '../../store/hooks';
import {selectRole} from '../../store/profile';
import {SearchResultList} from './SearchResultList';
import {SearchSuggestions} from './SearchSuggestions';

export function SearchScreen(): ReactNode {
  const {t} = useTranslation();
  const catalogue = useCatalogue();
  const role = useAppSelector(selectRole);
  const [text, setText] = useState('');
  const [selectedKind, setSelectedKind] = useState<RecordKind | null>(null);
  const query = useDeferredQuery(text.trim());
  const groups = useMemo(
    () => (catalogue && query !== '' ? findSearchGroups(catalogue, query, role) : []),
    [catalogue, query, role],
  );
  // A kind without a match must not hide the matches of other kinds.
  const activeKind = groups.some(({kind}) => kind === selectedKind) ? selectedKind : null;
  const listedGroups = useMemo(
    () => groups.filter(({kind}) => activeKind === null || kind === activeKind),
    [groups, activeKind],
  );

  function handleChangeText(newText: string): void {
    setText(newText);
    if (newText === '') {
      setSelectedKind(null);
    }
  }

  return (
    <Screen
      title={t('search.title')}
      headerControls={
        <>
          <SearchField
            autoFocus
            placeholder={t('home.search')}
            value={text}
            onChangeText={handleChangeText}
          />
          {groups.length > 1 && (
            <KindFilter groups={groups} value={activeKind} onChange={setSelectedKind} />
          )}
        </>
      }>
      <CatalogueGate>
        {() =>
          query === '' ? (
            <SearchSuggestions onSelect={setText} />
          ) : (
            <SearchResultList
              query={query}
              groups={listedGroups}
              onSelectKind={setSelectedKind}
              onClear={() => handleChangeText('')}
            />
          )
        }
      </CatalogueGate>
    </Screen>
  );
}
