import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {FilterChip} from '../../components/FilterChip';
import type {BursaryFilters} from '../../domain/funding';
import {listFieldOptions, listStudyLevelOptions} from '../../i18n/filterOptions';
import {layout} from '../../theme';

interface FundingFiltersProps {
  filters: BursaryFilters;
  onChange: (filters: BursaryFilters) => void;
}

/** The chips wrap instead of scrolling, so that a filter set by another screen is always in view. */
export function FundingFilters({filters, onChange}: FundingFiltersProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={[layout.wrapRow, styles.chips]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {rowGap: 0},
});
