import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';

export type CardListProps<Item> = FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>};

// Otherwise a changed filter keeps an old row in view instead of showing the first result.
const UNANCHORED = {disabled: true};

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A screen's virtualised list, with the standard padding and gap. Rows are recycled. */
export function CardList<Item>({contentContainerStyle, ...props}: CardListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  header: {paddingBottom: spacing.md},
  separator: {height: spacing.md},
});
