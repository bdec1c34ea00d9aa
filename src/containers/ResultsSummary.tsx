import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../components/AppText';
import {Notice} from '../components/Notice';
import {useCatalogueStatus} from '../context/CatalogueContext';
import {useToday} from '../context/TodayContext';
import {useIsOnline} from '../hooks/useIsOnline';
import {formatTimestamp} from '../i18n/format';
import {layout} from '../theme';

/** The line above a catalogue list: how many results it has, and when it was last updated. */
export function ResultsSummary({countText}: {countText: string}): ReactNode {
  const {t} = useTranslation();
  const {localDate} = useToday();
  const {refreshedAt, errorCode} = useCatalogueStatus();
  const isOnline = useIsOnline();
  if (refreshedAt === null) {
    return null;
  }
  const time = formatTimestamp(refreshedAt, localDate, t);
  const isCurrent = isOnline && errorCode === null;
  return (
    <View style={layout.stack}>
      {!isCurrent && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message={t(isOnline ? 'catalogue.status.failed' : 'catalogue.status.offline', {time})}
        />
      )}
      <View style={layout.spreadRow}>
        <AppText aria-live="polite" variant="captionStrong" tone="neutral" style={layout.shrink}>
          {countText}
        </AppText>
        {isCurrent && (
          <AppText variant="caption" tone="neutral" style={layout.shrink}>
            {t('catalogue.status.lastUpdated', {time})}
          </AppText>
        )}
      </View>
    </View>
  );
}
