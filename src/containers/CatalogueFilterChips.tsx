import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Course} from '../api/types';
import {Chip} from '../components/Chip';
import {ChipRow} from '../components/ChipRow';
import {FilterChip} from '../components/FilterChip';
import type {Option} from '../components/OptionSheet';
import {useCatalogue} from '../context/CatalogueContext';
import {listFilterCountries} from '../domain/catalogueFilters';
import type {ExploreFilters} from '../domain/exploreResults';
import {
  listFieldOptions,
  listInstitutionTypeOptions,
  listProvinceOptions,
  listQualificationOptions,
  listTopicOptions,
} from '../i18n/filterOptions';
import {selectEligibilityMarks} from '../store/apsResults';
import {useAppSelector} from '../store/hooks';

export type FilterName = keyof ExploreFilters;

interface CatalogueFilterChipsProps {
  names: readonly FilterName[];
  filters: ExploreFilters;
  onChange: (filters: ExploreFilters) => void;
  /** The unfiltered list. If set, only its institutions and qualifications are offered. */
  courses?: readonly Course[];
  /** Further chips, after the filters. */
  children?: ReactNode;
}

export function CatalogueFilterChips({
  names,
  filters,
  onChange,
  courses,
  children,
}: CatalogueFilterChipsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasMarks = useAppSelector(selectEligibilityMarks) !== null;
  const institutions = useCatalogue()?.institutions ?? [];
  const countries = listFilterCountries(institutions, filters);
  const updateFilters = (changes: ExploreFilters): void => onChange({...filters, ...changes});

  function selectOfferedOptions<Value extends string>(
    name: 'institutionId' | 'qualType',
    options: Option<Value>[],
  ): Option<Value>[] {
    if (courses === undefined) {
      return options;
    }
    // A value that was selected for another list stays offered, so that its chip can name it.
    const values = new Set([filters[name], ...courses.map(course => course[name])]);
    return options.filter(({value}) => values.has(value));
  }

  function toggleQualified(): void {
    if (hasMarks || filters.isQualified) {
      updateFilters({isQualified: !filters.isQualified});
    } else {
      navigation.navigate('ApsCalculator');
    }
  }

  // A change clears each filter whose chip it hides, or that it contradicts.
  const chips: Record<FilterName, ReactNode> = {
    isQualified: (
      <Chip
        role="checkbox"
        label={t('explore.filters.isQualified')}
        isSelected={filters.isQualified}
        onPress={toggleQualified}
      />
    ),
    field: (
      <FilterChip
        label={t('explore.filters.field')}
        options={listFieldOptions(t)}
        value={filters.field ?? null}
        onChange={field => updateFilters({field})}
      />
    ),
    qualType: (
      <FilterChip
        label={t('explore.filters.qualType')}
        options={selectOfferedOptions('qualType', listQualificationOptions(t))}
        value={filters.qualType ?? null}
        onChange={qualType => updateFilters({qualType, country: null})}
      />
    ),
    institutionId: (
      <FilterChip
        label={t('explore.filters.institutionId')}
        options={selectOfferedOptions(
          'institutionId',
          institutions.map(({id, name}) => ({value: id, label: name})),
        )}
        value={filters.institutionId ?? null}
        onChange={institutionId => updateFilters({institutionId})}
      />
    ),
    institutionType: (
      <FilterChip
        label={t('explore.filters.institutionType')}
        options={listInstitutionTypeOptions(t)}
        value={filters.institutionType ?? null}
        onChange={institutionType =>
          updateFilters({
            institutionType,
            country: null,
            province: institutionType === 'abroad' ? null : filters.province,
          })
        }
      />
    ),
    province: filters.institutionType !== 'abroad' && (
      <FilterChip
        label={t('explore.filters.province')}
        options={listProvinceOptions(t)}
        value={filters.province ?? null}
        onChange={province => updateFilters({province, country: null})}
      />
    ),
    country: countries.length > 0 && (
      <FilterChip
        label={t('explore.filters.country')}
        options={countries.map(country => ({value: country, label: country}))}
        value={filters.country ?? null}
        onChange={country => updateFilters({country, province: null})}
      />
    ),
    topic: (
      <FilterChip
        label={t('explore.filters.topic')}
        options={listTopicOptions(t)}
        value={filters.topic ?? null}
        onChange={topic => updateFilters({topic})}
      />
    ),
  };
  // Active filters come first, and the key scrolls back to them, so that none acts off screen.
  const activeNames = names.filter(name => filters[name]);
  return (
    <ChipRow key={activeNames.join()}>
      {[...activeNames, ...names.filter(name => !filters[name])].map(name => (
        <Fragment key={name}>{chips[name]}</Fragment>
      ))}
      {children}
    </ChipRow>
  );
}
