// A Grade 9 learner has no marks yet: a course is open when each of its groups has a chosen subject.
import type {Course, StudyField, SubjectCode, SubjectGroup} from '../api/types';
import {isUndergraduateCourse} from './eligibility';
import {acceptsSubject, selectMissingGroups} from './subjectMatching';

/** `courseCount` courses need one of `subjectCodes`. */
export interface SubjectNeed {
  subjectCodes: SubjectCode[];
  courseCount: number;
}

export interface CourseAvailability {
  openCount: number;
  totalCount: number;
  closedCourses: Course[];
  /** The subjects whose absence closes courses, most common first. */
  missingSubjects: SubjectNeed[];
}

export interface FieldAvailability extends CourseAvailability {
  field: StudyField;
}

export interface SubjectChoiceAnalysis extends CourseAvailability {
  /** The fields that have undergraduate courses, largest first. */
  fields: FieldAvailability[];
}

interface CourseNeeds {
  course: Course;
  /** The course's missing groups, by their sorted subject codes. */
  needs: {key: string; subjectCodes: SubjectCode[]}[];
}

/** Life Orientation is compulsory, so it is part of every choice. */
export function createChosenSet(subjectCodes: readonly SubjectCode[]): ReadonlySet<SubjectCode> {
  return new Set([...subjectCodes, 'LO']);
}

/** "Mathematics" makes "Mathematics or Accounting" redundant, and so does a repeated group. */
function removeImpliedGroups(groups: SubjectGroup[]): SubjectGroup[] {
  if (groups.length < 2) {
    return groups;
  }
  const keptGroups: SubjectGroup[] = [];
  for (const group of [...groups].sort((left, right) => left.anyOf.length - right.anyOf.length)) {
    const isImplied = keptGroups.some(kept =>
      kept.anyOf.every(option => acceptsSubject(group, option.subjectCode)),
    );
    if (!isImplied) {
      keptGroups.push(group);
    }
  }
  return keptGroups;
}

function listCourseNeeds(
  courses: readonly Course[],
  chosenCodes: readonly SubjectCode[],
): CourseNeeds[] {
  const chosenSet = createChosenSet(chosenCodes);
  return courses.filter(isUndergraduateCourse).map(course => ({
    course,
    needs: removeImpliedGroups(selectMissingGroups(course.requiredSubjects, chosenSet)).map(
      group => {
        const subjectCodes = group.anyOf.map(option => option.subjectCode).sort();
        return {key: subjectCodes.join(), subjectCodes};
      },
    ),
  }));
}

function countNeeds(courseNeeds: CourseNeeds[]): SubjectNeed[] {
  const needsByKey = new Map<string, SubjectNeed>();
  courseNeeds.forEach(({needs}) =>
    needs.forEach(({key, subjectCodes}) => {
      needsByKey.set(key, {subjectCodes, courseCount: (needsByKey.get(key)?.courseCount ?? 0) + 1});
    }),
  );
  return [...needsByKey.values()].sort((left, right) => right.courseCount - left.courseCount);
}

function summariseAvailability(courseNeeds: CourseNeeds[]): CourseAvailability {
  const closedNeeds = courseNeeds.filter(({needs}) => needs.length > 0);
  return {
    openCount: courseNeeds.length - closedNeeds.length,
    totalCount: courseNeeds.length,
    closedCourses: closedNeeds.map(({course}) => course),
    missingSubjects: countNeeds(closedNeeds),
  };
}

/** Which undergraduate courses stay open with `subjectCodes`, overall and per field. */
export function analyseSubjectChoice(
  courses: readonly Course[],
  subjectCodes: readonly SubjectCode[],
): SubjectChoiceAnalysis {
  const courseNeeds = listCourseNeeds(courses, subjectCodes);
  const needsByField = new Map<StudyField, CourseNeeds[]>();
  courseNeeds.forEach(entry => {
    const fieldNeeds = needsByField.get(entry.course.field) ?? [];
    fieldNeeds.push(entry);
    needsByField.set(entry.course.field, fieldNeeds);
  });
  const fields = [...needsByField]
    .map(([field, fieldNeeds]) => ({field, ...summariseAvailability(fieldNeeds)}))
    .sort((left, right) => right.totalCount - left.totalCount);
  return {...summariseAvailability(courseNeeds), fields};
}

/** The subjects, other than Life Orientation, that undergraduate `courses` need, most common first. */
export function countRequiredSubjects(courses: readonly Course[]): SubjectNeed[] {
  return countNeeds(listCourseNeeds(courses, []));
}
