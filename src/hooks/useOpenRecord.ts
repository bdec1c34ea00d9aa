import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {RecordKind} from '../api/types';
import type {RecordReference} from '../domain/catalogue';
import type {RootNavigation, RootStackParamList} from '../navigation/types';

const DETAIL_ROUTES = {
  career: 'CareerDetail',
  course: 'CourseDetail',
  institution: 'InstitutionDetail',
  bursary: 'BursaryDetail',
  resource: 'GuideReader',
} as const satisfies Record<RecordKind, keyof RootStackParamList>;

export function useOpenRecord(): (reference: RecordReference) => void {
  const navigation = useNavigation<RootNavigation>();
  return useCallback(({kind, id}) => navigation.navigate(DETAIL_ROUTES[kind], {id}), [navigation]);
}
