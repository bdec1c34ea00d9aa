import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionDialog} from '../components/ActionDialog';

/**
 * Asks before a button, the back key or a swipe leaves a form that has changes.
 * To leave after saving, navigate from an effect, once `hasChanges` has rendered as false.
 */
export function DiscardChangesGuard({hasChanges}: {hasChanges: boolean}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ActionDialog
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        actions={[
          {
            label: t('common.discard.confirm'),
            isDestructive: true,
            onPress: () => navigation.dispatch(blockedAction),
          },
        ]}
        cancelLabel={t('common.discard.cancel')}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
