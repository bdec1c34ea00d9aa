import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {
  useLayoutEffect,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {spacing} from '../theme';

export type CardListProps<Item> = FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>};

// Otherwise a changed filter keeps an old row in view instead of showing the first result.
const UNANCHORED = {disabled: true};

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** Layout events are asynchronous, and FlashList throws on one for a row that no longer exists. */
function createCellComponent(
  rowCount: RefObject<number>,
): ComponentType<ViewProps & {index: number}> {
  return function Cell({onLayout, ...props}) {
    return (
      <View {...props} onLayout={event => props.index < rowCount.current && onLayout?.(event)} />
    );
  };
}

/** A screen's virtualised list, with the standard padding and gap. Rows are recycled. */
export function CardList<Item>({contentContainerStyle, ...props}: CardListProps<Item>): ReactNode {
  const rowCount = useRef(0);
  const [Cell] = useState(() => createCellComponent(rowCount));
  useLayoutEffect(() => {
    rowCount.current = props.data?.length ?? 0;
  });
  return (
    <FlashList
      CellRendererComponent={Cell}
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
