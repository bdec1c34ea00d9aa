import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Bursary} from '../../api/types';
import {DateTile} from '../../components/DateTile';
import {IconLabel} from '../../components/IconLabel';
import {IconTile} from '../../components/IconTile';
import {Pill} from '../../components/Pill';
import {SummaryCard} from '../../components/SummaryCard';
import {ClosingSoonPill, WindowStatusPill, type WindowProps} from '../../components/WindowPills';
import {useToday} from '../../context/TodayContext';
import {getWindowStatus} from '../../domain/applicationWindow';
import {countDaysBetween} from '../../domain/dates';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {formatClosingDate} from '../../i18n/catalogueText';
import {joinDetails} from '../../i18n/format';
import {layout} from '../../theme';
import {getDeadlineTone} from '../../theme/appearance';
import {SaveButton} from '../SaveButton';

function ClosingDateTile({window: {closesOn}, today}: WindowProps): ReactNode {
  if (closesOn === null) {
    return <IconTile icon="hand-coin" tone="neutral" size={46} />;
  }
  const daysLeft = countDaysBetween(today, closesOn);
  return <DateTile date={closesOn} tone={daysLeft < 0 ? 'neutral' : getDeadlineTone(daysLeft)} />;
}

export const BursaryCard = memo(({bursary}: {bursary: Bursary}): ReactNode => {
  const {t} = useTranslation();
  const {sastDate: today} = useToday();
  const openRecord = useOpenRecord();
  const fieldNames = bursary.fields.map(field => t(`catalogue.fields.${field}`));
  return (
    <SummaryCard
      leading={<ClosingDateTile window={bursary} today={today} />}
      title={bursary.title}
      subtitle={joinDetails(bursary.funder, fieldNames.join(', '))}
      accessory={<SaveButton kind="bursary" refId={bursary.id} title={bursary.title} />}
      onPress={() => openRecord({kind: 'bursary', id: bursary.id})}>
      {bursary.valueText !== null && <IconLabel icon="cash-multiple" label={bursary.valueText} />}
      <View style={layout.wrapRow}>
        <WindowStatusPill window={bursary} today={today} />
        <ClosingSoonPill window={bursary} today={today} />
        {getWindowStatus(bursary, today) === 'closed' && (
          <Pill tone="info" icon="calendar-question" label={formatClosingDate(bursary, today, t)} />
        )}
      </View>
    </SummaryCard>
  );
});
