import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Application} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DaysLeftRow} from '../../components/DaysLeftRow';
import {Divider} from '../../components/Divider';
import {IconTile} from '../../components/IconTile';
import {Pill} from '../../components/Pill';
import {useToday} from '../../context/TodayContext';
import {isAwaitingSubmission} from '../../domain/applications';
import {formatDate} from '../../i18n/format';
import {layout} from '../../theme';
import {DateChangeNotice} from './DateChangeNotice';
import {SelectiveCourseNotice} from './SelectiveCourseNotice';
import {STATUS_APPEARANCE} from './statusAppearance';
import {StatusStepper} from './StatusStepper';

export function DeadlineCard({application}: {application: Application}): ReactNode {
  const {t} = useTranslation();
  const {localDate} = useToday();
  const {deadline, isDeadlineExpected, status} = application;
  const isPending = isAwaitingSubmission(application);
  return (
    <Card>
      <View style={layout.row}>
        <IconTile
          icon={isDeadlineExpected ? 'calendar-question' : 'calendar-clock'}
          tone="primary"
        />
        <View style={layout.fill}>
          <DaysLeftRow date={isPending ? deadline : null} today={localDate}>
            <AppText tone="neutral">
              {t(isDeadlineExpected ? 'tracker.expectedDate' : 'tracker.deadline')}
            </AppText>
            <AppText variant="title">{formatDate(deadline, t)}</AppText>
          </DaysLeftRow>
        </View>
      </View>
      {isPending && isDeadlineExpected && (
        <AppText tone="neutral">{t('tracker.expectedHint')}</AppText>
      )}
      {isPending && <SelectiveCourseNotice refId={application.refId} />}
      <DateChangeNotice application={application} />
      <Divider />
      <View style={layout.spreadRow}>
        <AppText tone="neutral">{t('tracker.detail.status')}</AppText>
        <Pill {...STATUS_APPEARANCE[status]} label={t(`tracker.statuses.${status}`)} />
      </View>
      {status !== 'withdrawn' && <StatusStepper status={status} />}
    </Card>
  );
}
