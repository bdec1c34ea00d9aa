import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApsResult} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Divider';
import {IconButton} from '../../components/IconButton';
import {Pill} from '../../components/Pill';
import {SummaryCard} from '../../components/SummaryCard';
import {Tile} from '../../components/Tile';
import {useToday} from '../../context/TodayContext';
import {formatSubjectName} from '../../i18n/admissionText';
import {formatTimestamp} from '../../i18n/format';
import {layout} from '../../theme';
import {PassTypePill} from './PassTypePill';

interface SavedResultCardProps {
  result: ApsResult;
  isLatest: boolean;
  onReuse: () => void;
  onDelete: () => void;
}

export function SavedResultCard({
  result: {total, subjects, createdAt},
  isLatest,
  onReuse,
  onDelete,
}: SavedResultCardProps): ReactNode {
  const {t} = useTranslation();
  const {localDate} = useToday();
  const tone = isLatest ? 'primary' : 'neutral';
  return (
    <SummaryCard
      leading={
        <Tile tone={tone}>
          <AppText aria-hidden variant="title" tone={tone}>
            {total}
          </AppText>
        </Tile>
      }
      title={t('aps.history.total', {total})}
      subtitle={t('aps.history.savedAt', {time: formatTimestamp(createdAt, localDate, t)})}
      accessory={
        <IconButton
          icon="trash-can-outline"
          tone="neutral"
          label={t('aps.history.delete', {total})}
          onPress={onDelete}
        />
      }>
      <View style={layout.wrapRow}>
        <PassTypePill marks={subjects} />
        {isLatest && <Pill tone="primary" icon="star" label={t('aps.history.latest')} />}
      </View>
      <Divider />
      <View style={layout.tightStack}>
        {subjects.map(({subjectCode, percent}) => (
          <View key={subjectCode} accessible style={layout.spreadRow}>
            <AppText tone="neutral" style={layout.shrink}>
              {formatSubjectName(subjectCode, t)}
            </AppText>
            <AppText variant="bodyStrong">{percent}%</AppText>
          </View>
        ))}
      </View>
      <Button variant="outlined" isCompact label={t('aps.history.reuse')} onPress={onReuse} />
    </SummaryCard>
  );
}
