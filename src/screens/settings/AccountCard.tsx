import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {layout, spacing, useTheme} from '../../theme';
import {SyncStatusRow} from './SyncStatusRow';

export function AccountCard({email}: {email: string}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Card style={styles.card}>
      <View style={[layout.row, styles.identity, {backgroundColor: colors.hero}]}>
        <Icon name="account-circle" size={36} color={colors.accent} />
        <View style={layout.fill}>
          <AppText color={colors.onHeroMuted}>{t('settings.signedIn')}</AppText>
          <AppText variant="subtitle" color={colors.onHero}>
            {email}
          </AppText>
        </View>
      </View>
      <View style={styles.status}>
        <SyncStatusRow />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0, overflow: 'hidden'},
  identity: {paddingHorizontal: spacing.md, paddingVertical: spacing.lg},
  status: {paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
});
