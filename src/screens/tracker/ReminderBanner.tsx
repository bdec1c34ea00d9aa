import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Notice} from '../../components/Notice';
import {TextLink} from '../../components/TextLink';
import {usePlatformServices} from '../../context/PlatformContext';
import {useReminders} from '../../context/RemindersContext';
import {spacing} from '../../theme';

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
      <View style={styles.action}>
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
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  // The link's touch target already pads its text.
  action: {marginBottom: -spacing.md},
});
