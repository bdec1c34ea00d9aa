import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';

import {layout} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose label also toggles it, so that the target is larger than the switch. */
export function Toggle({label, hint, value, onChange}: ToggleProps): ReactNode {
  return (
    <View style={[layout.row, layout.shrink]}>
      <Touchable
        accessible={false}
        role="none"
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" tone="neutral">
            {hint}
          </AppText>
        )}
      </Touchable>
      {/* A native switch ignores `aria-label`. */}
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flexGrow: 1, flexShrink: 1, justifyContent: 'center'},
});
