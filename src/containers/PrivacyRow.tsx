import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconRow} from '../components/IconRow';

export function PrivacyRow(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconRow
      icon="shield-lock-outline"
      tone="success"
      title={t('account.privacy.title')}
      subtitle={t('account.privacy.heading')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
