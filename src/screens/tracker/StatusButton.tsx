import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Application} from '../../api/types';
import {Button} from '../../components/Button';
import {useShowToast} from '../../context/ToastContext';
import type {NextStatus} from '../../domain/applications';
import {STATUS_APPEARANCE} from './statusAppearance';
import {useUpdateApplication} from './useUpdateApplication';

// A press changes `nextStatus` at once, so the second tap of a double tap would make another move.
const MIN_PRESS_INTERVAL_MILLISECONDS = 800;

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
  const lastPressTime = useRef(0);

  function handlePress(): void {
    // The difference is negative after the phone's clock is set back.
    if (Math.abs(Date.now() - lastPressTime.current) < MIN_PRESS_INTERVAL_MILLISECONDS) {
      return;
    }
    lastPressTime.current = Date.now();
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
