import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ProfileValues} from '../domain/profile';
import {layout} from '../theme';
import {ROLE_APPEARANCE, ROLES} from '../theme/appearance';
import {SectionHeader} from './SectionHeader';
import {SegmentedControl} from './SegmentedControl';
import {TextField} from './TextField';
import {TileCard} from './TileCard';

const GRADE_OPTIONS = [9, 10, 11, 12].map(grade => ({value: grade, label: String(grade)}));
const MAX_CHILD_NAME_LENGTH = 60;
const FIRST_ROW_ROLE_COUNT = 2;

interface ProfileFieldsProps {
  values: ProfileValues;
  onChange: (values: ProfileValues) => void;
}

/** The role cards, followed by the grade for a learner or the child's name for a parent. */
export function ProfileFields({values, onChange}: ProfileFieldsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('common.profile.role')} />
      <View role="radiogroup" aria-label={t('common.profile.role')} style={layout.grid}>
        {ROLES.map((role, index) => (
          <TileCard
            key={role}
            {...ROLE_APPEARANCE[role]}
            label={t(`common.roles.${role}`)}
            isSelected={role === values.role}
            isWide={index < FIRST_ROW_ROLE_COUNT}
            onPress={() => onChange({...values, role})}
          />
        ))}
      </View>
      {values.role === 'learner' && (
        <>
          <SectionHeader title={t('common.profile.grade')} />
          <SegmentedControl
            label={t('common.profile.grade')}
            options={GRADE_OPTIONS}
            value={values.grade}
            onChange={grade => onChange({...values, grade})}
          />
        </>
      )}
      {values.role === 'parent' && (
        <TextField
          icon="account-outline"
          label={t('common.profile.childName')}
          hint={t('common.profile.childNameHint')}
          autoCapitalize="words"
          enterKeyHint="done"
          maxLength={MAX_CHILD_NAME_LENGTH}
          value={values.childName ?? ''}
          onChangeText={childName => onChange({...values, childName})}
        />
      )}
    </>
  );
}
