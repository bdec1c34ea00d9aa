import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Application} from '../../api/types';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {TextLink} from '../../components/TextLink';
import {useCatalogue} from '../../context/CatalogueContext';
import {useToday} from '../../context/TodayContext';
import {
  findTrackedRecord,
  getCatalogueDeadline,
  getChangedClosingDate,
} from '../../domain/trackedRecords';
import {formatDate} from '../../i18n/format';
import {layout, spacing} from '../../theme';
import {useUpdateApplication} from './useUpdateApplication';

/** Offers the tracked record's new closing date. Renders nothing while the date is unchanged. */
export function DateChangeNotice({application}: {application: Application}): ReactNode {
  const {t} = useTranslation();
  const {sastDate} = useToday();
  const updateApplication = useUpdateApplication(application.id);
  const record = findTrackedRecord(useCatalogue(), application);
  const closesOn = getChangedClosingDate(application, record);
  const change = getCatalogueDeadline({opensOn: null, closesOn}, sastDate);
  if (change === null) {
    return null;
  }
  const date = formatDate(change.deadline, t);
  const closedDate = formatDate(change.catalogueClosesOn, t);
  return (
    <Notice
      tone="warning"
      icon="calendar-alert"
      title={t('tracker.dateChange.title')}
      message={
        change.isDeadlineExpected
          ? t('tracker.dateChange.closedMessage', {closedDate, date})
          : t('tracker.dateChange.message', {date})
      }>
      <View style={[layout.wrapRow, styles.actions]}>
        <Button
          isCompact
          label={t('tracker.dateChange.accept')}
          onPress={() => updateApplication(change)}
          style={layout.shrink}
        />
        <TextLink
          tone="warning"
          label={t('tracker.dateChange.keep')}
          onPress={() => updateApplication({catalogueClosesOn: closesOn})}
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: {marginTop: spacing.sm, columnGap: spacing.lg, rowGap: 0},
});
