import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice';
import {useSession} from '../../context/SessionContext';
import {useAppSelector} from '../../store/hooks';
import {selectSyncedAt} from '../../store/sync';
import {selectSyncStatus} from '../../store/syncStatus';

/** Tells a signed-in user why no profile has come from their account yet. */
export function FirstSyncNotice(): ReactNode {
  const {t} = useTranslation();
  const {syncNow} = useSession();
  const syncedAt = useAppSelector(selectSyncedAt);
  const status = useAppSelector(selectSyncStatus);

  if (syncedAt !== null) {
    return (
      <Notice tone="success" icon="check-circle-outline" message={t('onboarding.sync.empty')} />
    );
  }
  return status === 'failed' || status === 'offline' ? (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={t('onboarding.sync.failed')}
      action={{label: t('common.retry'), onPress: syncNow}}
    />
  ) : (
    <Notice tone="info" icon="cloud-download-outline" message={t('onboarding.sync.loading')} />
  );
}
