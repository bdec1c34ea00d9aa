import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Application} from '../../api/types';
import {Button} from '../../components/Button';
import {useShowToast} from '../../context/ToastContext';
import type {NextStatus} from '../../domain/applications';
import {STATUS_APPEARANCE} from './statusAppearance';
import {useUpdateApplication} from './useUpdateApplication';

interface StatusButtonProps {
  application: Application;
  nextStatus: NextStatus;
  variant: 'filled' | 'outlined';
}

/** Moves an application to `nextStatus`, and offers undo. */
export function StatusButton({application, nextStatus, variant}: StatusButtonProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const updateApplication = useUpdateApplication(application.id);

  function handlePress(): void {
    updateApplication({status: nextStatus});
    showToast(t(`tracker.moves.${nextStatus}.confirmation`), {
      label: t('common.undo'),
      onPress: () => updateApplication({status: application.status}),
    });
  }

  return (
    <Button
      variant={variant}
      icon={STATUS_APPEARANCE[nextStatus].icon}
      label={t(`tracker.moves.${nextStatus}.action`)}
      onPress={handlePress}
    />
  );
}
