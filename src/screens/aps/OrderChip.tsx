import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components/Chip';
import {OptionSheet} from '../../components/OptionSheet';
import {COURSE_ORDERS, type CourseOrder} from '../../domain/courseGroups';

interface OrderChipProps {
  order: CourseOrder;
  onChange: (order: CourseOrder) => void;
}

export function OrderChip({order, onChange}: OrderChipProps): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('aps.results.sortBy');
  const label = t(`aps.orders.${order}`);
  return (
    <>
      <Chip
        icon="sort"
        label={label}
        aria-label={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={COURSE_ORDERS.map(value => ({value, label: t(`aps.orders.${value}`)}))}
          selectedValue={order}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
