import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {SubjectCode} from '../../api/types';
import {SectionHeader} from '../../components/SectionHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {canAddSubject, setLanguages, type ChosenSubjects} from '../../domain/chosenSubjects';
import {isHomeLanguage, isLanguage, SUBJECT_CODES} from '../../domain/subjects';
import {useAppDispatch} from '../../store/hooks';
import {saveSubjectChoice} from '../../store/subjectChoice';
import {ElectiveChips} from './ElectiveChips';
import {LanguageSelect} from './LanguageSelect';

const HOME_LANGUAGE_CODES = SUBJECT_CODES.filter(isHomeLanguage);
const SECOND_LANGUAGE_CODES = [
  ...SUBJECT_CODES.filter(code => isLanguage(code) && !isHomeLanguage(code)),
  ...HOME_LANGUAGE_CODES,
];
const MATHEMATICS_CODES = ['MATH', 'TECH_MATH', 'MATH_LIT'] as const;

export function SubjectForm({choice}: {choice: ChosenSubjects}): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {homeLanguage, secondLanguage} = choice;

  function saveChoice(editedChoice: ChosenSubjects): void {
    dispatch(saveSubjectChoice(editedChoice));
  }

  return (
    <>
      <SectionHeader title={t('subjectChoice.form.languages')} />
      <LanguageSelect
        name="homeLanguage"
        subjectCodes={HOME_LANGUAGE_CODES}
        value={homeLanguage}
        onChange={code => saveChoice(setLanguages(choice, code, secondLanguage))}
      />
      <LanguageSelect
        name="secondLanguage"
        subjectCodes={SECOND_LANGUAGE_CODES.filter(code => canAddSubject(code, [homeLanguage]))}
        value={secondLanguage}
        onChange={code => saveChoice(setLanguages(choice, homeLanguage, code))}
      />
      <SectionHeader title={t('subjectChoice.form.mathematics')} />
      <SegmentedControl<SubjectCode>
        label={t('subjectChoice.form.mathematics')}
        options={MATHEMATICS_CODES.map(value => ({
          value,
          label: t(`subjectChoice.form.mathematicsNames.${value}`),
        }))}
        value={choice.mathematics}
        onChange={mathematics => saveChoice({...choice, mathematics})}
      />
      <SectionHeader title={t('subjectChoice.form.electives')} />
      <ElectiveChips choice={choice} onChange={electives => saveChoice({...choice, electives})} />
    </>
  );
}
