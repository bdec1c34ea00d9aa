import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Career} from '../../api/types';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/IconTile';
import {SummaryCard} from '../../components/SummaryCard';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {formatDemand} from '../../i18n/catalogueText';
import {joinDetails} from '../../i18n/format';
import {FIELD_APPEARANCE} from '../../theme/appearance';
import {SaveButton} from '../SaveButton';

interface CareerCardProps {
  career: Career;
  /** Replaces the summary. */
  children?: ReactNode;
}

export const CareerCard = memo(({career, children}: CareerCardProps): ReactNode => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  return (
    <SummaryCard
      leading={<IconTile {...FIELD_APPEARANCE[career.field]} />}
      title={career.title}
      // Demand is first, so that truncation does not remove its "(estimate)".
      subtitle={joinDetails(formatDemand(career, t), t(`catalogue.fields.${career.field}`))}
      accessory={<SaveButton kind="career" refId={career.id} title={career.title} />}
      onPress={() => openRecord({kind: 'career', id: career.id})}>
      {children ?? <AppText numberOfLines={2}>{career.summary}</AppText>}
    </SummaryCard>
  );
});
