import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Course} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Notice} from '../../components/Notice';
import {TextLink} from '../../components/TextLink';
import {useShowToast} from '../../context/ToastContext';
import {
  applySubjectSwap,
  countMissingElectives,
  listChosenCodes,
  type ChosenSubjects,
} from '../../domain/chosenSubjects';
import {findBestSubjectSwap, isSwapSignificant, type SubjectSwap} from '../../domain/subjectSwap';
import {formatList} from '../../i18n/format';
import {useAppDispatch} from '../../store/hooks';
import {saveSubjectChoice} from '../../store/subjectChoice';

const MAX_NAMED_GAIN_COUNT = 2;

interface SwapNoticeProps {
  courses: Course[];
  choice: ChosenSubjects;
  /** The number of undergraduate `courses`. */
  totalCount: number;
}

export function SwapNotice({courses, choice, totalCount}: SwapNoticeProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const missingCount = countMissingElectives(choice);
  const swap = useMemo(
    () => (missingCount > 0 ? null : findBestSubjectSwap(courses, listChosenCodes(choice))),
    [courses, choice, missingCount],
  );

  if (missingCount > 0) {
    return (
      <Notice tone="info" message={t('subjectChoice.results.remaining', {count: missingCount})} />
    );
  }
  if (swap === null) {
    return (
      <Notice tone="success" icon="check-circle-outline" message={t('subjectChoice.swap.none')} />
    );
  }

  const addedName = t(`subjects.${swap.addedSubjectCode}`);
  const removedName = t(`subjects.${swap.removedSubjectCode}`);
  if (!isSwapSignificant(swap, totalCount)) {
    return (
      <Notice
        tone="success"
        icon="check-circle-outline"
        title={t('subjectChoice.swap.minorTitle')}
        message={t('subjectChoice.swap.minor', {
          added: addedName,
          removed: removedName,
          count: swap.netGain,
        })}
      />
    );
  }

  const gains = swap.fieldChanges.filter(({netGain}) => netGain > 0).slice(0, MAX_NAMED_GAIN_COUNT);
  const losses = swap.fieldChanges.filter(({netGain}) => netGain < 0);

  function formatFields(changes: SubjectSwap['fieldChanges']): string {
    const names = changes.map(({field}) => t(`catalogue.fields.${field}`));
    return formatList(names, 'and', t);
  }

  const applySwap = (): void => {
    dispatch(saveSubjectChoice(applySubjectSwap(choice, swap)));
    showToast(t('subjectChoice.swap.applied', {removed: removedName, added: addedName}), {
      label: t('common.undo'),
      onPress: () => dispatch(saveSubjectChoice(choice)),
    });
  };

  return (
    <Notice
      tone="warning"
      icon="lightbulb-on-outline"
      title={t('subjectChoice.swap.title', {subject: addedName, count: swap.netGain})}
      message={t('subjectChoice.swap.message', {
        subject: removedName,
        fields: formatFields(gains),
      })}>
      {losses.length > 0 && (
        <AppText tone="warning">
          {t('subjectChoice.swap.losses', {fields: formatFields(losses)})}
        </AppText>
      )}
      <TextLink
        tone="warning"
        icon="swap-horizontal"
        label={t('subjectChoice.swap.apply')}
        onPress={applySwap}
      />
    </Notice>
  );
}
