import {weakMapMemoize} from '@reduxjs/toolkit';

import {useCatalogue} from '../context/CatalogueContext';
import {evaluateCourses, type Eligibility} from '../domain/eligibility';
import {selectEligibilityMarks} from '../store/apsResults';
import {useAppSelector} from '../store/hooks';

// Every screen and list row shares one evaluation per catalogue and set of marks.
const evaluateCoursesOnce = weakMapMemoize(evaluateCourses);

/** Returns eligibility by course id; null without a catalogue or a complete saved result. */
export function useEligibility(): Map<string, Eligibility> | null {
  const catalogue = useCatalogue();
  const marks = useAppSelector(selectEligibilityMarks);
  return catalogue && marks && evaluateCoursesOnce(catalogue.courses, marks);
}
