import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionDialog} from '../../components/ActionDialog';
import {IconButton} from '../../components/IconButton';

export function DeleteApplicationButton({onConfirm}: {onConfirm: () => void}): ReactNode {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('tracker.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          title={t('tracker.delete.title')}
          message={t('tracker.delete.message')}
          actions={[{label: t('common.delete'), isDestructive: true, onPress: handleConfirm}]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
