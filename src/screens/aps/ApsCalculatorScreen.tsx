import {useState, type ReactNode} from 'react';
import type {FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {ActionDialog} from '../../components/ActionDialog';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {ScrollBody} from '../../components/ScrollBody';
import {Screen} from '../../containers/Screen';
import {useShowToast} from '../../context/ToastContext';
import {DEFAULT_MARK_ROWS, getMarkRowWarnings} from '../../domain/markRows';
import {formatList} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import {
  selectCalculatorMarks,
  selectCalculatorRows,
  selectHasUnsavedMarks,
  setApsDraft,
} from '../../store/apsDraft';
import {saveLatestMarks, selectApsResults} from '../../store/apsResults';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {ApsSummary} from './ApsSummary';
import {ApsWarnings} from './ApsWarnings';
import {MarksCard} from './MarksCard';
import type {MarksFormValues} from './marksSchema';
import {SaveMarksButton} from './SaveMarksButton';
import {useMarksForm} from './useMarksForm';
import {useReplaceDraft} from './useReplaceDraft';

export function ApsCalculatorScreen({navigation}: RootScreenProps<'ApsCalculator'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const replaceDraft = useReplaceDraft();
  const rows = useAppSelector(selectCalculatorRows);
  const marks = useAppSelector(selectCalculatorMarks);
  const results = useAppSelector(selectApsResults);
  const hasUnsavedMarks = useAppSelector(selectHasUnsavedMarks);
  const {form, storeDraft} = useMarksForm();
  const [isConfirming, setIsConfirming] = useState(false);

  const unmarkedSubjectNames = rows.flatMap(({subjectCode, percentText}) =>
    subjectCode && percentText.trim() === '' ? [t(`subjects.${subjectCode}`)] : [],
  );

  function saveMarks(): void {
    setIsConfirming(false);
    if (marks.length === 0) {
      showToast(t('aps.calculator.nothingToSave'));
      return;
    }
    Keyboard.dismiss();
    if (hasUnsavedMarks) {
      dispatch(saveLatestMarks(marks, results));
    }
    // A result cannot hold a subject without a mark, so the draft keeps those.
    if (unmarkedSubjectNames.length === 0) {
      dispatch(setApsDraft(null));
    }
    navigation.navigate('ApsResults', undefined, {pop: true});
  }

  function handleErrors(errors: FieldErrors<MarksFormValues>): void {
    const blockingIndex = rows.findIndex((_row, index) => {
      const {subjectCode, percentText} = errors.rows?.[index] ?? {};
      const canOmitMark = percentText?.message === 'empty' && marks.length > 0;
      return subjectCode !== undefined || (percentText !== undefined && !canOmitMark);
    });
    if (blockingIndex === -1) {
      setIsConfirming(true);
    } else {
      // Focus also scrolls the row and its message into view.
      form.setFocus(`rows.${blockingIndex}.percentText`);
    }
  }

  return (
    <Screen
      title={t('aps.calculator.title')}
      headerActions={
        <IconButton
          icon="history"
          label={t('aps.history.title')}
          onPress={() => navigation.navigate('ApsHistory')}
        />
      }
      footer={
        <SaveMarksButton marks={marks} onPress={form.handleSubmit(saveMarks, handleErrors)} />
      }>
      <ScrollBody>
        <ApsSummary marks={marks} />
        <MarksCard form={form} onEdit={storeDraft} />
        <ApsWarnings warnings={getMarkRowWarnings(rows)} />
        <RowGroup>
          <ListRow
            title={t('aps.universities.title')}
            subtitle={t('aps.universities.hint')}
            leading={<IconTile icon="bank" tone="violet" />}
            onPress={() => navigation.navigate('UniversityScores')}
          />
        </RowGroup>
        {rows !== DEFAULT_MARK_ROWS && (
          <Button
            variant="text"
            isCompact
            icon="eraser"
            label={t('aps.calculator.clear')}
            onPress={() => replaceDraft(DEFAULT_MARK_ROWS, t('aps.calculator.cleared'))}
          />
        )}
      </ScrollBody>
      {isConfirming && (
        <ActionDialog
          title={t('aps.calculator.unmarked.title', {count: unmarkedSubjectNames.length})}
          message={t('aps.calculator.unmarked.message', {
            subjects: formatList(unmarkedSubjectNames, 'or', t),
          })}
          actions={[{label: t('aps.calculator.unmarked.confirm'), onPress: saveMarks}]}
          cancelLabel={t('common.discard.cancel')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
