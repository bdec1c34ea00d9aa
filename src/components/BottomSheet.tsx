import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {layout, radius, spacing, useTheme} from '../theme';
import {AppText} from './AppText';
import {EnterTransition} from './EnterTransition';
import {IconButton} from './IconButton';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. */
export function BottomSheet({title, onClose, children}: BottomSheetProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  // Otherwise a field under the sheet keeps the focus and its keyboard.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, {backgroundColor: colors.backdrop}]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[layout.fill, {minHeight: insets.top + spacing.xxl}]}
        />
        <EnterTransition
          style={[
            styles.sheet,
            {backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg},
          ]}>
          <View style={[layout.spreadRow, styles.header]}>
            <AppText role="heading" variant="title" style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="close" tone="neutral" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </EnterTransition>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
  },
  header: {marginRight: -spacing.sm},
});
