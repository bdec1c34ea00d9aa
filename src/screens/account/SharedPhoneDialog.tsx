import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionDialog} from '../../components/ActionDialog';
import {useAppSelector} from '../../store/hooks';
import {selectUnsyncedCount} from '../../store/syncChanges';

interface SharedPhoneDialogProps {
  onChoose: (choice: {shouldClearData: boolean}) => void;
  onCancel: () => void;
}

/** Asks what to do with the data of the account that was signed in before. */
export function SharedPhoneDialog({onChoose, onCancel}: SharedPhoneDialogProps): ReactNode {
  const {t} = useTranslation();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  return (
    <ActionDialog
      title={t('account.sharedPhone.title')}
      message={
        unsyncedCount > 0
          ? t('account.sharedPhone.unsynced', {count: unsyncedCount})
          : t('account.sharedPhone.synced')
      }
      actions={[
        {label: t('account.sharedPhone.add'), onPress: () => onChoose({shouldClearData: false})},
        {
          label: t('account.sharedPhone.remove'),
          isDestructive: true,
          onPress: () => onChoose({shouldClearData: true}),
        },
      ]}
      onCancel={onCancel}
    />
  );
}
