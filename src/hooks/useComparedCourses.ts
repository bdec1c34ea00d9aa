import type {Course} from '../api/types';
import {useCatalogue} from '../context/CatalogueContext';
import {findRecord} from '../domain/catalogue';
import {selectComparedCourseIds, setComparedCourseIds} from '../store/compare';
import {useAppDispatch, useAppSelector} from '../store/hooks';

export const MAX_COMPARED_COURSE_COUNT = 3;

/** Returns the compared courses that are still listed, and the function that replaces them. */
export function useComparedCourses(): [Course[], (courses: Course[]) => void] {
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const courseIds = useAppSelector(selectComparedCourseIds);
  return [
    catalogue ? courseIds.flatMap(id => findRecord(catalogue, 'course', id) ?? []) : [],
    courses => dispatch(setComparedCourseIds(courses.map(course => course.id))),
  ];
}
