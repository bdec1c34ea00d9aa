import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Bursary} from '../../api/types';
import {BursaryPills} from '../../components/BursaryPills';
import {DateTile} from '../../components/DateTile';
import {IconLabel} from '../../components/IconLabel';
import {IconTile} from '../../components/IconTile';
import {SummaryCard} from '../../components/SummaryCard';
import type {WindowProps} from '../../components/WindowPills';
import {useToday} from '../../context/TodayContext';
import {countDaysBetween} from '../../domain/dates';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {joinDetails} from '../../i18n/format';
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
      <BursaryPills window={bursary} today={today} />
    </SummaryCard>
  );
});
