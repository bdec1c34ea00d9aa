import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout, spacing} from '../theme';
import {AppText} from './AppText';
import type {Action} from './Button';
import {TextLink} from './TextLink';

export function SectionHeader({title, action}: {title: string; action?: Action}): ReactNode {
  return (
    <View style={[layout.spreadRow, action ? styles.withAction : styles.withoutAction]}>
      <AppText role="heading" variant="title" style={layout.fill}>
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's touch target is taller than the title; the margins cancel the difference.
  withAction: {marginTop: -6, marginBottom: -10},
  withoutAction: {marginTop: spacing.xs},
});
