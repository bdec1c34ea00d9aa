import type {Course, StudyField, SubjectCode, SubjectGroup} from '../api/types';
import {isUndergraduateCourse} from './eligibility';
import {createChosenSet} from './subjectChoice';
import {acceptsSubject, selectMissingGroups} from './subjectMatching';
import {areSubjectsExclusive, isElective, isMathematics} from './subjects';

// A smaller gain does not justify dropping a subject that the learner chose.
const MIN_GAIN_FRACTION = 0.02;

export interface SubjectSwap {
  removedSubjectCode: SubjectCode;
  addedSubjectCode: SubjectCode;
  /** Opened courses minus closed courses. */
  netGain: number;
  /** The fields whose open count changes, highest `netGain` first. A loss is negative. */
  fieldChanges: {field: StudyField; netGain: number}[];
}

/** Courses whose groups are equal once the subjects that no swap changes are accounted for. */
interface CourseBatch {
  groups: SubjectGroup[];
  courses: Course[];
}

function isSwappable(subjectCode: SubjectCode): boolean {
  return isMathematics(subjectCode) || isElective(subjectCode);
}

/** Thousands of courses share about a hundred batches, so each swap is tried once per batch. */
function batchCourses(
  courses: readonly Course[],
  fixedCodes: readonly SubjectCode[],
): CourseBatch[] {
  const fixedSet = createChosenSet(fixedCodes);
  const batchesByKey = new Map<string, CourseBatch>();
  courses.filter(isUndergraduateCourse).forEach(course => {
    const groups = selectMissingGroups(course.requiredSubjects, fixedSet);
    const key = groups.map(group => group.anyOf.map(option => option.subjectCode).join()).join(';');
    const batch = batchesByKey.get(key);
    if (batch) {
      batch.courses.push(course);
    } else {
      batchesByKey.set(key, {groups, courses: [course]});
    }
  });
  return [...batchesByKey.values()];
}

/** The open course count with `keptCodes`, and the courses that each further subject adds. */
function countOpenCourses(
  batches: CourseBatch[],
  keptCodes: readonly SubjectCode[],
): {openCount: number; gainsBySubject: Map<SubjectCode, number>} {
  const keptSet = createChosenSet(keptCodes);
  const gainsBySubject = new Map<SubjectCode, number>();
  let openCount = 0;
  for (const {groups, courses} of batches) {
    const missingGroups = selectMissingGroups(groups, keptSet);
    if (missingGroups.length === 0) {
      openCount += courses.length;
    }
    for (const subjectCode of new Set(missingGroups[0]?.anyOf.map(option => option.subjectCode))) {
      if (missingGroups.every(group => acceptsSubject(group, subjectCode))) {
        gainsBySubject.set(subjectCode, (gainsBySubject.get(subjectCode) ?? 0) + courses.length);
      }
    }
  }
  return {openCount, gainsBySubject};
}

function listFieldChanges(
  batches: CourseBatch[],
  currentCodes: readonly SubjectCode[],
  swappedCodes: readonly SubjectCode[],
): SubjectSwap['fieldChanges'] {
  const currentSet = createChosenSet(currentCodes);
  const swappedSet = createChosenSet(swappedCodes);
  const gainsByField = new Map<StudyField, number>();
  for (const {groups, courses} of batches) {
    const wasOpen = selectMissingGroups(groups, currentSet).length === 0;
    const isOpen = selectMissingGroups(groups, swappedSet).length === 0;
    if (wasOpen !== isOpen) {
      courses.forEach(({field}) =>
        gainsByField.set(field, (gainsByField.get(field) ?? 0) + (isOpen ? 1 : -1)),
      );
    }
  }
  return [...gainsByField]
    .map(([field, netGain]) => ({field, netGain}))
    .filter(({netGain}) => netGain !== 0)
    .sort((left, right) => right.netGain - left.netGain);
}

/**
 * The replacement of the mathematics subject, or of one elective, that leaves the most
 * undergraduate courses open. Returns null if no replacement gains any.
 */
export function findBestSubjectSwap(
  courses: readonly Course[],
  subjectCodes: readonly SubjectCode[],
): SubjectSwap | null {
  const batches = batchCourses(
    courses,
    subjectCodes.filter(code => !isSwappable(code)),
  );
  const currentOpenCount = countOpenCourses(batches, subjectCodes).openCount;

  const swaps = subjectCodes.filter(isSwappable).flatMap(removedSubjectCode => {
    const keptCodes = subjectCodes.filter(code => code !== removedSubjectCode);
    const isSameCategory = isMathematics(removedSubjectCode) ? isMathematics : isElective;
    const {openCount, gainsBySubject} = countOpenCourses(batches, keptCodes);
    return [...gainsBySubject]
      .filter(
        ([code]) =>
          isSameCategory(code) && !keptCodes.some(keptCode => areSubjectsExclusive(keptCode, code)),
      )
      .map(([addedSubjectCode, gain]) => ({
        removedSubjectCode,
        addedSubjectCode,
        netGain: openCount + gain - currentOpenCount,
      }));
  });
  const [bestSwap] = swaps.sort((left, right) => right.netGain - left.netGain);
  if (!bestSwap || bestSwap.netGain <= 0) {
    return null;
  }
  const swappedCodes = subjectCodes.map(code =>
    code === bestSwap.removedSubjectCode ? bestSwap.addedSubjectCode : code,
  );
  return {...bestSwap, fieldChanges: listFieldChanges(batches, subjectCodes, swappedCodes)};
}

/** `totalCount` is the number of undergraduate courses. */
export function isSwapSignificant(swap: Pick<SubjectSwap, 'netGain'>, totalCount: number): boolean {
  return swap.netGain >= totalCount * MIN_GAIN_FRACTION;
}
