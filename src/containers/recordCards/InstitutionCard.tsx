import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Institution} from '../../api/types';
import {IconLabel} from '../../components/IconLabel';
import {Monogram} from '../../components/Monogram';
import {SummaryCard} from '../../components/SummaryCard';
import {useToday} from '../../context/TodayContext';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {formatClosingDate, formatLocation} from '../../i18n/catalogueText';
import {joinDetails} from '../../i18n/format';
import {SaveButton} from '../SaveButton';

export const InstitutionCard = memo(({institution}: {institution: Institution}): ReactNode => {
  const {t} = useTranslation();
  const {sastDate} = useToday();
  const openRecord = useOpenRecord();
  return (
    <SummaryCard
      leading={<Monogram institution={institution} />}
      title={institution.name}
      subtitle={joinDetails(
        t(`catalogue.institutionTypes.${institution.type}`),
        formatLocation(institution, t),
      )}
      accessory={<SaveButton kind="institution" refId={institution.id} title={institution.name} />}
      onPress={() => openRecord({kind: 'institution', id: institution.id})}>
      {institution.closesOn !== null && (
        <IconLabel
          icon="calendar-blank-outline"
          label={formatClosingDate(institution, sastDate, t)}
        />
      )}
    </SummaryCard>
  );
});
