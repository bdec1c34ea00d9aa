import {memo, useCallback, useMemo, type ReactNode} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {SubjectCode} from '../../api/types';
import {FieldError} from '../../components/FieldError';
import {SubjectPicker} from '../../components/SubjectPicker';
import {parsePercent} from '../../domain/aps';
import {ROW_CATEGORIES, type RowCategory} from '../../domain/markRows';
import {SUBJECT_CATEGORIES, SUBJECT_CODES} from '../../domain/subjects';
import {layout} from '../../theme';
import {LevelBadge} from './LevelBadge';
import {MarkColumns} from './MarkColumns';
import type {MarkErrorCode, MarksFormValues} from './marksSchema';
import {PercentInput} from './PercentInput';

interface MarkRowFieldsProps extends Pick<
  UseFormReturn<MarksFormValues>,
  'control' | 'setFocus' | 'trigger'
> {
  index: number;
  category: RowCategory;
  isCounted: boolean;
  onEdit: () => void;
}

function listCategoryFirst(category: RowCategory): SubjectCode[] {
  return [
    ...SUBJECT_CODES.filter(code => SUBJECT_CATEGORIES[code] === category),
    ...SUBJECT_CODES.filter(code => SUBJECT_CATEGORIES[code] !== category),
  ];
}

export const MarkRowFields = memo((props: MarkRowFieldsProps): ReactNode => {
  const {control, setFocus, trigger, index, category, isCounted, onEdit} = props;
  const {t} = useTranslation();
  const subject = useController({control, name: `rows.${index}.subjectCode`});
  const percent = useController({control, name: `rows.${index}.percentText`});
  const subjectCodes = useMemo(() => listCategoryFirst(category), [category]);

  const {value: subjectCode, onChange: setSubjectCode} = subject.field;
  const changeSubject = useCallback(
    (code: SubjectCode | null) => {
      setSubjectCode(code);
      onEdit();
      // The change can cause or resolve a conflict in another row.
      trigger();
    },
    [setSubjectCode, onEdit, trigger],
  );

  const subjectError = subject.fieldState.error?.message as MarkErrorCode | undefined;
  const percentError = percent.fieldState.error?.message as MarkErrorCode | undefined;
  // An empty mark is expected while the user is still filling in the form.
  const {isSubmitted} = percent.formState;
  const showsPercentError = percentError !== undefined && (percentError !== 'empty' || isSubmitted);
  const rowLabel = t('aps.calculator.subjectLabel', {number: index + 1});
  const isLastRow = index === ROW_CATEGORIES.length - 1;

  return (
    <View style={layout.tightStack}>
      <MarkColumns
        subject={
          <SubjectPicker
            label={rowLabel}
            placeholder={t(
              category === 'homeLanguage'
                ? 'aps.calculator.chooseHomeLanguage'
                : 'aps.calculator.chooseSubject',
            )}
            value={subjectCode}
            subjectCodes={subjectCodes}
            isInvalid={subjectError !== undefined}
            onChange={changeSubject}
          />
        }
        percent={
          <PercentInput
            ref={percent.field.ref}
            aria-label={t('aps.calculator.markLabel', {
              subject: subjectCode ? t(`subjects.${subjectCode}`) : rowLabel,
            })}
            value={percent.field.value}
            isInvalid={showsPercentError}
            enterKeyHint={isLastRow ? 'done' : 'next'}
            submitBehavior={isLastRow ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={
              isLastRow ? undefined : () => setFocus(`rows.${index + 1}.percentText`)
            }
            onChangeText={text => {
              percent.field.onChange(text);
              onEdit();
            }}
          />
        }
        level={
          <LevelBadge percent={parsePercent(percent.field.value).percent} isCounted={isCounted} />
        }
      />
      {subjectError && <FieldError message={t(`aps.errors.${subjectError}`)} />}
      {showsPercentError && <FieldError message={t(`aps.errors.${percentError}`)} />}
    </View>
  );
});
