import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Landscape} from '../assets/Landscape';
import {spacing} from '../theme';
import type {IconName} from '../theme/appearance';
import {AppText} from './AppText';
import {Button, type Action} from './Button';
import {Card} from './Card';
import {IconTile} from './IconTile';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Marks an error or a search without results. Without it, the landscape invites a first step. */
  icon?: IconName;
  action?: Action;
}

export function EmptyState({title, message, icon, action}: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      {icon ? (
        <View style={styles.icon}>
          <IconTile icon={icon} tone="primary" size={72} />
        </View>
      ) : (
        <Landscape />
      )}
      <View style={styles.body}>
        <AppText role="heading" variant="subtitle" isCentered>
          {title}
        </AppText>
        <AppText tone="neutral" isCentered>
          {message}
        </AppText>
        {action && <Button {...action} style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0, overflow: 'hidden'},
  icon: {alignItems: 'center', paddingTop: spacing.xl},
  body: {padding: spacing.lg, gap: spacing.xs},
  action: {marginTop: spacing.sm},
});
