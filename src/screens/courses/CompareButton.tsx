import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ViewProps} from 'react-native';

import type {Course} from '../../api/types';
import {Button} from '../../components/Button';
import {useShowToast} from '../../context/ToastContext';
import {MAX_COMPARED_COURSE_COUNT, useComparedCourses} from '../../hooks/useComparedCourses';

/** Adds `course` to Compare or, once it is there, opens Compare. */
export function CompareButton({
  course,
  style,
}: {course: Course} & Pick<ViewProps, 'style'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [courses, setCourses] = useComparedCourses();
  const isCompared = courses.some(({id}) => id === course.id);
  const openCompare = (): void => navigation.navigate('Compare');

  function addCourse(): void {
    const viewAction = {label: t('compare.view'), onPress: openCompare};
    if (courses.length >= MAX_COMPARED_COURSE_COUNT) {
      showToast(t('compare.limit', {maximum: MAX_COMPARED_COURSE_COUNT}), viewAction);
    } else {
      setCourses([...courses, course]);
      showToast(t('compare.added'), viewAction);
    }
  }

  return (
    <Button
      variant="outlined"
      icon={isCompared ? 'check' : 'compare-horizontal'}
      label={
        isCompared ? t('compare.titleWithCount', {courseCount: courses.length}) : t('compare.title')
      }
      onPress={isCompared ? openCompare : addCourse}
      style={style}
    />
  );
}
