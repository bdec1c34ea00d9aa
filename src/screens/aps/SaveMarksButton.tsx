import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {useCatalogue} from '../../context/CatalogueContext';
import {calculateAps} from '../../domain/aps';
import {evaluateCourses} from '../../domain/eligibility';
import {countQualifiedCourses} from '../../domain/qualifiedCourses';
import type {Mark} from '../../domain/subjects';

const DEBOUNCE_MILLISECONDS = 500;

/** Null for incomplete marks, and until they stop changing, so that no keystroke waits for it. */
function useQualifiedCount(marks: readonly Mark[]): number | null {
  const courses = useCatalogue()?.courses;
  const [result, setResult] = useState<{marks: readonly Mark[]; count: number} | null>(null);
  useEffect(() => {
    if (!courses || !calculateAps(marks).isComplete) {
      return;
    }
    const timer = setTimeout(() => {
      // Only a course with a minimum score can have the status `qualified`.
      const scoredCourses = courses.filter(course => course.minAps !== null);
      setResult({marks, count: countQualifiedCourses(evaluateCourses(scoredCourses, marks))});
    }, DEBOUNCE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [courses, marks]);
  return result?.marks === marks ? result.count : null;
}

interface SaveMarksButtonProps {
  marks: readonly Mark[];
  onPress: () => void;
}

export function SaveMarksButton({marks, onPress}: SaveMarksButtonProps): ReactNode {
  const {t} = useTranslation();
  const count = useQualifiedCount(marks);
  const labelWithoutCount = t(
    calculateAps(marks).isComplete ? 'aps.calculator.saveAndSeeOptions' : 'aps.calculator.save',
  );
  return (
    <Button
      label={count ? t('aps.calculator.saveAndSee', {count}) : labelWithoutCount}
      onPress={onPress}
    />
  );
}
