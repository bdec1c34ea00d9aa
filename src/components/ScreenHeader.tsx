import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {layout, radius, spacing, useTheme} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface ScreenHeaderProps {
  title: ReactNode;
  /** Absent on a tab, whose title is larger. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Fixed controls under the title. With them, the header's lower corners are rounded. */
  children?: ReactNode;
}

export function ScreenHeader({title, onBack, actions, children}: ScreenHeaderProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isCurved = Boolean(children) || !onBack;
  return (
    <View
      style={[{backgroundColor: colors.tint, paddingTop: insets.top}, isCurved && styles.curved]}>
      <View style={[styles.bar, !onBack && styles.tabBar]}>
        {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText
              role="heading"
              variant={onBack ? 'title' : 'headline'}
              tone="primary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {children ? <View style={[layout.stack, styles.controls]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  curved: {borderBottomLeftRadius: radius.header, borderBottomRightRadius: radius.header},
  bar: {flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: spacing.sm},
  tabBar: {minHeight: 60, paddingRight: spacing.md},
  title: {flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs},
  controls: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
