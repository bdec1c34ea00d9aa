import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getExpectedClosingDate} from '../domain/applicationWindow';
import {countDaysBetween} from '../domain/dates';
import {formatDate} from '../i18n/format';
import {layout} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Notice} from './Notice';
import {ProgressBar} from './ProgressBar';
import {ClosingSoonPill, WindowStatusPill, type WindowProps} from './WindowPills';

function WindowDates({window, today}: WindowProps): ReactNode {
  const {t} = useTranslation();
  const {opensOn, closesOn} = window;
  if (closesOn === null) {
    return <AppText tone="neutral">{t('catalogue.window.unannouncedMessage')}</AppText>;
  }

  const expectedDate = getExpectedClosingDate(window, today);
  if (expectedDate !== null) {
    return (
      <Notice
        tone="info"
        icon="calendar-question"
        title={t('catalogue.window.expectedAgain', {date: formatDate(expectedDate, t)})}
        message={t('catalogue.window.lastClosed', {date: formatDate(closesOn, t)})}
      />
    );
  }

  const hasOpened = opensOn !== null && opensOn <= today;
  return (
    <>
      {hasOpened && (
        <ProgressBar
          label={t('catalogue.window.elapsed')}
          fraction={
            (countDaysBetween(opensOn, today) + 1) / (countDaysBetween(opensOn, closesOn) + 1)
          }
        />
      )}
      <View style={[layout.spreadRow, styles.wrap]}>
        {opensOn !== null && (
          <AppText tone="neutral">
            {t(hasOpened ? 'catalogue.window.opened' : 'catalogue.window.opens', {
              date: formatDate(opensOn, t),
            })}
          </AppText>
        )}
        <AppText variant="bodyStrong">
          {t('catalogue.window.closes', {date: formatDate(closesOn, t)})}
        </AppText>
      </View>
    </>
  );
}

/** The application dates of a detail screen. `children` adds rows such as the fee or a link. */
export function ApplicationWindowCard({
  children,
  ...windowProps
}: WindowProps & {children?: ReactNode}): ReactNode {
  const {t} = useTranslation();
  return (
    <Card>
      <View style={[layout.spreadRow, styles.wrap]}>
        <AppText role="heading" variant="subtitle">
          {t('catalogue.window.title')}
        </AppText>
        <View style={[layout.wrapRow, layout.shrink]}>
          <WindowStatusPill {...windowProps} />
          <ClosingSoonPill {...windowProps} />
        </View>
      </View>
      <WindowDates {...windowProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrap: {flexWrap: 'wrap'},
});
