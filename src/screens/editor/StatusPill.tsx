import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordStatus} from '../../api/editor';
import {Pill} from '../../components/Pill';
import type {Tone} from '../../theme';

const STATUS_TONES: Record<RecordStatus, Tone> = {
  draft: 'info',
  published: 'success',
  retired: 'neutral',
};

export function StatusPill({status}: {status: RecordStatus}): ReactNode {
  const {t} = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`editor.statuses.${status}`)} />;
}
