import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getWindowStatus} from '../domain/applicationWindow';
import {formatClosingDate} from '../i18n/catalogueText';
import {layout} from '../theme';
import {Pill} from './Pill';
import {ClosingSoonPill, WindowStatusPill, type WindowProps} from './WindowPills';

/** The status of a bursary's window, with its days left or its expected closing date. */
export function BursaryPills({window, today}: WindowProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={layout.wrapRow}>
      <WindowStatusPill window={window} today={today} />
      <ClosingSoonPill window={window} today={today} />
      {getWindowStatus(window, today) === 'closed' && (
        <Pill tone="info" icon="calendar-question" label={formatClosingDate(window, today, t)} />
      )}
    </View>
  );
}
