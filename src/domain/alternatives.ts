import type {Course} from '../api/types';
import {getMaximumScore} from './admissionScore';
import {calculateAps, MAXIMUM_APS} from './aps';
import {evaluateCourses, isUndergraduateCourse, type Requirement} from './eligibility';
import {addMaximumIncrease, MAXIMUM_SUGGESTED_INCREASE} from './improvements';
import {getPassType, isPassTypeMet, type PassType} from './passType';
import {BAND_WIDTH} from './pointsScales';
import {getMinimumPercent} from './subjectMatching';
import type {Mark} from './subjects';

const MAXIMUM_NEAR_MISS_LEVELS = 3;

export interface AlternativeCourses {
  /** Undergraduate "Check institution" courses whose known requirements are met. */
  checkInstitution: Course[];
  /** Nearest first. */
  nearMisses: Course[];
  /** NC(V) programmes and occupational certificates. */
  noApsRoutes: Course[];
}

/** The size of a gap in achievement levels, so that gaps on different scales can be added. */
function estimateMissingLevels(requirement: Requirement, reachablePassType: PassType): number {
  switch (requirement.kind) {
    case 'score':
      return (requirement.shortfall * MAXIMUM_APS) / getMaximumScore(requirement.method);
    case 'subject': {
      const {option, mark} = requirement;
      const increase = mark ? getMinimumPercent(option) - mark.percent : Infinity;
      return increase <= MAXIMUM_SUGGESTED_INCREASE ? increase / BAND_WIDTH : Infinity;
    }
    case 'passType':
      return isPassTypeMet(requirement.required, reachablePassType) ? 1 : Infinity;
  }
}

function isNoApsRoute(course: Course): boolean {
  return (
    course.minAps === null &&
    (course.qualType === 'nc_v' || course.qualType === 'occupationalCertificate')
  );
}

/** The courses to show below the qualifying ones. Incomplete marks give only `noApsRoutes`. */
export function selectAlternativeCourses(
  courses: readonly Course[],
  marks: readonly Mark[],
): AlternativeCourses {
  const undergraduateCourses = calculateAps(marks).isComplete
    ? courses.filter(isUndergraduateCourse)
    : [];
  const eligibilityByCourseId = evaluateCourses(undergraduateCourses, marks);
  const reachablePassType = getPassType(marks.map(addMaximumIncrease));

  const checkInstitution: Course[] = [];
  const nearMisses: {course: Course; missingLevels: number}[] = [];
  for (const course of undergraduateCourses) {
    const eligibility = eligibilityByCourseId.get(course.id);
    if (eligibility?.status === 'checkInstitution' && eligibility.unmetRequirements.length === 0) {
      checkInstitution.push(course);
    } else if (eligibility?.status === 'notQualified') {
      const missingLevels = eligibility.unmetRequirements.reduce(
        (total, requirement) => total + estimateMissingLevels(requirement, reachablePassType),
        0,
      );
      if (missingLevels <= MAXIMUM_NEAR_MISS_LEVELS) {
        nearMisses.push({course, missingLevels});
      }
    }
  }
  nearMisses.sort((left, right) => left.missingLevels - right.missingLevels);
  return {
    checkInstitution,
    nearMisses: nearMisses.map(({course}) => course),
    noApsRoutes: courses.filter(isNoApsRoute),
  };
}
