import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Career} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Pill} from '../../components/Pill';
import {formatRand} from '../../i18n/format';
import {layout, radius, useTheme} from '../../theme';

// Careers share one scale so that their bars compare. A higher salary extends it.
const SCALE_MAX_ZAR = 120_000;

export function SalaryCard({career: {salaryMinZar, salaryMaxZar}}: {career: Career}): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  return (
    <Card>
      <View style={layout.spreadRow}>
        <AppText role="heading" variant="subtitle" style={layout.fill}>
          {t('careers.salary.title')}
        </AppText>
        <Pill tone="neutral" label={t('careers.salary.estimate')} />
      </View>
      <View style={[styles.bar, {backgroundColor: tones.neutral.container}]}>
        <View style={{flex: salaryMinZar}} />
        <View
          style={[styles.bar, {flex: salaryMaxZar - salaryMinZar, backgroundColor: colors.primary}]}
        />
        <View style={{flex: Math.max(SCALE_MAX_ZAR - salaryMaxZar, 0)}} />
      </View>
      <View style={[layout.spreadRow, styles.amounts]}>
        <View style={layout.shrink}>
          <AppText variant="title">{formatRand(salaryMinZar)}</AppText>
          <AppText variant="caption" tone="neutral">
            {t('careers.salary.minimum')}
          </AppText>
        </View>
        <View style={[layout.shrink, styles.maximum]}>
          <AppText variant="title">{formatRand(salaryMaxZar)}</AppText>
          <AppText variant="caption" tone="neutral">
            {t('careers.salary.maximum')}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', height: 8, minWidth: 8, borderRadius: radius.pill},
  amounts: {flexWrap: 'wrap'},
  maximum: {alignItems: 'flex-end'},
});
