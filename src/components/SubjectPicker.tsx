import {Picker, type PickerProps} from '@react-native-picker/picker';
import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';

import type {SubjectCode} from '../api/types';
import {SUBJECT_CODES} from '../domain/subjects';
import {radius, spacing, typography, useTheme} from '../theme';
import {AppText} from './AppText';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {FieldBox} from './FieldBox';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

// A picker item's value cannot be null.
const NO_SUBJECT = '';

interface SubjectPickerProps {
  /** The title of the dialog or sheet, and the accessibility label. */
  label: string;
  /** Shown without a subject. It is also the first item, which clears the subject. */
  placeholder: string;
  value: SubjectCode | null;
  /** The items, in order. Default: every subject. */
  subjectCodes?: readonly SubjectCode[];
  isInvalid?: boolean;
  onChange: (subjectCode: SubjectCode | null) => void;
}

function NativePicker({
  label,
  placeholder,
  value,
  subjectCodes = SUBJECT_CODES,
  onChange,
  style,
  onFocus,
  onBlur,
}: SubjectPickerProps & Pick<PickerProps, 'style' | 'onFocus' | 'onBlur'>): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Picker<SubjectCode | typeof NO_SUBJECT>
      // The package forwards no `aria-*` prop to its native views.
      accessibilityLabel={label}
      mode="dialog"
      prompt={label}
      numberOfLines={2}
      selectedValue={value ?? NO_SUBJECT}
      onValueChange={itemValue => onChange(itemValue === NO_SUBJECT ? null : itemValue)}
      onFocus={onFocus}
      onBlur={onBlur}
      itemStyle={[styles.wheelItem, {color: colors.text}]}
      style={[{color: colors.text, backgroundColor: colors.surface}, style]}>
      <Picker.Item value={NO_SUBJECT} label={placeholder} />
      {subjectCodes.map(code => (
        <Picker.Item key={code} value={code} label={t(`subjects.${code}`)} />
      ))}
    </Picker>
  );
}

function SelectedSubject({
  value,
  placeholder,
  isInvalid,
  isFocused,
}: SubjectPickerProps & {isFocused: boolean}): ReactNode {
  const {t} = useTranslation();
  return (
    <FieldBox isFocused={isFocused} isInvalid={isInvalid} style={styles.box}>
      <AppText tone={value === null ? 'neutral' : undefined} style={styles.name}>
        {value === null ? placeholder : t(`subjects.${value}`)}
      </AppText>
      <Icon name="chevron-down" size={20} />
    </FieldBox>
  );
}

/** Android's closed picker truncates a long name, so it takes the touches from under a field. */
function DialogPicker(props: SubjectPickerProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.dialogField}>
      <NativePicker
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.dialogPicker}
      />
      <View aria-hidden style={styles.overlay}>
        <SelectedSubject {...props} isFocused={isFocused} />
      </View>
    </View>
  );
}

function WheelSheet({onClose, ...props}: SubjectPickerProps & {onClose: () => void}): ReactNode {
  const {t} = useTranslation();
  // The wheel reports every item that it stops on, so the value is committed only on "Done".
  const [pendingValue, setPendingValue] = useState(props.value);
  return (
    <BottomSheet title={props.label} onClose={onClose}>
      <NativePicker {...props} value={pendingValue} onChange={setPendingValue} />
      <Button
        label={t('common.done')}
        onPress={() => {
          onClose();
          props.onChange(pendingValue);
        }}
      />
    </BottomSheet>
  );
}

function WheelPicker(props: SubjectPickerProps): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {label, value, placeholder} = props;
  return (
    <>
      <Touchable
        aria-label={`${label}: ${value === null ? placeholder : t(`subjects.${value}`)}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}>
        <SelectedSubject {...props} isFocused={isOpen} />
      </Touchable>
      {isOpen && <WheelSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** A field for one school subject: a dialog on Android, and a wheel in a sheet on iOS. */
export const SubjectPicker = memo((props: SubjectPickerProps): ReactNode =>
  Platform.OS === 'ios' ? <WheelPicker {...props} /> : <DialogPicker {...props} />,
);

const styles = StyleSheet.create({
  box: {gap: 0, paddingRight: spacing.sm},
  name: {flex: 1, paddingVertical: 3},
  dialogField: {borderRadius: radius.control, overflow: 'hidden'},
  dialogPicker: {position: 'absolute', width: '100%', height: '100%', borderWidth: 0},
  overlay: {pointerEvents: 'none'},
  wheelItem: {fontSize: typography.bodyLarge.fontSize},
});
