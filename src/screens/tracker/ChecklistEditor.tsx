import {useState, type ReactNode} from 'react';
import {useController, useFieldArray, useFormState, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {IconLabel} from '../../components/IconLabel';
import {RowGroup} from '../../components/RowGroup';
import {SectionHeader} from '../../components/SectionHeader';
import {TextLink} from '../../components/TextLink';
import {Touchable} from '../../components/Touchable';
import {DateField} from '../../containers/DateField';
import {formatDate} from '../../i18n/format';
import {createRowId} from '../../store/rowSlice';
import {layout, spacing} from '../../theme';
import {MAX_CHECKLIST_LENGTH, type ApplicationValues} from './applicationForm';
import {FormTextField} from './FormTextField';

interface ItemEditorProps {
  control: Control<ApplicationValues>;
  index: number;
  isExpanded: boolean;
  onExpand: () => void;
  onRemove: () => void;
}

function ItemEditor({control, index, isExpanded, onExpand, onRemove}: ItemEditorProps): ReactNode {
  const {t} = useTranslation();
  const text = useWatch({control, name: `checklist.${index}.text`});
  const {field: dueOn} = useController({control, name: `checklist.${index}.dueOn`});
  const hasError = useFormState({control}).errors.checklist?.[index] !== undefined;
  const label = t('tracker.checklist.step', {number: index + 1});
  const removeLabel = t('tracker.checklist.remove', {number: index + 1});

  if (isExpanded || hasError) {
    return (
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name={`checklist.${index}.text`}
          label={label}
          autoFocus={text === ''}
          returnKeyType="done"
          onFocus={onExpand}
        />
        <DateField
          label={t('tracker.checklist.dueOn')}
          value={dueOn.value}
          onChange={dueOn.onChange}
          onClear={() => dueOn.onChange(null)}
        />
        <TextLink tone="danger" label={removeLabel} onPress={onRemove} />
      </View>
    );
  }
  return (
    <View style={layout.tightRow}>
      <Touchable aria-expanded={false} onPress={onExpand} style={[layout.row, layout.fill]}>
        <Icon name="pencil-outline" size={20} tone="primary" />
        <View style={styles.summary}>
          <AppText tone={text ? undefined : 'neutral'}>{text || label}</AppText>
          {dueOn.value ? (
            <IconLabel
              icon="calendar-blank-outline"
              label={t('tracker.due', {date: formatDate(dueOn.value, t)})}
            />
          ) : null}
        </View>
      </Touchable>
      <IconButton icon="close" tone="neutral" label={removeLabel} onPress={onRemove} />
    </View>
  );
}

/** One item at a time shows its fields, so that a long checklist stays short. */
export function ChecklistEditor({control}: {control: Control<ApplicationValues>}): ReactNode {
  const {t} = useTranslation();
  // The default `keyName` would hide each item's own `id`.
  const {fields, append, remove} = useFieldArray({control, name: 'checklist', keyName: 'key'});
  const [expandedId, setExpandedId] = useState<string | null>(null);

  function addItem(): void {
    const id = createRowId();
    append({id, text: '', done: false, dueOn: null}, {shouldFocus: false});
    setExpandedId(id);
  }

  return (
    <>
      <SectionHeader title={t('tracker.checklist.title')} />
      {fields.length > 0 && (
        <RowGroup>
          {fields.map(({key, id}, index) => (
            <ItemEditor
              key={key}
              control={control}
              index={index}
              isExpanded={id === expandedId}
              onExpand={() => setExpandedId(id)}
              onRemove={() => remove(index)}
            />
          ))}
        </RowGroup>
      )}
      {fields.length < MAX_CHECKLIST_LENGTH ? (
        <Button
          variant="outlined"
          isCompact
          icon="plus"
          label={t('tracker.checklist.add')}
          onPress={addItem}
        />
      ) : (
        <AppText tone="neutral">
          {t('tracker.checklist.full', {maximum: MAX_CHECKLIST_LENGTH})}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.sm, paddingTop: spacing.sm},
  summary: {flex: 1, paddingVertical: spacing.sm},
});
