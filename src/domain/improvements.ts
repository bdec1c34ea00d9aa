// "2% more in Mathematics opens 37 more courses".
import type {Course} from '../api/types';
import {MAXIMUM_PERCENT} from './aps';
import {type EligibilityStatus, evaluateCourses} from './eligibility';
import {createMarkIncrease, type MarkIncrease} from './markIncreases';
import {type Mark, raiseMark} from './subjects';

/** In percentage points: the width of one achievement level. */
export const MAXIMUM_SUGGESTED_INCREASE = 10;

export interface Improvement extends MarkIncrease {
  /** The courses whose status changes from notQualified to qualified. */
  openedCourses: Course[];
}

export function addMaximumIncrease({subjectCode, percent}: Mark): Mark {
  return {subjectCode, percent: Math.min(percent + MAXIMUM_SUGGESTED_INCREASE, MAXIMUM_PERCENT)};
}

function selectByStatus(
  courses: readonly Course[],
  marks: readonly Mark[],
  status: EligibilityStatus,
): Course[] {
  const eligibilityByCourseId = evaluateCourses(courses, marks);
  return courses.filter(course => eligibilityByCourseId.get(course.id)?.status === status);
}

/** The only courses that an improvement can open, which makes `findSubjectImprovement` faster. */
export function selectImprovableCourses(
  courses: readonly Course[],
  marks: readonly Mark[],
): Course[] {
  const scoredCourses = courses.filter(course => course.minAps !== null);
  const reachableCourses = selectByStatus(
    scoredCourses,
    marks.map(addMaximumIncrease),
    'qualified',
  );
  return selectByStatus(reachableCourses, marks, 'notQualified');
}

/** Drops nulls and sorts by opened courses per percentage point, then by opened courses. */
export function rankImprovements(improvements: readonly (Improvement | null)[]): Improvement[] {
  return improvements
    .filter(improvement => improvement !== null)
    .sort(
      (left, right) =>
        right.openedCourses.length / right.increase - left.openedCourses.length / left.increase ||
        right.openedCourses.length - left.openedCourses.length,
    );
}

/** The best-ranked increase of `mark`, one of `marks`, or null if no increase opens a course. */
export function findSubjectImprovement(
  courses: readonly Course[],
  marks: readonly Mark[],
  mark: Mark,
): Improvement | null {
  const improvements: Improvement[] = [];
  let openedCourses = selectByStatus(courses, marks, 'notQualified');
  // A smaller increase opens a subset of the courses, so each step evaluates only the last result.
  for (let percent = addMaximumIncrease(mark).percent; percent > mark.percent; percent--) {
    openedCourses = selectByStatus(
      openedCourses,
      raiseMark(marks, {subjectCode: mark.subjectCode, percent}),
      'qualified',
    );
    if (openedCourses.length === 0) {
      break;
    }
    improvements.push({...createMarkIncrease(mark, percent), openedCourses});
  }
  return rankImprovements(improvements)[0] ?? null;
}
