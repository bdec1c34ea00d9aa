import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconRow} from '../../components/IconRow';
import {RowGroup} from '../../components/RowGroup';
import {useSession} from '../../context/SessionContext';
import {ClearDataDialog, DeleteAccountDialog, SignOutDialog} from './AccountDialogs';

export function AccountActions(): ReactNode {
  const {t} = useTranslation();
  const {user} = useSession();
  const [dialog, setDialog] = useState<'signOut' | 'clearData' | 'deleteAccount' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      <RowGroup>
        {user && (
          <IconRow
            icon="logout"
            tone="neutral"
            title={t('settings.signOut.action')}
            onPress={() => setDialog('signOut')}
          />
        )}
        <IconRow
          icon="cellphone-remove"
          tone="danger"
          titleTone="danger"
          title={t('settings.clearData.action')}
          onPress={() => setDialog('clearData')}
        />
        {user && (
          <IconRow
            icon="account-remove-outline"
            tone="danger"
            titleTone="danger"
            title={t('settings.deleteAccount.action')}
            onPress={() => setDialog('deleteAccount')}
          />
        )}
      </RowGroup>
      {dialog === 'signOut' && <SignOutDialog onCancel={closeDialog} />}
      {dialog === 'clearData' && <ClearDataDialog onCancel={closeDialog} />}
      {dialog === 'deleteAccount' && <DeleteAccountDialog onCancel={closeDialog} />}
    </>
  );
}
