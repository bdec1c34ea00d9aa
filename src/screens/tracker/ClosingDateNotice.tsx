import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {TextLink} from '../../components/TextLink';
import {useToday} from '../../context/TodayContext';
import {getExpectedClosingDate} from '../../domain/applicationWindow';
import type {IsoDate} from '../../domain/dates';
import {formatDate} from '../../i18n/format';
import {layout, spacing} from '../../theme';

interface ClosingDateNoticeProps {
  tone: 'warning' | 'danger';
  title: string;
  closesOn: IsoDate;
  onAccept?: () => void;
  onDecline?: () => void;
}

/** States a published closing date that differs from an application's deadline. */
export function ClosingDateNotice({
  tone,
  title,
  closesOn,
  onAccept,
  onDecline,
}: ClosingDateNoticeProps): ReactNode {
  const {t} = useTranslation();
  const {sastDate} = useToday();
  const expectedDate = getExpectedClosingDate({opensOn: null, closesOn}, sastDate);
  const message =
    expectedDate === null
      ? t('tracker.dateChange.message', {date: formatDate(closesOn, t)})
      : t('tracker.dateChange.closedMessage', {
          closedDate: formatDate(closesOn, t),
          date: formatDate(expectedDate, t),
        });
  return (
    <Notice tone={tone} icon="calendar-alert" title={title} message={message}>
      {onAccept && (
        <View style={[layout.wrapRow, styles.actions]}>
          <Button
            isCompact
            label={t('tracker.dateChange.accept')}
            onPress={onAccept}
            style={layout.shrink}
          />
          {onDecline && (
            <TextLink tone={tone} label={t('tracker.dateChange.keep')} onPress={onDecline} />
          )}
        </View>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: {marginTop: spacing.sm, columnGap: spacing.lg, rowGap: 0},
});
