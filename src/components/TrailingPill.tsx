import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Pill, type PillProps} from './Pill';

/** A pill at the end of a row. It wraps a long or enlarged label, so the title keeps its width. */
export function TrailingPill(props: PillProps): ReactNode {
  return (
    <View style={styles.container}>
      <Pill {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {maxWidth: '40%'},
});
