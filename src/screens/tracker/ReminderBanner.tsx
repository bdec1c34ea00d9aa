import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice';
import {TextLink} from '../../components/TextLink';
import {usePlatformServices} from '../../context/PlatformContext';
import {useReminders} from '../../context/RemindersContext';

/** Explains why reminders will not arrive. Renders nothing while they are scheduled. */
export function ReminderBanner(): ReactNode {
  const {t} = useTranslation();
  const {notifier} = usePlatformServices();
  const {status, reconcileReminders} = useReminders();
  if (status === 'ok') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t(`tracker.reminders.${status}.title`)}
      message={t(`tracker.reminders.${status}.message`)}>
      {status === 'failed' ? (
        <TextLink
          tone="warning"
          icon="refresh"
          label={t('common.retry')}
          onPress={reconcileReminders}
        />
      ) : (
        <TextLink
          tone="warning"
          icon="arrow-right"
          label={t('tracker.reminders.openSettings')}
          onPress={() => notifier.openSettings()}
        />
      )}
    </Notice>
  );
}
