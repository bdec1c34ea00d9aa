import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DateField} from '../../containers/DateField';
import {useCatalogue} from '../../context/CatalogueContext';
import {useToday} from '../../context/TodayContext';
import {findTrackedRecord, getEarlierClosingDate} from '../../domain/trackedRecords';
import type {ApplicationDraft} from './applicationDraft';
import type {ApplicationValues} from './applicationForm';
import {ClosingDateNotice} from './ClosingDateNotice';
import {SelectiveCourseNotice} from './SelectiveCourseNotice';

interface DeadlineFieldProps {
  control: Control<ApplicationValues>;
  draft: ApplicationDraft;
}

export function DeadlineField({control, draft}: DeadlineFieldProps): ReactNode {
  const {t} = useTranslation();
  const {localDate, sastDate} = useToday();
  const record = findTrackedRecord(useCatalogue(), draft);
  const {field, fieldState} = useController({control, name: 'deadline'});
  const deadline = field.value;
  const isDeadlineExpected = draft.isDeadlineExpected && deadline === draft.deadline;
  const earlierDate = getEarlierClosingDate(
    {...draft, deadline, isDeadlineExpected},
    record,
    sastDate,
  );

  function getHint(): string | undefined {
    if (deadline === '') {
      return draft.refId === null ? undefined : t('tracker.form.undatedHint');
    }
    if (deadline < localDate) {
      return t('tracker.form.pastHint');
    }
    return isDeadlineExpected ? t('tracker.expectedHint') : undefined;
  }

  return (
    <>
      <DateField
        label={t('tracker.deadline')}
        hint={getHint()}
        error={fieldState.error?.message}
        value={deadline || null}
        onChange={field.onChange}
      />
      {earlierDate !== null && (
        <ClosingDateNotice
          tone="danger"
          title={t('tracker.dateChange.lateTitle')}
          closesOn={earlierDate}
          onAccept={earlierDate >= sastDate ? () => field.onChange(earlierDate) : undefined}
        />
      )}
      <SelectiveCourseNotice refId={draft.refId} />
    </>
  );
}
