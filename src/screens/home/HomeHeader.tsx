import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {FieldBox} from '../../components/FieldBox';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {joinDetails} from '../../i18n/format';
import {useAppSelector} from '../../store/hooks';
import {selectProfile} from '../../store/profile';
import {selectSavedItems} from '../../store/savedItems';
import {layout, radius, spacing, useTheme} from '../../theme';
import {ROLE_APPEARANCE} from '../../theme/appearance';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting(): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const profile = useAppSelector(selectProfile);
  if (profile === null) {
    return null;
  }
  const {role, grade, childName} = profile;
  return (
    <View style={[layout.row, styles.greeting]}>
      <View style={[styles.avatar, {backgroundColor: colors.surface, borderColor: colors.primary}]}>
        <Icon name={ROLE_APPEARANCE[role].icon} tone="primary" />
      </View>
      <View style={layout.fill}>
        <AppText role="heading" variant="title" tone="primary" maxFontSizeMultiplier={1.3}>
          {t(`home.greeting.${getDayPeriod(new Date().getHours())}`)}
        </AppText>
        <AppText tone="neutral" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {joinDetails(
            t(`common.roles.${role}`),
            grade !== null && t('common.grade', {grade}),
            childName !== null && t('home.childPlan', {name: childName}),
          )}
        </AppText>
      </View>
    </View>
  );
}

export function HomeActions(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const savedCount = useAppSelector(selectSavedItems).length;
  return (
    <>
      <Chip
        icon="bookmark-outline"
        label={String(savedCount)}
        aria-label={t('home.saved', {total: savedCount})}
        onPress={() => navigation.navigate('Saved')}
      />
      <IconButton
        icon="cog-outline"
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

export function SearchButton(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Search')}>
      <FieldBox>
        <Icon name="magnify" size={24} />
        <AppText variant="bodyLarge" tone="neutral" numberOfLines={1} style={layout.fill}>
          {t('home.search')}
        </AppText>
      </FieldBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  greeting: {paddingVertical: spacing.xs},
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
