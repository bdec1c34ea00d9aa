import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Course, Institution} from '../../api/types';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {FilterChip} from '../../components/FilterChip';
import {OptionSheet} from '../../components/OptionSheet';
import type {CourseFilters} from '../../domain/catalogueFilters';
import {COURSE_ORDERS, type CourseOrder} from '../../domain/courseGroups';
import {
  listFieldOptions,
  listProvinceOptions,
  listQualificationOptions,
} from '../../i18n/filterOptions';

interface ResultFiltersProps {
  institutions: Institution[];
  /** The selected group, unfiltered. Only its institutions and qualifications are offered. */
  courses: Course[];
  filters: CourseFilters;
  /** Null for a group whose order is fixed. */
  order: CourseOrder | null;
  onChangeFilters: (filters: CourseFilters) => void;
  onChangeOrder: (order: CourseOrder) => void;
}

export const ResultFilters = memo((props: ResultFiltersProps): ReactNode => {
  const {institutions, courses, filters, order, onChangeFilters, onChangeOrder} = props;
  const {t} = useTranslation();
  const [isOrderOpen, setIsOrderOpen] = useState(false);
  // A value that was selected in another group stays listed, so that its chip can name it.
  const institutionIds = new Set([
    filters.institutionId,
    ...courses.map(course => course.institutionId),
  ]);
  const qualTypes = new Set([filters.qualType, ...courses.map(course => course.qualType)]);
  return (
    <ChipRow>
      <FilterChip
        label={t('explore.filters.field')}
        options={listFieldOptions(t)}
        value={filters.field ?? null}
        onChange={field => onChangeFilters({...filters, field})}
      />
      <FilterChip
        label={t('explore.filters.province')}
        options={listProvinceOptions(t)}
        value={filters.province ?? null}
        onChange={province => onChangeFilters({...filters, province})}
      />
      <FilterChip
        label={t('aps.filters.institution')}
        options={institutions
          .filter(({id}) => institutionIds.has(id))
          .map(({id, name}) => ({value: id, label: name}))}
        value={filters.institutionId ?? null}
        onChange={institutionId => onChangeFilters({...filters, institutionId})}
      />
      <FilterChip
        label={t('explore.filters.qualType')}
        options={listQualificationOptions(t).filter(({value}) => qualTypes.has(value))}
        value={filters.qualType ?? null}
        onChange={qualType => onChangeFilters({...filters, qualType})}
      />
      {order && (
        <Chip
          icon="sort"
          label={t(`aps.orders.${order}`)}
          aria-label={`${t('aps.filters.order')}: ${t(`aps.orders.${order}`)}`}
          onPress={() => setIsOrderOpen(true)}
        />
      )}
      {isOrderOpen && (
        <OptionSheet
          title={t('aps.filters.order')}
          options={COURSE_ORDERS.map(value => ({value, label: t(`aps.orders.${value}`)}))}
          selectedValue={order}
          onSelect={onChangeOrder}
          onClose={() => setIsOrderOpen(false)}
        />
      )}
    </ChipRow>
  );
});
