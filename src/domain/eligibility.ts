import type {
  Course,
  CourseCondition,
  ScoringMethod,
  SubjectGroup,
  SubjectOption,
} from '../api/types';
import {createScoreCalculator, type ScoreCalculator} from './admissionScore';
import {calculateAps, getAchievementLevel} from './aps';
import {isPostgraduateCourse} from './catalogueFilters';
import {
  getPassType,
  isPassTypeMet,
  type PassType,
  REQUIRED_PASS_TYPES,
  type RequiredPassType,
} from './passType';
import {SCORING_METHODS} from './scoringMethods';
import {indexMarks, type MarksBySubject, matchGroup} from './subjectMatching';
import type {Mark} from './subjects';

interface ScoreRequirement {
  kind: 'score';
  method: ScoringMethod;
  minimum: number;
  /** Null without marks, or when marks alone do not determine the score. */
  actual: number | null;
  /** 0 unless `actual` is below `minimum`. */
  shortfall: number;
}

export interface SubjectRequirement {
  kind: 'subject';
  group: SubjectGroup;
  /** The first met option, else the taken option closest to its minimum, else the first option. */
  option: SubjectOption;
  mark: Mark | null;
}

interface PassTypeRequirement {
  kind: 'passType';
  required: RequiredPassType;
  /** Null without marks. */
  actual: PassType | null;
}

export type Requirement = ScoreRequirement | SubjectRequirement | PassTypeRequirement;

/** `isMet` is null when it is unknown: there are no marks, or the score cannot be computed. */
export type CheckedRequirement = Requirement & {isMet: boolean | null};

export type EligibilityStatus = 'qualified' | 'notQualified' | 'checkInstitution';

export interface Eligibility {
  status: EligibilityStatus;
  /** By the course's `scoringMethod`. Null if it cannot be computed or does not apply. */
  score: number | null;
  minimumScore: number | null;
  /** In the order score, subjects, pass type. */
  unmetRequirements: CheckedRequirement[];
}

export type EligibilityByCourseId = ReadonlyMap<string, Eligibility>;

/** The fields of a course that state its requirements on marks. */
export type AdmissionRules = Pick<
  Course,
  | 'qualType'
  | 'scoringMethod'
  | 'minAps'
  | 'minApsWithMathsLiteracy'
  | 'minApsWithTechnicalMaths'
  | 'requiredSubjects'
>;

/** Shared by the TVET, postgraduate and MBA courses, which have no requirement on marks. */
const UNASSESSED_ELIGIBILITY: Eligibility = {
  status: 'checkInstitution',
  score: null,
  minimumScore: null,
  unmetRequirements: [],
};

/** The values that depend only on the marks, computed once for all courses. */
interface Applicant {
  marks: readonly Mark[];
  marksBySubject: MarksBySubject;
  passType: PassType;
  isComplete: boolean;
  scoreCalculators: Partial<Record<ScoringMethod, ScoreCalculator>>;
}

function createApplicant(marks: readonly Mark[]): Applicant {
  return {
    marks,
    marksBySubject: indexMarks(marks),
    passType: getPassType(marks),
    isComplete: calculateAps(marks).isComplete,
    scoreCalculators: {},
  };
}

/** A degree, diploma or higher certificate: the courses that need an NSC pass type. */
export function isUndergraduateCourse(course: Pick<Course, 'qualType'>): boolean {
  return Boolean(REQUIRED_PASS_TYPES[course.qualType]);
}

export function getMinimumScore(
  course: AdmissionRules,
  marksBySubject: MarksBySubject,
): number | null {
  if (course.minAps === null) {
    return null;
  }
  if (marksBySubject.has('MATH_LIT')) {
    return course.minApsWithMathsLiteracy ?? course.minAps;
  }
  if (marksBySubject.has('TECH_MATH')) {
    return course.minApsWithTechnicalMaths ?? course.minAps;
  }
  return course.minAps;
}

/** The course's own groups, and its scoring method's Life Orientation minimum. */
export function listSubjectGroups(course: AdmissionRules): readonly SubjectGroup[] {
  const minPercent = SCORING_METHODS[course.scoringMethod]?.minLifeOrientationPercent;
  if (minPercent === undefined) {
    return course.requiredSubjects;
  }
  const minLevel = getAchievementLevel(minPercent);
  const isAlreadyRequired = course.requiredSubjects.some(group =>
    group.anyOf.every(option => option.subjectCode === 'LO' && option.minLevel >= minLevel),
  );
  return isAlreadyRequired
    ? course.requiredSubjects
    : [...course.requiredSubjects, {anyOf: [{subjectCode: 'LO', minLevel}]}];
}

function calculateCourseScore(course: Course, applicant: Applicant): number | null {
  const calculateScore = (applicant.scoreCalculators[course.scoringMethod] ??=
    createScoreCalculator(course.scoringMethod, applicant.marks));
  return calculateScore(course.requiredSubjects);
}

