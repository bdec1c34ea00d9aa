import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';

import {radius, spacing, useTheme} from '../theme';
import {AppText} from './AppText';
import {Button, type Action} from './Button';

interface ActionDialogProps {
  title: string;
  message: string;
  actions: (Action & {isDestructive?: boolean; isLoading?: boolean})[];
  cancelLabel?: string;
  onCancel: () => void;
}

/** Asks before an action. Open while it is mounted; the buttons stack, so long labels fit. */
export function ActionDialog({
  title,
  message,
  actions,
  cancelLabel,
  onCancel,
}: ActionDialogProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  // The dialog is centred in the window, where an open keyboard would cover its buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onCancel}
        style={[styles.dialog, {backgroundColor: colors.surface}]}>
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText tone="neutral" style={styles.message}>
            {message}
          </AppText>
          {actions.map(({isDestructive, ...action}) => (
            <Button key={action.label} {...action} variant={isDestructive ? 'danger' : 'filled'} />
          ))}
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {maxHeight: '90%', borderRadius: radius.header},
  content: {gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md},
  message: {marginBottom: spacing.sm},
});
