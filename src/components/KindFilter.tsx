import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordKind} from '../api/types';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';

interface KindFilterProps {
  groups: {kind: RecordKind; items: unknown[]}[];
  /** Null selects every kind. */
  value: RecordKind | null;
  onChange: (kind: RecordKind | null) => void;
}

/** Narrows a list of mixed records to one kind, and shows how many each kind has. */
export function KindFilter({groups, value, onChange}: KindFilterProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ChipRow>
      <Chip
        role="radio"
        label={t('common.all')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {groups.map(({kind, items}) => (
        <Chip
          key={kind}
          role="radio"
          label={`${t(`catalogue.kinds.${kind}`)} (${items.length})`}
          isSelected={value === kind}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipRow>
  );
}
