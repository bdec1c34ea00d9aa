import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {FilterChip} from '../../components/FilterChip';
import type {BursaryFilters} from '../../domain/funding';
import {listFieldOptions, listStudyLevelOptions} from '../../i18n/filterOptions';

interface FundingFiltersProps {
  filters: BursaryFilters;
  onChange: (filters: BursaryFilters) => void;
}

/** The filters that another screen can set come first, so that they show without scrolling. */
export function FundingFilters({filters, onChange}: FundingFiltersProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ChipRow>
      <FilterChip
        label={t('funding.filters.field')}
        options={listFieldOptions(t)}
        value={filters.field ?? null}
        onChange={field => onChange({...filters, field})}
      />
      <FilterChip
        label={t('funding.studyLevel')}
        options={listStudyLevelOptions(t)}
        value={filters.studyLevel ?? null}
        onChange={studyLevel => onChange({...filters, studyLevel})}
      />
      <Chip
        role="checkbox"
        label={t('catalogue.window.open')}
        isSelected={filters.isOpenNow}
        onPress={() => onChange({...filters, isOpenNow: !filters.isOpenNow})}
      />
      <Chip
        role="checkbox"
        label={t('funding.filters.closingSoon')}
        isSelected={filters.isClosingSoon}
        onPress={() => onChange({...filters, isClosingSoon: !filters.isClosingSoon})}
      />
    </ChipRow>
  );
}
