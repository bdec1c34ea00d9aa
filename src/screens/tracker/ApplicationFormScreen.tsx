import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useMemo, useRef, useState, type ComponentRef, type ReactNode} from 'react';
import {useController, useForm, useWatch, type FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';

import type {ApplicationKind} from '../../api/types';
import {Button} from '../../components/Button';
import {FormField} from '../../components/FormField';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/ScrollBody';
import {SegmentedControl} from '../../components/SegmentedControl';
import {DiscardChangesGuard} from '../../containers/DiscardChangesGuard';
import {Screen} from '../../containers/Screen';
import {useCatalogue} from '../../context/CatalogueContext';
import {useShowToast} from '../../context/ToastContext';
import {useToday} from '../../context/TodayContext';
import type {RootScreenProps, RootStackParamList} from '../../navigation/types';
import {saveApplication, selectApplication} from '../../store/applications';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectProfile} from '../../store/profile';
import {createBlankDraft, createRecordDraft, type ApplicationDraft} from './applicationDraft';
import {
  applyFormValues,
  createApplicationSchema,
  getFormValues,
  type ApplicationValues,
} from './applicationForm';
import {ChecklistEditor} from './ChecklistEditor';
import {DeadlineField} from './DeadlineField';
import {FormTextField} from './FormTextField';
import {ReminderToggles} from './ReminderToggles';

const APPLICATION_KINDS: ApplicationKind[] = ['course', 'bursary', 'other'];
const FINAL_GRADE = 12;

/** Returns the values with which the form opened, whatever changes in the store or catalogue. */
function useInitialDraft(params: RootStackParamList['ApplicationForm']): ApplicationDraft {
  const {t} = useTranslation();
  const catalogue = useCatalogue();
  const {sastDate} = useToday();
  const application = useAppSelector(state =>
    params && 'id' in params ? selectApplication(state, params.id) : null,
  );
  const [draft] = useState(() => {
    const isForRecord = params !== undefined && 'refId' in params && catalogue !== null;
    const source = isForRecord ? createRecordDraft(catalogue, params, sastDate, t) : application;
    return source ?? createBlankDraft();
  });
  return draft;
}

export function ApplicationFormScreen({
  navigation,
  route: {params},
}: RootScreenProps<'ApplicationForm'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const draft = useInitialDraft(params);
  const storedRow = useAppSelector(state => selectApplication(state, draft.id));
  const grade = useAppSelector(state => selectProfile(state)?.grade ?? FINAL_GRADE);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isSaved, setIsSaved] = useState(false);
  const isEditing = params !== undefined && 'id' in params;

  const resolver = useMemo(() => yupResolver(createApplicationSchema(t)), [t]);
  const {control, formState, handleSubmit, setValue} = useForm<ApplicationValues>({
    defaultValues: getFormValues(draft),
    resolver,
  });
  const {field: kind} = useController({control, name: 'kind'});
  const [remind7d, remind1d] = useWatch({control, name: ['remind7d', 'remind1d']});

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function saveValues(values: ApplicationValues): void {
    dispatch(saveApplication(applyFormValues(draft, values, storedRow)));
    setIsSaved(true);
    // In every other case the previous screen shows the saved application.
    if (!isEditing && draft.refId !== null) {
      showToast(t('tracker.form.added'));
    }
  }

  // An invalid text field takes the focus and so scrolls into view; the date field cannot.
  function revealErrors(errors: FieldErrors<ApplicationValues>): void {
    if (errors.deadline) {
      scrollViewRef.current?.scrollTo({y: 0});
    }
  }

  return (
    <Screen
      title={t(isEditing ? 'tracker.form.editTitle' : 'tracker.form.addTitle')}
      footer={<Button label={t('common.save')} onPress={handleSubmit(saveValues, revealErrors)} />}>
      <ScrollBody ref={scrollViewRef}>
        {kind.value === 'course' && grade < FINAL_GRADE && (
          <Notice tone="info" message={t('tracker.form.gradeNotice')} />
        )}
        <FormTextField
          control={control}
          name="title"
          label={t('tracker.form.title')}
          placeholder={t('tracker.form.titlePlaceholder')}
          returnKeyType="done"
        />
        {/* The kind of a tracked record is part of the link to it. */}
        {draft.refId === null && (
          <FormField label={t('tracker.form.kind')}>
            <SegmentedControl
              label={t('tracker.form.kind')}
              options={APPLICATION_KINDS.map(value => ({
                value,
                label: t(`tracker.kinds.${value}`),
              }))}
              value={kind.value}
              onChange={kind.onChange}
            />
          </FormField>
        )}
        <DeadlineField control={control} draft={draft} />
        <ChecklistEditor control={control} />
        <ReminderToggles
          values={{remind7d, remind1d}}
          onChange={(name, value) => setValue(name, value, {shouldDirty: true})}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('tracker.form.notes')}
          placeholder={t('tracker.form.notesPlaceholder')}
          multiline
        />
      </ScrollBody>
      <DiscardChangesGuard hasChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
