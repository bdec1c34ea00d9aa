import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {FormField} from '../../../components/FormField';
import {TextLink} from '../../../components/TextLink';
import {joinDetails} from '../../../i18n/format';
import type {InputProps} from '../fields/types';
import {useRecordLabels} from '../queries';
import {useFormatSubtitle} from '../useFormatSubtitle';
import {RecordPickerSheet} from './RecordPickerSheet';
import {RemovableRow} from './RemovableRow';
import {SheetField} from './SelectInputs';

const COLLAPSED_COURSE_COUNT = 5;

export function InstitutionInput({value, onChange, ...fieldProps}: InputProps<string>): ReactNode {
  const formatSubtitle = useFormatSubtitle();
  const selectedIds = value === '' ? [] : [value];
  const [institution] = useRecordLabels('institution', selectedIds);
  return (
    <SheetField
      {...fieldProps}
      valueText={institution?.title}
      hint={institution?.subtitle && formatSubtitle(institution)}
      renderSheet={onClose => (
        <RecordPickerSheet
          kind="institution"
          rowRole="radio"
          selectedIds={selectedIds}
          onPressRecord={id => {
            onClose();
            onChange(id);
          }}
          onClose={onClose}
        />
      )}
    />
  );
}

export function CoursesInput({
  value: ids,
  onChange,
  ...fieldProps
}: InputProps<string[]>): ReactNode {
  const {t} = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const courses = useRecordLabels(
    'course',
    isExpanded ? ids : ids.slice(0, COLLAPSED_COURSE_COUNT),
  );

  function toggleCourse(id: string): void {
    onChange(ids.includes(id) ? ids.filter(otherId => otherId !== id) : [id, ...ids]);
  }

  return (
    <FormField {...fieldProps}>
      {courses.map(({id, title, subtitle}) => (
        <RemovableRow
          key={id}
          title={title}
          subtitle={subtitle}
          onRemove={() => toggleCourse(id)}
        />
      ))}
      {courses.length < ids.length && (
        <TextLink
          label={joinDetails(t('common.seeAll'), t('catalogue.courseCount', {count: ids.length}))}
          icon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Button
        variant="outlined"
        isCompact
        icon="plus"
        label={t('editor.form.chooseCourses')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <RecordPickerSheet
          kind="course"
          rowRole="checkbox"
          selectedIds={ids}
          onPressRecord={toggleCourse}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}
