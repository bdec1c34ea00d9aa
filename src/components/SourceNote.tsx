import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {CatalogueRecord} from '../domain/catalogue';
import {layout, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** A footnote on where a record's facts come from, with a warning when they are unconfirmed. */
export function SourceNote({record}: {record: CatalogueRecord}): ReactNode {
  const {t} = useTranslation();
  const needsConfirmation = 'needsConfirmation' in record && record.needsConfirmation;
  return (
    <View style={[layout.tightStack, styles.note]}>
      {needsConfirmation && (
        <View style={layout.tightRow}>
          <Icon name="alert-circle-outline" size={18} tone="warning" />
          <AppText variant="bodyStrong" tone="warning" style={layout.fill}>
            {t('funder' in record ? 'catalogue.confirmFunder' : 'catalogue.confirm')}
          </AppText>
        </View>
      )}
      <AppText variant="caption" tone="neutral">
        {t('catalogue.source', {note: record.sourceNote})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {padding: spacing.xs},
});
