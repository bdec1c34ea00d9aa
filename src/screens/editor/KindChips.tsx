import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordKind} from '../../api/types';
import {Chip} from '../../components/Chip';

const KINDS: RecordKind[] = ['course', 'bursary', 'career', 'institution', 'resource'];

interface KindChipsProps {
  value: RecordKind;
  onChange: (kind: RecordKind) => void;
}

export function KindChips({value, onChange}: KindChipsProps): ReactNode {
  const {t} = useTranslation();
  return KINDS.map(kind => (
    <Chip
      key={kind}
      role="radio"
      label={t(`catalogue.kinds.${kind}`)}
      isSelected={kind === value}
      onPress={() => onChange(kind)}
    />
  ));
}
