import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {OptionSheet} from '../../components/OptionSheet';
import {SectionHeader} from '../../components/SectionHeader';
import {SelectButton} from '../../components/SelectButton';
import {findRecord, type Catalogue} from '../../domain/catalogue';
import {FIELD_APPEARANCE, STUDY_FIELDS} from '../../theme/appearance';
import {CareerSheet} from './CareerSheet';
import type {Target} from './target';

interface TargetPickerProps {
  catalogue: Catalogue;
  target: Target;
  onChange: (target: Target) => void;
}

export function TargetPicker({catalogue, target, onChange}: TargetPickerProps): ReactNode {
  const {t} = useTranslation();
  const [openSheet, setOpenSheet] = useState<'career' | 'field' | null>(null);
  const careerTitle = target.careerId
    ? (findRecord(catalogue, 'career', target.careerId)?.title ?? t('catalogue.noLongerListed'))
    : null;
  return (
    <>
      <SectionHeader title={t('subjectChoice.target.title')} />
      <SelectButton
        icon="briefcase-outline"
        label={t('subjectChoice.target.career')}
        placeholder={t('subjectChoice.target.careerPlaceholder')}
        valueText={careerTitle}
        onPress={() => setOpenSheet('career')}
      />
      <SelectButton
        icon="shape-outline"
        label={t('subjectChoice.target.field')}
        placeholder={t('subjectChoice.target.fieldPlaceholder')}
        valueText={target.field ? t(`catalogue.fields.${target.field}`) : null}
        onPress={() => setOpenSheet('field')}
      />
      {openSheet === 'career' && (
        <CareerSheet
          catalogue={catalogue}
          onSelect={careerId => onChange({careerId})}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'field' && (
        <OptionSheet
          title={t('subjectChoice.target.field')}
          options={STUDY_FIELDS.map(field => ({
            value: field,
            label: t(`catalogue.fields.${field}`),
            appearance: FIELD_APPEARANCE[field],
          }))}
          selectedValue={target.field}
          onSelect={field => onChange({field})}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
