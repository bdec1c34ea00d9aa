import {useMemo} from 'react';

import {useCatalogue} from '../context/CatalogueContext';
import {calculateInterestScores} from '../domain/assessment';
import {rankCareers, type CareerMatch} from '../domain/careerRanking';
import {selectLatestCompletedRun} from '../store/assessmentRuns';
import {useAppSelector} from '../store/hooks';

/** Returns the latest completed run's top ten matches; empty without a run or a catalogue. */
export function useCareerMatches(): CareerMatch[] {
  const careers = useCatalogue()?.careers;
  const answers = useAppSelector(selectLatestCompletedRun)?.answers;
  return useMemo(
    () => (careers && answers ? rankCareers(careers, calculateInterestScores(answers)) : []),
    [careers, answers],
  );
}
