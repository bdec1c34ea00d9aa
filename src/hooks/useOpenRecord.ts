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

/** Pushes a record's screen, so that Back returns to a previous record of the same kind. */
export function useOpenRecord(): (reference: RecordReference) => void {
  const navigation = useNavigation<RootNavigation>();
  return useCallback(
    ({kind, id}) => {
      // The first tap of a double tap removes the focus, so the second pushes nothing.
      if (navigation.isFocused()) {
        navigation.push(DETAIL_ROUTES[kind], {id});
      }
    },
    [navigation],
  );
}
