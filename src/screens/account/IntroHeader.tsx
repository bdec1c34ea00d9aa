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
        <View style={[layout.fill, layout.tightStack]}>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText tone="neutral">{message}</AppText>
        </View>
        <View style={[styles.badge, {backgroundColor: colors.hero}]}>
          <Icon name={icon} size={34} color={colors.accent} />
        </View>
      </View>
    </DetailHeader>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
