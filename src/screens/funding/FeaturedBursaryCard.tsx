import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Bursary} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Pill} from '../../components/Pill';
import {ClosingSoonPill, WindowStatusPill} from '../../components/WindowPills';
import {useToday} from '../../context/TodayContext';
import {getWindowStatus} from '../../domain/applicationWindow';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {formatClosingDate} from '../../i18n/catalogueText';
import {layout, useTheme} from '../../theme';

export function FeaturedBursaryCard({bursary}: {bursary: Bursary}): ReactNode {
  const {t} = useTranslation();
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
      <View style={layout.wrapRow}>
        <WindowStatusPill window={bursary} today={sastDate} />
        {getWindowStatus(bursary, sastDate) === 'closed' ? (
          <Pill
            tone="info"
            icon="calendar-question"
            label={formatClosingDate(bursary, sastDate, t)}
          />
        ) : (
          <ClosingSoonPill window={bursary} today={sastDate} />
        )}
      </View>
    </Card>
  );
}
