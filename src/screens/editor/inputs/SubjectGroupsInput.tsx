import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {SubjectGroup, SubjectOption} from '../../../api/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormField} from '../../../components/FormField';
import {IconButton} from '../../../components/IconButton';
import {TextLink} from '../../../components/TextLink';
import {joinDetails} from '../../../i18n/format';
import {layout, useTheme} from '../../../theme';
import type {InputProps} from '../fields/types';
import {formatSubjectMinimum} from '../fields/valueText';
import {RemovableRow} from './RemovableRow';
import {SubjectOptionSheet} from './SubjectOptionSheet';

// "Any language" groups have dozens of options.
const COLLAPSED_OPTION_COUNT = 4;

/** An index one past the end names a new group or option. */
interface OptionPosition {
  groupIndex: number;
  optionIndex: number;
}

/** A null `option` removes the option, and its group if that is then empty. */
function replaceOption(
  groups: SubjectGroup[],
  {groupIndex, optionIndex}: OptionPosition,
  option: SubjectOption | null,
): SubjectGroup[] {
  const anyOf = [...(groups[groupIndex]?.anyOf ?? [])];
  anyOf.splice(optionIndex, 1, ...(option ? [option] : []));
  const changedGroups = [...groups];
  changedGroups[groupIndex] = {anyOf};
  return changedGroups.filter(group => group.anyOf.length > 0);
}

export function SubjectGroupsInput({
  value: groups,
  onChange,
  ...fieldProps
}: InputProps<SubjectGroup[]>): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [openPosition, setOpenPosition] = useState<OptionPosition | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  function renderGroup({anyOf}: SubjectGroup, groupIndex: number): ReactNode {
    const title = t('editor.subjects.group', {number: groupIndex + 1});
    const options = isExpanded ? anyOf : anyOf.slice(0, COLLAPSED_OPTION_COUNT);
    return (
      <Card key={groupIndex} edgeColor={colors.primary} style={styles.group}>
        <View style={layout.spreadRow}>
          <AppText variant="bodyStrong" tone="primary" style={layout.shrink}>
            {joinDetails(title, anyOf.length > 1 && t('editor.subjects.anyOne'))}
          </AppText>
          <IconButton
            icon="trash-can-outline"
            tone="neutral"
            label={t('editor.remove', {title})}
            onPress={() => onChange(groups.filter((_, index) => index !== groupIndex))}
          />
        </View>
        {options.map((option, optionIndex) => (
          <RemovableRow
            key={optionIndex}
            title={t(`subjects.${option.subjectCode}`)}
            subtitle={formatSubjectMinimum(option, t)}
            onEdit={() => setOpenPosition({groupIndex, optionIndex})}
            onRemove={() => onChange(replaceOption(groups, {groupIndex, optionIndex}, null))}
          />
        ))}
        {options.length < anyOf.length && (
          <TextLink
            icon="chevron-down"
            label={t('admission.otherSubjects', {count: anyOf.length - options.length})}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <TextLink
          icon="plus"
          label={t('editor.subjects.addOption')}
          onPress={() => setOpenPosition({groupIndex, optionIndex: anyOf.length})}
        />
      </Card>
    );
  }

  function saveOption(position: OptionPosition, option: SubjectOption): void {
    onChange(replaceOption(groups, position, option));
    setIsExpanded(isExpanded || position.optionIndex >= COLLAPSED_OPTION_COUNT);
  }

  return (
    <FormField {...fieldProps}>
      <View style={layout.stack}>
        {groups.map(renderGroup)}
        <Button
          variant="outlined"
          isCompact
          icon="plus"
          label={t('editor.subjects.addGroup')}
          onPress={() => setOpenPosition({groupIndex: groups.length, optionIndex: 0})}
        />
      </View>
      {openPosition && (
        <SubjectOptionSheet
          title={t('editor.subjects.group', {number: openPosition.groupIndex + 1})}
          initialOption={groups[openPosition.groupIndex]?.anyOf[openPosition.optionIndex]}
          onConfirm={option => saveOption(openPosition, option)}
          onClose={() => setOpenPosition(null)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  group: {gap: 0, paddingVertical: 0, paddingRight: 0},
});
