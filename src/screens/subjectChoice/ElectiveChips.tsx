import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {SubjectCode} from '../../api/types';
import {Chip} from '../../components/Chip';
import {OptionSheet} from '../../components/OptionSheet';
import {useShowToast} from '../../context/ToastContext';
import {
  canAddSubject,
  countMissingElectives,
  listChosenCodes,
  type ChosenSubjects,
} from '../../domain/chosenSubjects';
import {isElective, SUBJECT_CODES} from '../../domain/subjects';
import {layout, spacing} from '../../theme';

const COMMON_ELECTIVES: SubjectCode[] = ['PHYS_SCI', 'LIFE_SCI', 'HIST', 'GEOG', 'ACC', 'BUS_STUD'];

interface ElectiveChipsProps {
  choice: ChosenSubjects;
  onChange: (electives: SubjectCode[]) => void;
}

export function ElectiveChips({choice, onChange}: ElectiveChipsProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {electives} = choice;

  function toggleElective(subjectCode: SubjectCode): void {
    if (electives.includes(subjectCode)) {
      onChange(electives.filter(code => code !== subjectCode));
    } else if (countMissingElectives(choice) > 0) {
      onChange([...electives, subjectCode]);
    } else {
      showToast(t('subjectChoice.form.full'));
    }
  }

  return (
    <View style={[layout.wrapRow, styles.chips]}>
      {[...new Set([...COMMON_ELECTIVES, ...electives])].map(code => (
        <Chip
          key={code}
          role="checkbox"
          label={t(`subjects.${code}`)}
          isSelected={electives.includes(code)}
          onPress={() => toggleElective(code)}
        />
      ))}
      <Chip
        label={t('subjectChoice.form.more')}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('subjectChoice.form.moreTitle')}
          options={SUBJECT_CODES.filter(
            code => isElective(code) && canAddSubject(code, listChosenCodes(choice)),
          ).map(code => ({value: code, label: t(`subjects.${code}`)}))}
          onSelect={toggleElective}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its outline, which adds to the row gap.
  chips: {rowGap: spacing.xs},
});
