import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout, spacing, type Tone} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  leading?: ReactNode;
  /** A pressable row shows a chevron unless this is given. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={layout.fill}>
        <AppText variant="subtitle" tone={titleTone}>
          {title}
        </AppText>
        {subtitle ? <AppText tone="neutral">{subtitle}</AppText> : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} style={[layout.row, styles.row]}>
      {content}
    </Touchable>
  ) : (
    <View style={[layout.row, styles.row]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
});
