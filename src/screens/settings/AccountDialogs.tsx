import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/client';
import {ActionDialog} from '../../components/ActionDialog';
import {useSession} from '../../context/SessionContext';
import {useShowToast} from '../../context/ToastContext';
import {useAppSelector} from '../../store/hooks';
import {selectSyncedAt} from '../../store/sync';
import {selectUnsyncedCount} from '../../store/syncChanges';

interface DialogProps {
  onCancel: () => void;
}

export function SignOutDialog({onCancel}: DialogProps): ReactNode {
  const {t} = useTranslation();
  const {signOut} = useSession();
  const count = useAppSelector(selectUnsyncedCount);
  return (
    <ActionDialog
      title={t('settings.signOut.title')}
      message={count > 0 ? t('settings.signOut.unsynced', {count}) : t('settings.signOut.synced')}
      actions={[{label: t('settings.signOut.confirm'), onPress: signOut}]}
      onCancel={onCancel}
    />
  );
}

export function ClearDataDialog({onCancel}: DialogProps): ReactNode {
  const {t} = useTranslation();
  const {clearLocalData} = useSession();
  const hasBackup = useAppSelector(selectSyncedAt) !== null;
  const count = useAppSelector(selectUnsyncedCount);

  function formatWarning(): string {
    if (!hasBackup) {
      return t('settings.clearData.noBackup');
    }
    return count > 0 ? t('settings.clearData.unsynced', {count}) : t('settings.clearData.synced');
  }

  return (
    <ActionDialog
      title={t('settings.clearData.title')}
      message={t('settings.clearData.message', {warning: formatWarning()})}
      actions={[
        {label: t('settings.clearData.confirm'), isDestructive: true, onPress: clearLocalData},
      ]}
      onCancel={onCancel}
    />
  );
}

export function DeleteAccountDialog({onCancel}: DialogProps): ReactNode {
  const {t} = useTranslation();
  const {deleteAccount} = useSession();
  const showToast = useShowToast();
  const {mutate, isPending, error} = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('settings.deleteAccount.done')),
  });
  return (
    <ActionDialog
      title={t(error ? 'settings.deleteAccount.failed' : 'settings.deleteAccount.title')}
      message={t(error ? `errors.api.${getErrorCode(error)}` : 'settings.deleteAccount.message')}
      actions={[
        {
          label: t('settings.deleteAccount.confirm'),
          isDestructive: true,
          isLoading: isPending,
          onPress: mutate,
        },
      ]}
      onCancel={onCancel}
    />
  );
}
