import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../components/EmptyState';

export function EmptyTracker(text: {title: string; message: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...text}
      action={{
        icon: 'plus',
        label: t('tracker.empty.action'),
        onPress: () => navigation.navigate('ApplicationForm'),
      }}
    />
  );
}
