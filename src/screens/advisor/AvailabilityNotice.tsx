import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice';
import type {Quota} from '../../domain/advisor/quota';
import {useIsOnline} from '../../hooks/useIsOnline';

/** Says why sending is disabled: no connection, or a reached limit. */
export function AvailabilityNotice({quota}: {quota: Quota | null}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Notice tone="neutral" icon="cloud-off-outline" message={t('advisor.offline')} />;
  }
  if (quota?.isGuestLimit) {
    return (
      <Notice
        tone="warning"
        icon="account-clock-outline"
        message={t('errors.api.advisor_guest_limit')}
        action={{label: t('advisor.signIn'), onPress: () => navigation.navigate('SignIn')}}
      />
    );
  }
  return (
    quota?.remainingMessages === 0 && (
      <Notice tone="warning" icon="timer-sand" message={t('errors.api.advisor_daily_limit')} />
    )
  );
}
