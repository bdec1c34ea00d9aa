import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Course} from '../../api/types';
import {EmptyState} from '../../components/EmptyState';
import {NoResults} from '../../components/NoResults';

interface EmptyGroupProps {
  /** The matches of the search and filters in the whole catalogue. Null if neither is set. */
  matchingCourses: readonly Course[] | null;
  onClearFilters: () => void;
}

export function EmptyGroup({matchingCourses, onClearFilters}: EmptyGroupProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const title = t('aps.results.emptyGroupTitle');
  if (matchingCourses === null) {
    return (
      <EmptyState
        icon="sign-direction"
        title={title}
        message={t('aps.results.emptyGroupMessage')}
      />
    );
  }
  if (matchingCourses.length === 0) {
    return <NoResults onClear={onClearFilters} />;
  }
  // A course that is missed by a wide margin is in no group, and must not seem absent.
  return (
    <EmptyState
      icon="sign-direction"
      title={title}
      message={t('aps.results.otherMatches', {count: matchingCourses.length})}
      action={{
        label: t('aps.results.seeOtherMatches'),
        onPress: () =>
          navigation.navigate('CourseList', {
            title: t('aps.results.otherMatchesTitle'),
            courseIds: matchingCourses.map(({id}) => id),
          }),
      }}
    />
  );
}
