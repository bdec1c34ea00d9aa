import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, type ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {TextField} from '../../components/TextField';
import {countExcessCharacters, type StepName} from '../../domain/reflection';
import {useReflectionAnswer} from './useReflectionAnswer';

const answerSchema = object({
  answer: string()
    .defined()
    .test('maxLength', text => countExcessCharacters(text) === 0),
});

interface AnswerFieldProps {
  reflectionId: string;
  stepName: StepName;
}

export function AnswerField({reflectionId, stepName}: AnswerFieldProps): ReactNode {
  const {t} = useTranslation();
  const {answer, saveAnswer} = useReflectionAnswer(reflectionId, stepName);
  const {control, trigger} = useForm({
    defaultValues: {answer},
    mode: 'onChange',
    resolver: yupResolver(answerSchema),
  });
  const {field, fieldState} = useController({control, name: 'answer'});

  // The stored answer can already be past the length limit.
  useEffect(() => {
    trigger();
  }, [trigger]);

  // `maxLength` is not set, because it would truncate pasted text without a message.
  return (
    <TextField
      multiline
      label={t('reflection.step.answer')}
      placeholder={t('reflection.step.placeholder')}
      hint={t('reflection.step.hint')}
      error={
        fieldState.error &&
        t('reflection.step.tooLong', {count: countExcessCharacters(field.value)})
      }
      value={field.value}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        saveAnswer(text);
      }}
    />
  );
}
