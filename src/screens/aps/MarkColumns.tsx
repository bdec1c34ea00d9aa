import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {layout} from '../../theme';

const MIN_SUBJECT_WIDTH = 100;
const PERCENT_WIDTH = 66;
const LEVEL_WIDTH = 38;

interface MarkColumnsProps {
  subject: ReactNode;
  percent: ReactNode;
  level: ReactNode;
}

/** The calculator's three columns. They widen with the font scale, and wrap when they must. */
export function MarkColumns({subject, percent, level}: MarkColumnsProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={[layout.wrapRow, styles.row]}>
      <View style={[styles.subject, {flexBasis: MIN_SUBJECT_WIDTH * fontScale}]}>{subject}</View>
      <View style={layout.wrapRow}>
        <View style={{width: PERCENT_WIDTH * fontScale}}>{percent}</View>
        <View style={[styles.level, {width: LEVEL_WIDTH * fontScale}]}>{level}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'flex-end'},
  subject: {flexGrow: 1},
  level: {alignItems: 'center'},
});