function calculateShortfall(minimum: number, actual: number | null): number {
  // Rounding removes the binary error of a difference such as 30.4 - 30.1.
  return actual === null || actual >= minimum ? 0 : Math.round((minimum - actual) * 100) / 100;
}

/** The scope 'unmet' avoids building and then filtering a full list for every course. */
function checkRequirements(
  course: Course,
  applicant: Applicant,
  score: number | null,
  minimum: number | null,
  scope: 'all' | 'unmet',
): CheckedRequirement[] {
  const requirements: CheckedRequirement[] = [];
  if (minimum !== null) {
    const isMet = score === null ? null : score >= minimum;
    if (isMet === false || scope === 'all') {
      const shortfall = calculateShortfall(minimum, score);
      const method = course.scoringMethod;
      requirements.push({kind: 'score', method, minimum, actual: score, shortfall, isMet});
    }
  }
  const groups = listSubjectGroups(course);
  // Indexed for the same reason as the loop in matchGroup.
  for (let index = 0; index < groups.length; index++) {
    const group = groups[index] as SubjectGroup;
    const {option, mark, isMet} = matchGroup(group, applicant.marksBySubject);
    if (!isMet || scope === 'all') {
      requirements.push({kind: 'subject', group, option, mark, isMet});
    }
  }
  const required = REQUIRED_PASS_TYPES[course.qualType];
  if (required) {
    const isMet = isPassTypeMet(required, applicant.passType);
    if (!isMet || scope === 'all') {
      requirements.push({kind: 'passType', required, actual: applicant.passType, isMet});
    }
  }
  // The copy drops the spare capacity that push allocates, which thousands of results would keep.
  return requirements.length > 0 ? requirements.slice() : requirements;
}

/** Whether a course with the condition can have the status `qualified`. */
const ALLOWS_QUALIFIED: Record<CourseCondition, boolean> = {
  any_language_group: true,
  n_of_m: true,
  conditional_route: true,
  unnamed_subject_minimums: false,
  unlisted_condition: false,
  selection_step: true,
  nbt: true,
  lower_discretionary_band: true,
  sources_disagree: true,
  phasing_out: true,
};

/** Whether the course has entry rules that its minimum score and subject groups do not express. */
export function hasUnencodedRequirements(course: Course): boolean {
  return (
    isPostgraduateCourse(course) ||
    // A condition from a newer server has no entry, and may be an entry rule.
    course.conditions.some(condition => !ALLOWS_QUALIFIED[condition])
  );
}

function evaluateApplicant(course: Course, applicant: Applicant): Eligibility {
  if (
    course.minAps === null &&
    course.requiredSubjects.length === 0 &&
    !isUndergraduateCourse(course)
  ) {
    return UNASSESSED_ELIGIBILITY;
  }
  const score = calculateCourseScore(course, applicant);
  const minimumScore = getMinimumScore(course, applicant.marksBySubject);
  const unmetRequirements = checkRequirements(course, applicant, score, minimumScore, 'unmet');

  let status: EligibilityStatus;
  if (score === null || minimumScore === null || !applicant.isComplete) {
    status = 'checkInstitution';
  } else if (unmetRequirements.length > 0) {
    status = 'notQualified';
  } else {
    status = hasUnencodedRequirements(course) ? 'checkInstitution' : 'qualified';
  }
  return {status, score, minimumScore, unmetRequirements};
}

function clearResult(requirement: CheckedRequirement): CheckedRequirement {
  return requirement.kind === 'passType'
    ? {...requirement, actual: null, isMet: null}
    : {...requirement, isMet: null};
}

/** Lists every requirement, met or not, in the order score, subjects, pass type. */
export function listRequirements(
  course: Course,
  marks: readonly Mark[] | null,
): CheckedRequirement[] {
  const applicant = createApplicant(marks ?? []);
  const score = marks && calculateCourseScore(course, applicant);
  const minimumScore = getMinimumScore(course, applicant.marksBySubject);
  const requirements = checkRequirements(course, applicant, score, minimumScore, 'all');
  return marks ? requirements : requirements.map(clearResult);
}

export function evaluateCourse(course: Course, marks: readonly Mark[]): Eligibility {
  return evaluateApplicant(course, createApplicant(marks));
}

/** Returns each course's eligibility by course id. */
export function evaluateCourses(
  courses: readonly Course[],
  marks: readonly Mark[],
): Map<string, Eligibility> {
  const applicant = createApplicant(marks);
  const eligibilityByCourseId = new Map<string, Eligibility>();
  courses.forEach(course =>
    eligibilityByCourseId.set(course.id, evaluateApplicant(course, applicant)),
  );
  return eligibilityByCourseId;
}
