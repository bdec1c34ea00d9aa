import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Landscape} from '../../assets/Landscape';
import {AppText} from '../../components/AppText';
import {DetailHeader} from '../../components/DetailHeader';
import {spacing} from '../../theme';
import {LanguageButton} from './LanguageButton';

export function BrandHeader(): ReactNode {
  const {t} = useTranslation();
  return (
    <DetailHeader>
      <View style={styles.language}>
        <LanguageButton />
      </View>
      <AppText role="heading" variant="display" tone="primary" isCentered>
        {t('common.appName')}
      </AppText>
      <AppText variant="bodyLarge" tone="neutral" isCentered>
        {t('common.tagline')}
      </AppText>
      <View style={styles.landscape}>
        <Landscape />
      </View>
    </DetailHeader>
  );
}

const styles = StyleSheet.create({
  language: {alignItems: 'flex-end', marginTop: spacing.xs, marginBottom: -spacing.sm},
  landscape: {marginHorizontal: -spacing.lg, marginBottom: -spacing.lg},
});
