import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CardList} from '../../components/CardList';
import {Notice} from '../../components/Notice';
import {CatalogueGate} from '../../containers/CatalogueGate';
import {ResultsSummary} from '../../containers/ResultsSummary';
import {Screen} from '../../containers/Screen';
import {calculateAps, getApsWarnings} from '../../domain/aps';
import type {Catalogue} from '../../domain/catalogue';
import type {Mark} from '../../domain/subjects';
import {listUniversityScores} from '../../domain/universityScores';
import {selectCalculatorMarks, selectHasUnsavedMarks} from '../../store/apsDraft';
import {useAppSelector} from '../../store/hooks';
import {layout} from '../../theme';
import {ApsWarnings} from './ApsWarnings';
import {MissingMarks} from './MissingMarks';
import {UniversityScoreCard} from './UniversityScoreCard';

function ScoreList({catalogue, marks}: {catalogue: Catalogue; marks: Mark[]}): ReactNode {
  const {t} = useTranslation();
  const hasUnsavedMarks = useAppSelector(selectHasUnsavedMarks);
  const scores = useMemo(() => listUniversityScores(catalogue, marks), [catalogue, marks]);
  return (
    <CardList
      data={scores}
      keyExtractor={({institution}) => institution.id}
      renderItem={({item}) => <UniversityScoreCard {...item} />}
      ListHeaderComponent={
        <View style={layout.stack}>
          <Notice
            tone="info"
            title={hasUnsavedMarks ? t('aps.universities.unsaved') : undefined}
            message={t('aps.universities.introduction')}
          />
          <ApsWarnings warnings={getApsWarnings(marks)} />
          <ResultsSummary countText={t('aps.universities.count', {count: scores.length})} />
        </View>
      }
    />
  );
}

/** Scores the marks in the calculator, which are the saved ones unless the user has edited them. */
export function UniversityScoresScreen(): ReactNode {
  const {t} = useTranslation();
  const marks = useAppSelector(selectCalculatorMarks);
  return (
    <Screen title={t('aps.universities.title')}>
      {calculateAps(marks).isComplete ? (
        <CatalogueGate>
          {catalogue => <ScoreList catalogue={catalogue} marks={marks} />}
        </CatalogueGate>
      ) : (
        <MissingMarks marks={marks} />
      )}
    </Screen>
  );
}
