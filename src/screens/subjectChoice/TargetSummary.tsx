import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconTile} from '../../components/IconTile';
import {RowGroup} from '../../components/RowGroup';
import type {Catalogue} from '../../domain/catalogue';
import {listChosenCodes, type ChosenSubjects} from '../../domain/chosenSubjects';
import {analyseSubjectChoice, getOpenFraction} from '../../domain/subjectChoice';
import {FIELD_APPEARANCE} from '../../theme/appearance';
import {CourseFractionRow} from './CourseFractionRow';
import {formatOpenCount} from './subjectChoiceText';
import {resolveTarget, type Target} from './target';

interface TargetSummaryProps {
  catalogue: Catalogue;
  target: Target;
  choice: ChosenSubjects;
  onPress: () => void;
}

/** Shows how many of the target's courses stay open while the learner edits `choice`. */
export function TargetSummary({catalogue, target, choice, onPress}: TargetSummaryProps): ReactNode {
  const {t} = useTranslation();
  const resolvedTarget = resolveTarget(catalogue, target);
  if (resolvedTarget === null || resolvedTarget.courses.length === 0) {
    return null;
  }
  const {career, field, courses} = resolvedTarget;
  const availability = analyseSubjectChoice(courses, listChosenCodes(choice));
  return (
    <RowGroup>
      <CourseFractionRow
        leading={<IconTile {...FIELD_APPEARANCE[field]} size={40} />}
        title={career?.title ?? t(`catalogue.fields.${field}`)}
        detail={formatOpenCount(availability, t)}
        fraction={getOpenFraction(availability)}
        trailingIcon="chevron-right"
        onPress={onPress}
      />
    </RowGroup>
  );
}
