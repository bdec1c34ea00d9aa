import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {Touchable, type TouchableProps} from '../../components/Touchable';
import {layout, spacing} from '../../theme';
import type {IconName} from '../../theme/appearance';

interface CourseFractionRowProps extends Pick<TouchableProps, 'aria-expanded' | 'onPress'> {
  title: string;
  detail: string;
  fraction: number;
  barColor?: string;
  leading?: ReactNode;
  trailingIcon: IconName;
}

/** A field or subject, with a bar for its fraction of a set of courses. */
export function CourseFractionRow({
  title,
  detail,
  fraction,
  barColor,
  leading,
  trailingIcon,
  ...props
}: CourseFractionRowProps): ReactNode {
  return (
    <Touchable {...props} style={[layout.row, styles.row]}>
      {leading}
      <View style={[layout.fill, layout.tightStack]}>
        <View style={[layout.spreadRow, styles.labels]}>
          <AppText variant="bodyStrong" style={layout.shrink}>
            {title}
          </AppText>
          <AppText variant="caption" tone="neutral" style={layout.shrink}>
            {detail}
          </AppText>
        </View>
        <View aria-hidden>
          <ProgressBar label={title} fraction={fraction} color={barColor} />
        </View>
      </View>
      <Icon name={trailingIcon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
  labels: {flexWrap: 'wrap', rowGap: 0},
});
