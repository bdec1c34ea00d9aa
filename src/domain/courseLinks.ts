import type {Bursary, Career, Course, Institution, StudyLevel} from '../api/types';
import {getWindowStatus} from './applicationWindow';
import {getCourseInstitution, type Catalogue} from './catalogue';
import {isPostgraduateCourse} from './catalogueFilters';
import type {IsoDate} from './dates';
import {filterBursaries, groupBursaries} from './funding';

/** A university's fee, channel and application page are for its undergraduate courses only. */
export function inheritsApplicationDetails(course: Course, institution: Institution): boolean {
  return institution.type === 'mbaSchool' || !isPostgraduateCourse(course);
}

export function getCourseUrl(course: Course, institution: Institution): string | null {
  return inheritsApplicationDetails(course, institution)
    ? (institution.applicationUrl ?? institution.website)
    : institution.website;
}

export function getCourseStudyLevel(catalogue: Catalogue, course: Course): StudyLevel {
  if (isPostgraduateCourse(course)) {
    return 'postgraduate';
  }
  return getCourseInstitution(catalogue, course).type === 'tvet' ? 'tvet' : 'undergraduate';
}

/** The careers that `course` leads to. One that few courses lead to is more specific, so comes first. */
export function selectCourseCareers(careers: readonly Career[], course: Course): Career[] {
  return careers
    .filter(career => career.courseIds.includes(course.id))
    .sort((left, right) => left.courseIds.length - right.courseIds.length);
}

/** The bursaries for the field and level of `course`: open ones first, then those that name its field. */
export function selectCourseBursaries(
  catalogue: Catalogue,
  course: Course,
  today: IsoDate,
): Bursary[] {
  const studyLevel = getCourseStudyLevel(catalogue, course);
  const isOpen = (bursary: Bursary): boolean => getWindowStatus(bursary, today) === 'open';
  const namesField = (bursary: Bursary): boolean => bursary.fields.includes(course.field);
  const matches = filterBursaries(catalogue.bursaries, {field: course.field, studyLevel}, today);
  return groupBursaries(matches, today)
    .flatMap(section => section.bursaries)
    .sort(
      (left, right) =>
        Number(isOpen(right)) - Number(isOpen(left)) ||
        Number(namesField(right)) - Number(namesField(left)),
    );
}
