import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../../containers/Screen';
import type {EditorScreenProps} from '../navigationTypes';
import {RecordList} from './RecordList';

export function OwnDateCoursesScreen({route}: EditorScreenProps<'OwnDateCourses'>): ReactNode {
  const {t} = useTranslation();
  const {institutionId} = route.params;
  return (
    <Screen title={t('editor.ownDates.title')}>
      <RecordList kind="course" filters={{institutionId, hasOwnDates: true}} />
    </Screen>
  );
}
