import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {IconRow} from '../../components/IconRow';
import {useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {formatTimestamp} from '../../i18n/format';
import {useAppSelector} from '../../store/hooks';
import {selectSyncedAt} from '../../store/sync';
import {selectUnsyncedCount} from '../../store/syncChanges';
import {selectSyncStatus, type SyncStatus} from '../../store/syncStatus';
import {MIN_TOUCH_SIZE, useTheme} from '../../theme';
import type {Appearance} from '../../theme/appearance';

const STATUS_APPEARANCE: Record<SyncStatus | 'incomplete', Appearance> = {
  idle: {icon: 'cloud-check-outline', tone: 'success'},
  incomplete: {icon: 'cloud-clock-outline', tone: 'warning'},
  syncing: {icon: 'cloud-sync-outline', tone: 'info'},
  offline: {icon: 'cloud-off-outline', tone: 'neutral'},
  failed: {icon: 'cloud-alert-outline', tone: 'danger'},
};

export function SyncStatusRow(): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {localDate} = useToday();
  const {syncNow} = useSession();
  const syncStatus = useAppSelector(selectSyncStatus);
  const syncedAt = useAppSelector(selectSyncedAt);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const status = syncStatus === 'idle' && unsyncedCount > 0 ? 'incomplete' : syncStatus;

  function formatSubtitle(): string | undefined {
    if (unsyncedCount > 0) {
      return t('settings.sync.unsynced', {count: unsyncedCount});
    }
    return syncedAt === null
      ? undefined
      : t('settings.sync.syncedAt', {time: formatTimestamp(syncedAt, localDate, t)});
  }

  return (
    <IconRow
      {...STATUS_APPEARANCE[status]}
      title={t(`settings.sync.status.${status}`)}
      subtitle={formatSubtitle()}
      trailing={
        status === 'syncing' ? (
          <ActivityIndicator aria-hidden color={colors.primary} style={styles.indicator} />
        ) : (
          status !== 'offline' && (
            <IconButton icon="sync" label={t('settings.sync.now')} onPress={syncNow} />
          )
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: {width: MIN_TOUCH_SIZE},
});
