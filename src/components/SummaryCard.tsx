import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout, spacing} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';

interface SummaryCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** A control in the top corner. It lies outside the card's button, for screen readers. */
  accessory?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

/** The layout of every record in a list. */
export function SummaryCard({
  leading,
  title,
  subtitle,
  accessory,
  onPress,
  children,
}: SummaryCardProps): ReactNode {
  return (
    <View>
      <Card onPress={onPress} style={styles.card}>
        <View style={[layout.row, styles.heading, Boolean(accessory) && styles.besideAccessory]}>
          {leading}
          <View style={layout.fill}>
            <AppText variant="subtitle">{title}</AppText>
            <AppText tone="neutral" numberOfLines={2}>
              {subtitle}
            </AppText>
          </View>
        </View>
        {children}
      </Card>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  heading: {alignItems: 'flex-start'},
  besideAccessory: {paddingRight: spacing.xxl},
  accessory: {position: 'absolute', top: 2, right: 2},
});
