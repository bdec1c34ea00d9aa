import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../theme';
import type {IconName} from '../theme/appearance';
import {AppText} from './AppText';
import {FieldBox} from './FieldBox';
import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface SelectButtonProps extends Pick<TouchableProps, 'style'> {
  /** Read by screen readers before the value. */
  label: string;
  valueText: string | null;
  placeholder: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function SelectButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  ...props
}: SelectButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={`${label}: ${valueText ?? placeholder}`}>
      <FieldBox isInvalid={isInvalid}>
        {icon && <Icon name={icon} />}
        <AppText
          variant="bodyLarge"
          tone={valueText === null ? 'neutral' : undefined}
          style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name="chevron-down" size={20} />
      </FieldBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1, paddingVertical: spacing.sm},
});
