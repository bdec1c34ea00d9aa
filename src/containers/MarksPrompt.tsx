import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../components/Notice';
import {selectLatestApsResult} from '../store/apsResults';
import {useAppSelector} from '../store/hooks';

/** Leads to the APS calculator, where a result would be shown if there were complete marks. */
export function MarksPrompt(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasResult = useAppSelector(selectLatestApsResult) !== null;
  return (
    <Notice
      tone="primary"
      icon="calculator-variant"
      title={t('courses.marksPrompt.title')}
      message={t(
        hasResult ? 'courses.marksPrompt.incompleteMessage' : 'courses.marksPrompt.message',
      )}
      action={{
        label: t('courses.marksPrompt.action'),
        onPress: () => navigation.navigate('ApsCalculator'),
      }}
    />
  );
}
