import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {radius, spacing, useTheme} from '../theme';
import type {IconName} from '../theme/appearance';
import type {TabParamList} from './types';

const TAB_ICONS: Record<keyof TabParamList, {selected: IconName; unselected: IconName}> = {
  Home: {selected: 'home', unselected: 'home-outline'},
  Explore: {selected: 'compass', unselected: 'compass-outline'},
  Funding: {selected: 'hand-coin', unselected: 'hand-coin-outline'},
  Advisor: {selected: 'message-text', unselected: 'message-text-outline'},
  Tracker: {selected: 'clipboard-check', unselected: 'clipboard-check-outline'},
};

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {backgroundColor: colors.tint, borderColor: colors.border, paddingBottom: insets.bottom},
      ]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}>
            <View style={[styles.indicator, isSelected && {backgroundColor: colors.primary}]}>
              <Icon
                name={isSelected ? TAB_ICONS[name].selected : TAB_ICONS[name].unselected}
                size={24}
                color={isSelected ? colors.onPrimary : colors.mutedText}
              />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              tone={isSelected ? 'primary' : 'neutral'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  tab: {flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm},
  // Android drops the corner radius of a background that appears later unless the view clips.
  indicator: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
