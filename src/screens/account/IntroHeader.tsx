import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {DetailHeader} from '../../components/DetailHeader';
import {Icon} from '../../components/Icon';
import {layout, radius, useTheme} from '../../theme';
import type {IconName} from '../../theme/appearance';

interface IntroHeaderProps {
  icon: IconName;
  title: string;
  message: string;
}

export function IntroHeader({icon, title, message}: IntroHeaderProps): ReactNode {
  const {colors} = useTheme();
  return (
    <DetailHeader>
      <View style={layout.row}>
        <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.3} style={layout.fill}>
          {title}
        </AppText>
        <View style={[styles.badge, {backgroundColor: colors.hero}]}>
          <Icon name={icon} size={28} color={colors.accent} />
        </View>
      </View>
      <AppText tone="neutral">{message}</AppText>
    </DetailHeader>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
