import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {SubjectCode} from '../../api/types';
import {OptionSheet} from '../../components/OptionSheet';
import {SelectButton} from '../../components/SelectButton';

interface LanguageSelectProps {
  name: 'homeLanguage' | 'secondLanguage';
  subjectCodes: SubjectCode[];
  value: SubjectCode | null;
  onChange: (subjectCode: SubjectCode) => void;
}

export function LanguageSelect({
  name,
  subjectCodes,
  value,
  onChange,
}: LanguageSelectProps): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`subjectChoice.form.${name}`);
  return (
    <>
      <SelectButton
        label={label}
        placeholder={t(`subjectChoice.form.${name}Placeholder`)}
        valueText={value && t(`subjects.${value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={subjectCodes.map(code => ({value: code, label: t(`subjects.${code}`)}))}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
