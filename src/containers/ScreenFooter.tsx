import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {TAB_BAR_CLEARANCE, useSetToastOffset} from '../context/ToastContext';
import {spacing, useTheme} from '../theme';

/** Holds a screen's main action, and keeps toasts above it. */
export function ScreenFooter({isTab, children}: {isTab: boolean; children: ReactNode}): ReactNode {
  const {colors} = useTheme();
  const setToastOffset = useSetToastOffset();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setToastOffset(isTab ? height + TAB_BAR_CLEARANCE : height);
      return () => setToastOffset(TAB_BAR_CLEARANCE);
    }, [height, isTab, setToastOffset]),
  );

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, {backgroundColor: colors.surface, borderColor: colors.border}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
