import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout, radius, spacing, useTheme, type Tone} from '../theme';
import type {IconName} from '../theme/appearance';
import {AppText} from './AppText';
import type {Action} from './Button';
import {Icon} from './Icon';
import {TextLink} from './TextLink';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
  /** Shown under the message. */
  children?: ReactNode;
}

export function Notice({
  tone,
  icon = 'information-outline',
  title,
  message,
  action,
  children,
}: NoticeProps): ReactNode {
  const {tones} = useTheme();
  return (
    <View
      aria-live="polite"
      style={[layout.row, styles.notice, {backgroundColor: tones[tone].container}]}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText tone={tone}>{message}</AppText>
        {children}
      </View>
      {action && (
        <View style={styles.action}>
          <TextLink {...action} tone={tone} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: spacing.md, borderRadius: radius.control},
  text: {flex: 1, paddingVertical: spacing.md},
  action: {maxWidth: '35%'},
});
