import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Notice} from '../components/Notice';
import {ScreenHeader} from '../components/ScreenHeader';
import {useAppSelector} from '../store/hooks';
import {selectHasWriteFailed} from '../store/storageStatus';
import {layout, spacing, useTheme} from '../theme';
import {ScreenFooter} from './ScreenFooter';

interface ScreenProps {
  /** Without it the screen has no header bar, only the tint behind the status bar. */
  title?: ReactNode;
  headerActions?: ReactNode;
  headerControls?: ReactNode;
  /** The main action, which stays above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: header, safe areas, keyboard avoidance and the failed-save warning. */
export function Screen({
  title,
  headerActions,
  headerControls,
  footer,
  children,
}: ScreenProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    // Android draws edge to edge and so resizes nothing: both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, {backgroundColor: colors.background}]}>
      {title === undefined ? (
        <View style={{height: insets.top, backgroundColor: colors.tint}} />
      ) : (
        <ScreenHeader
          title={title}
          actions={headerActions}
          onBack={isTab ? undefined : navigation.goBack}>
          {headerControls}
        </ScreenHeader>
      )}
      {hasWriteFailed && (
        <View style={styles.warning}>
          <Notice tone="danger" icon="content-save-alert" message={t('errors.write')} />
        </View>
      )}
      <View style={layout.fill}>{children}</View>
      {footer ? <ScreenFooter isTab={isTab}>{footer}</ScreenFooter> : null}
      {!isTab && (
        <View
          style={{
            height: insets.bottom,
            backgroundColor: footer ? colors.surface : colors.background,
          }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  warning: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
});
