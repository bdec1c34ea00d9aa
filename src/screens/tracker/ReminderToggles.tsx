import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/RowGroup';
import {SectionHeader} from '../../components/SectionHeader';
import {Toggle} from '../../components/Toggle';
import {ReminderBanner} from './ReminderBanner';

const FIELD_NAMES = ['remind7d', 'remind1d'] as const;
type FieldName = (typeof FIELD_NAMES)[number];

interface ReminderTogglesProps {
  values: Record<FieldName, boolean>;
  onChange: (name: FieldName, value: boolean) => void;
}

export function ReminderToggles({values, onChange}: ReminderTogglesProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('tracker.reminders.title')} />
      <ReminderBanner />
      <RowGroup>
        {FIELD_NAMES.map(name => (
          <Toggle
            key={name}
            label={t(`tracker.reminders.${name}`)}
            value={values[name]}
            onChange={value => onChange(name, value)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" tone="neutral">
        {t('tracker.reminders.hint')}
      </AppText>
    </>
  );
}
