import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {radius, shadows, spacing} from '../theme';
import {Button, type Action} from './Button';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export function FloatingButton({icon = 'plus', ...action}: Action): ReactNode {
  return <Button {...action} icon={icon} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: 56,
    borderRadius: radius.hero,
    boxShadow: shadows.floating,
  },
});
