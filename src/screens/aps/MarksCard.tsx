import type {ReactNode} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {calculateAps} from '../../domain/aps';
import {ROW_CATEGORIES} from '../../domain/markRows';
import {selectCalculatorMarks, selectCalculatorRows} from '../../store/apsDraft';
import {useAppSelector} from '../../store/hooks';
import {MarkColumns} from './MarkColumns';
import {MarkRowFields} from './MarkRowFields';
import type {MarksFormValues} from './marksSchema';

function ColumnHeading({name}: {name: 'subject' | 'mark' | 'level'}): ReactNode {
  const {t} = useTranslation();
  return (
    <AppText
      aria-hidden
      variant="captionStrong"
      tone="neutral"
      numberOfLines={1}
      adjustsFontSizeToFit>
      {t(`aps.calculator.columns.${name}`)}
    </AppText>
  );
}

interface MarksCardProps {
  form: UseFormReturn<MarksFormValues>;
  onEdit: () => void;
}

export function MarksCard({form, onEdit}: MarksCardProps): ReactNode {
  const rows = useAppSelector(selectCalculatorRows);
  const marks = useAppSelector(selectCalculatorMarks);
  const countedIndexes = calculateAps(marks).countedSubjectCodes.map(code =>
    rows.findIndex(row => row.subjectCode === code),
  );
  return (
    <Card style={styles.card}>
      <MarkColumns
        subject={<ColumnHeading name="subject" />}
        percent={<ColumnHeading name="mark" />}
        level={<ColumnHeading name="level" />}
      />
      {ROW_CATEGORIES.map((category, index) => (
        <MarkRowFields
          key={index}
          index={index}
          category={category}
          control={form.control}
          setFocus={form.setFocus}
          trigger={form.trigger}
          isCounted={countedIndexes.includes(index)}
          onEdit={onEdit}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6},
});
