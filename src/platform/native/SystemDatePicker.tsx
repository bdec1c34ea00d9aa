import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {getLocalDate, getLocalInstant} from '../../domain/dates';
import {useTheme} from '../../theme';
import type {DatePickerProps} from '../types';

// The result keeps the input's time of day, and no clock change moves noon to another date.
const NOON = 12;

function AndroidDatePicker({initialDate, onConfirm, onCancel}: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getLocalInstant(initialDate, NOON),
      onValueChange: (_event, instant) => onConfirm(getLocalDate(instant)),
      onDismiss: onCancel,
      // Otherwise the picker stays mounted and the field cannot open it again.
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDatePicker({title, initialDate, onConfirm, onCancel}: DatePickerProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [instant, setInstant] = useState(() => getLocalInstant(initialDate, NOON));
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        accentColor={colors.primary}
        value={instant}
        onValueChange={(_event, value) => setInstant(value)}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(getLocalDate(instant))} />
    </BottomSheet>
  );
}

export function SystemDatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
