import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ChatMessage} from '../../domain/advisor/chat';
import {radius, spacing, useTheme} from '../../theme';

interface BubbleProps {
  author: ChatMessage['role'];
  children: ReactNode;
}

export function Bubble({author, children}: BubbleProps): ReactNode {
  const {colors} = useTheme();
  const surfaceColors =
    author === 'user'
      ? {backgroundColor: colors.primary, borderColor: colors.primary}
      : {backgroundColor: colors.surface, borderColor: colors.border};
  return <View style={[styles.bubble, styles[author], surfaceColors]}>{children}</View>;
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.hero,
  },
  user: {alignSelf: 'flex-end', maxWidth: '86%', borderBottomRightRadius: spacing.xs},
  assistant: {alignSelf: 'flex-start', maxWidth: '94%', borderBottomLeftRadius: spacing.xs},
});
