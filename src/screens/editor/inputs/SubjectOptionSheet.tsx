import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import type {SubjectOption} from '../../../api/types';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {FormField} from '../../../components/FormField';
import {SubjectPicker} from '../../../components/SubjectPicker';
import {TextField} from '../../../components/TextField';
import {getAchievementLevel, parsePercent} from '../../../domain/aps';
import {layout} from '../../../theme';
import {listLevelOptions} from '../fields/options';
import {SelectInput} from './SelectInputs';

interface SubjectOptionSheetProps {
  title: string;
  initialOption?: SubjectOption;
  onConfirm: (option: SubjectOption) => void;
  onClose: () => void;
}

/** A percentage decides the level, so that the two can never disagree. */
export function SubjectOptionSheet({
  title,
  initialOption,
  onConfirm,
  onClose,
}: SubjectOptionSheetProps): ReactNode {
  const {t} = useTranslation();
  const [subjectCode, setSubjectCode] = useState(initialOption?.subjectCode ?? null);
  const [selectedLevel, setSelectedLevel] = useState(initialOption?.minLevel ?? null);
  const [percentText, setPercentText] = useState(String(initialOption?.minPercent ?? ''));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {percent, error: percentError} = parsePercent(percentText);
  const isPercentValid = percentError === null || percentError === 'empty';
  const minLevel = percent === null ? selectedLevel : getAchievementLevel(percent);
  const requiredError = isSubmitted ? t('editor.errors.required') : undefined;

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (subjectCode !== null && minLevel !== null && isPercentValid) {
      onClose();
      onConfirm({subjectCode, minLevel, ...(percent !== null && {minPercent: percent})});
    }
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.stack}>
        <FormField
          label={t('editor.subjects.subject')}
          error={subjectCode === null ? requiredError : undefined}>
          <SubjectPicker
            label={t('editor.subjects.subject')}
            placeholder={t('editor.form.choose')}
            value={subjectCode}
            onChange={setSubjectCode}
          />
        </FormField>
        <SelectInput
          isRequired
          label={t('editor.subjects.level')}
          error={minLevel === null ? requiredError : undefined}
          options={listLevelOptions(t)}
          value={String(minLevel ?? '')}
          onChange={level => {
            setSelectedLevel(Number(level));
            setPercentText('');
          }}
        />
        <TextField
          label={t('editor.subjects.percent')}
          hint={t('editor.subjects.percentHint')}
          error={isPercentValid ? undefined : t('editor.errors.percent')}
          inputMode="numeric"
          enterKeyHint="done"
          value={percentText}
          onChangeText={setPercentText}
          onSubmitEditing={handleSubmit}
        />
      </ScrollView>
      <Button label={t('editor.subjects.confirm')} onPress={handleSubmit} />
    </BottomSheet>
  );
}
