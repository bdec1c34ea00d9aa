import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Bursary} from '../../api/types';
import {AppText} from '../../components/AppText';
import {BursaryPills} from '../../components/BursaryPills';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {useToday} from '../../context/TodayContext';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {layout, useTheme} from '../../theme';

export function FeaturedBursaryCard({bursary}: {bursary: Bursary}): ReactNode {
  const {colors} = useTheme();
  const {sastDate} = useToday();
  const openRecord = useOpenRecord();
  return (
    <Card variant="hero" onPress={() => openRecord({kind: 'bursary', id: bursary.id})}>
      <View style={layout.row}>
        <IconTile icon="star" tone="warning" size={46} />
        <View style={layout.fill}>
          <AppText variant="title" color={colors.onHero}>
            {bursary.title}
          </AppText>
          <AppText color={colors.onHeroMuted} numberOfLines={3}>
            {bursary.valueText ?? bursary.funder}
          </AppText>
        </View>
        <Icon name="chevron-right" color={colors.onHero} />
      </View>
      <BursaryPills window={bursary} today={sastDate} />
    </Card>
  );
}
