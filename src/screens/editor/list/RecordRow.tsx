import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RecordSummary} from '../../../api/editor';
import {IconButton} from '../../../components/IconButton';
import {IconLabel} from '../../../components/IconLabel';
import {SummaryCard} from '../../../components/SummaryCard';
import {useToday} from '../../../context/TodayContext';
import {formatDate, formatTimestamp} from '../../../i18n/format';
import {layout} from '../../../theme';
import {StatusPill} from '../StatusPill';
import {useFormatSubtitle} from '../useFormatSubtitle';

interface RecordRowProps {
  record: RecordSummary;
  onOpen: (record: RecordSummary) => void;
  onOpenMenu: (record: RecordSummary) => void;
}

export const RecordRow = memo(({record, onOpen, onOpenMenu}: RecordRowProps): ReactNode => {
  const {t} = useTranslation();
  const {localDate, sastDate} = useToday();
  const formatSubtitle = useFormatSubtitle();
  const {title, closesOn} = record;
  const isClosed = closesOn !== null && closesOn < sastDate;
  return (
    <SummaryCard
      leading={null}
      title={title}
      subtitle={formatSubtitle(record)}
      onPress={() => onOpen(record)}
      accessory={
        <IconButton
          icon="dots-vertical"
          tone="neutral"
          label={t('editor.actions', {title})}
          onPress={() => onOpenMenu(record)}
        />
      }>
      <View style={layout.wrapRow}>
        <StatusPill status={record.status} />
        <IconLabel
          icon="pencil-outline"
          label={t('editor.edited', {time: formatTimestamp(record.updatedAt, localDate, t)})}
        />
        {closesOn !== null && (
          <IconLabel
            icon={isClosed ? 'calendar-alert' : 'calendar-blank-outline'}
            tone={isClosed ? 'warning' : 'neutral'}
            label={t(isClosed ? 'catalogue.window.lastClosed' : 'catalogue.window.closes', {
              date: formatDate(closesOn, t),
            })}
          />
        )}
      </View>
    </SummaryCard>
  );
});
