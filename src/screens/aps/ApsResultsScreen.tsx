import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/IconButton';
import {SearchField} from '../../components/SearchField';
import {CatalogueGate} from '../../containers/CatalogueGate';
import {Screen} from '../../containers/Screen';
import {useDeferredQuery} from '../../hooks/useDeferredQuery';
import {useEligibility} from '../../hooks/useEligibility';
import {selectEligibilityMarks, selectLatestApsResult} from '../../store/apsResults';
import {useAppSelector} from '../../store/hooks';
import {MissingMarks} from './MissingMarks';
import {ResultsList} from './ResultsList';
import {useOpenCalculator} from './useOpenCalculator';

export function ApsResultsScreen(): ReactNode {
  const {t} = useTranslation();
  const openCalculator = useOpenCalculator();
  const result = useAppSelector(selectLatestApsResult);
  const marks = useAppSelector(selectEligibilityMarks);
  const eligibility = useEligibility();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredQuery(query.trim());

  return (
    <Screen
      title={t('aps.results.title')}
      headerActions={
        marks && (
          <IconButton
            icon="pencil-outline"
            label={t('aps.results.editMarks')}
            onPress={openCalculator}
          />
        )
      }
      headerControls={
        eligibility && (
          <SearchField
            placeholder={t('aps.results.search')}
            value={query}
            onChangeText={setQuery}
          />
        )
      }>
      {marks ? (
        <CatalogueGate>
          {catalogue =>
            eligibility && (
              <ResultsList
                // A new result starts again at the qualifying courses, unfiltered.
                key={result?.id}
                catalogue={catalogue}
                marks={marks}
                eligibility={eligibility}
                query={deferredQuery}
                onChangeQuery={setQuery}
              />
            )
          }
        </CatalogueGate>
      ) : (
        <MissingMarks marks={result?.subjects ?? []} />
      )}
    </Screen>
  );
}
