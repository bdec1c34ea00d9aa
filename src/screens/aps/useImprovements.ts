import {useEffect, useState} from 'react';

import type {Course} from '../../api/types';
import {
  findSubjectImprovement,
  rankImprovements,
  selectImprovableCourses,
  type Improvement,
} from '../../domain/improvements';
import type {Mark} from '../../domain/subjects';

// Longer than the screen transition, during which the list lays out its first rows.
const START_DELAY_MILLISECONDS = 400;
// One frame, in which pending touches and renders run.
const SLICE_INTERVAL_MILLISECONDS = 16;

/** Computes one subject per task, after the list has rendered. Returns null until it is done. */
export function useImprovements(
  courses: readonly Course[],
  marks: readonly Mark[],
): Improvement[] | null {
  const [result, setResult] = useState<{marks: readonly Mark[]; ranked: Improvement[]} | null>(
    null,
  );

  useEffect(() => {
    const improvements: (Improvement | null)[] = [];
    let timer = setTimeout(
      () => scheduleNextSubject(selectImprovableCourses(courses, marks)),
      START_DELAY_MILLISECONDS,
    );

    function scheduleNextSubject(improvableCourses: Course[]): void {
      const mark = marks[improvements.length];
      if (mark === undefined) {
        setResult({marks, ranked: rankImprovements(improvements)});
        return;
      }
      timer = setTimeout(() => {
        improvements.push(findSubjectImprovement(improvableCourses, marks, mark));
        scheduleNextSubject(improvableCourses);
      }, SLICE_INTERVAL_MILLISECONDS);
    }

    return () => clearTimeout(timer);
  }, [courses, marks]);

  return result?.marks === marks ? result.ranked : null;
}
