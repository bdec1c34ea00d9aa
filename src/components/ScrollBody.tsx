import {
  useImperativeHandle,
  useRef,
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {useFocusedFieldReveal} from '../hooks/useFocusedFieldReveal';
import {spacing} from '../theme';

/** A screen's scrolling content, with the standard padding and gap. */
export function ScrollBody({
  ref,
  contentContainerStyle,
  ...props
}: ComponentProps<typeof ScrollView>): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const revealProps = useFocusedFieldReveal(scrollView);
  useImperativeHandle(ref, () => scrollView.current!);
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      {...revealProps}
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg, gap: spacing.md},
});
