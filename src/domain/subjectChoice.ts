// A Grade 9 learner has no marks yet: a course is open when each of its groups has a chosen subject.
import type {Course, StudyField, SubjectCode, SubjectGroup} from '../api/types';
import {isUndergraduateCourse} from './eligibility';
import {acceptsSubject, selectMissingGroups} from './subjectMatching';

/** Each of `courses` needs one of `subjectCodes`. */
export interface SubjectNeed {
  subjectCodes: SubjectCode[];
  courses: Course[];
}

export interface CourseAvailability {
  openCourses: Course[];
  totalCount: number;
  /** The subjects whose absence closes courses, most common first. */
  missingSubjects: SubjectNeed[];
}

export interface FieldAvailability extends CourseAvailability {
  field: StudyField;
}

interface SubjectChoiceAnalysis extends CourseAvailability {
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

function groupByNeed(courseNeeds: CourseNeeds[]): SubjectNeed[] {
  const needsByKey = new Map<string, SubjectNeed>();
  courseNeeds.forEach(({course, needs}) =>
    needs.forEach(({key, subjectCodes}) => {
      const need = needsByKey.get(key) ?? {subjectCodes, courses: []};
      need.courses.push(course);
      needsByKey.set(key, need);
    }),
  );
  return [...needsByKey.values()].sort((left, right) => right.courses.length - left.courses.length);
}

function summariseAvailability(courseNeeds: CourseNeeds[]): CourseAvailability {
  return {
    openCourses: courseNeeds.filter(({needs}) => needs.length === 0).map(({course}) => course),
    totalCount: courseNeeds.length,
    missingSubjects: groupByNeed(courseNeeds),
  };
}

export function getOpenFraction({openCourses, totalCount}: CourseAvailability): number {
  return totalCount === 0 ? 0 : openCourses.length / totalCount;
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
export function listRequiredSubjects(courses: readonly Course[]): SubjectNeed[] {
  return groupByNeed(listCourseNeeds(courses, []));
}
