import type {ComponentProps, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../theme';

/** A screen's scrolling content, with the standard padding and gap. */
export function ScrollBody({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof ScrollView>): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg, gap: spacing.md},
});
