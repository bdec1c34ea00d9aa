import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {layout, useTheme} from '../../theme';

interface HeroLinkProps {
  leading: ReactNode;
  title: string;
  message: string;
  onPress: () => void;
}

export function HeroLink({leading, title, message, onPress}: HeroLinkProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Card variant="hero" onPress={onPress} style={layout.row}>
      {leading}
      <View style={layout.fill}>
        <AppText variant="title" color={colors.onHero}>
          {title}
        </AppText>
        <AppText color={colors.onHeroMuted}>{message}</AppText>
      </View>
      <Icon name="chevron-right" color={colors.onHero} />
    </Card>
  );
}
