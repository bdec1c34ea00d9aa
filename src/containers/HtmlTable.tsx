import {
  domNodeToHTMLString,
  type CustomRendererProps,
  type TBlock,
  type TNode,
} from '@native-html/render';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {IconTile} from '../components/IconTile';
import {ListRow} from '../components/ListRow';
import {RowGroup} from '../components/RowGroup';
import {TextLink} from '../components/TextLink';
import {useOpenLink} from '../hooks/useOpenLink';
import {joinDetails} from '../i18n/format';
import {spacing} from '../theme';

// A narrower column breaks a word of twelve letters, such as "Postgraduate".
const MIN_COLUMN_WIDTH = 108;

function useMinColumnWidth(): number {
  return MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
}

function getTextContent(node: TNode): string {
  return node.type === 'text' ? node.data : node.children.map(getTextContent).join('');
}

function findByTagName(node: TNode, tagName: string): TNode[] {
  return node.tagName === tagName
    ? [node]
    : node.children.flatMap(child => findByTagName(child, tagName));
}

function countColumns(table: TNode): number {
  return findByTagName(table, 'tr')[0]?.children.length ?? 0;
}

/** The WebView refuses navigation, so the card lists the table's links. */
function TableCard({table, onOpen}: {table: TNode; onOpen: () => void}): ReactNode {
  const {t} = useTranslation();
  const openLink = useOpenLink();
  return (
    <View style={styles.card}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="table-large" tone="primary" />}
          title={t('guides.table.open')}
          subtitle={joinDetails(...findByTagName(table, 'th').map(getTextContent))}
          onPress={onOpen}
        />
        {findByTagName(table, 'a').map((anchor, index) => (
          <TextLink
            key={index}
            icon="open-in-new"
            label={getTextContent(anchor)}
            onPress={() => openLink(anchor.attributes.href ?? '')}
          />
        ))}
      </RowGroup>
    </View>
  );
}

/** Every table opens in a WebView. One whose columns fit the screen also shows in the text. */
export function HtmlTable({TDefaultRenderer, ...props}: CustomRendererProps<TBlock>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  const minColumnWidth = useMinColumnWidth();
  const table = props.tnode;

  function openTable(): void {
    navigation.navigate('GuideTable', {tableHtml: domNodeToHTMLString(table.domNode)});
  }

  if (countColumns(table) * minColumnWidth > contentWidth) {
    return <TableCard table={table} onOpen={openTable} />;
  }
  return (
    <>
      <TDefaultRenderer {...props} />
      <View style={styles.footer}>
        <TextLink icon="arrow-expand" label={t('guides.table.expand')} onPress={openTable} />
      </View>
    </>
  );
}

export function HtmlTableCell({
  TDefaultRenderer,
  style,
  ...props
}: CustomRendererProps<TBlock>): ReactNode {
  const flexBasis = useMinColumnWidth();
  // The first column holds short labels, so it takes less of the remaining width.
  const flexGrow = props.renderIndex === 0 ? 1 : 4;
  return <TDefaultRenderer {...props} style={[style, styles.cell, {flexBasis, flexGrow}]} />;
}

const styles = StyleSheet.create({
  card: {marginBottom: spacing.md},
  footer: {alignItems: 'flex-end'},
  cell: {flexShrink: 1, padding: spacing.sm},
});
