import {useNavigation} from '@react-navigation/native';

import type {Course} from '../../api/types';

export function useOpenCourseList(): (title: string, courses: Course[]) => void {
  const navigation = useNavigation();
  return (title, courses) =>
    navigation.navigate('CourseList', {title, courseIds: courses.map(({id}) => id)});
}
