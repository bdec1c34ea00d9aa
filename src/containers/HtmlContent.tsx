import RenderHtml, {
  domNodeToHTMLString,
  type CustomRendererProps,
  type MixedStyleRecord,
  type RenderHTMLProps,
  type TBlock,
  type TNode,
} from '@native-html/render';
import {useNavigation} from '@react-navigation/native';
import {memo, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {IconTile} from '../components/IconTile';
import {ListRow} from '../components/ListRow';
import {RowGroup} from '../components/RowGroup';
import {TextLink} from '../components/TextLink';
import {useOpenLink} from '../hooks/useOpenLink';
import {joinDetails} from '../i18n/format';
import type {RootNavigation} from '../navigation/types';
import {radius, spacing, typography, useTheme, type Theme} from '../theme';

const BLOCK_MARGIN = spacing.md;
const IGNORED_TAGS = ['img', 'picture'];

function createTagStyles({colors}: Theme, fontScale: number): MixedStyleRecord {
  const heading = {
    ...typography.title,
    marginTop: spacing.sm,
    marginBottom: spacing.sm,
    color: colors.primaryText,
  };
  const subheading = {...typography.subtitle, marginBottom: spacing.xs};
  return {
    // The negative margin cancels the last block's.
    body: {...typography.bodyLarge, marginBottom: -BLOCK_MARGIN, color: colors.text},
    p: {marginBottom: BLOCK_MARGIN},
    h1: heading,
    h2: heading,
    h3: subheading,
    h4: subheading,
    // A list's left padding is the width of its markers, which clip when they are wider.
    ul: {marginBottom: spacing.xs, paddingLeft: spacing.xl},
    ol: {marginBottom: spacing.xs, paddingLeft: spacing.xxl * fontScale},
    li: {marginBottom: spacing.sm, paddingLeft: spacing.xs},
    a: {color: colors.primaryText, fontWeight: '600', textDecorationLine: 'underline'},
    strong: {fontWeight: '700'},
    em: {fontStyle: 'italic'},
    pre: {marginBottom: BLOCK_MARGIN, whiteSpace: 'pre'},
    hr: {height: 1, marginBottom: BLOCK_MARGIN, backgroundColor: colors.border},
    blockquote: {
      marginBottom: BLOCK_MARGIN,
      paddingTop: BLOCK_MARGIN,
      paddingHorizontal: spacing.md,
      borderLeftWidth: 4,
      borderLeftColor: colors.primary,
      borderRadius: radius.control,
      backgroundColor: colors.tint,
    },
  };
}

function getTextContent(node: TNode): string {
  return node.type === 'text' ? node.data : node.children.map(getTextContent).join('');
}

function findByTagName(node: TNode, tagName: string): TNode[] {
  return node.tagName === tagName
    ? [node]
    : node.children.flatMap(child => findByTagName(child, tagName));
}

/**
 * A table is too wide for the text column, so it opens in a WebView on a screen of its own.
 * That WebView refuses navigation, so the table's links are listed here.
 */
function TableCard({tnode}: CustomRendererProps<TBlock>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const openLink = useOpenLink();
  return (
    <View style={styles.tableCard}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="table-large" tone="primary" />}
          title={t('guides.table.open')}
          subtitle={joinDetails(...findByTagName(tnode, 'th').map(getTextContent))}
          onPress={() =>
            navigation.navigate('GuideTable', {tableHtml: domNodeToHTMLString(tnode.domNode)})
          }
        />
        {findByTagName(tnode, 'a').map((anchor, index) => (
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

const RENDERERS = {table: TableCard};

/** Shows the server's sanitised HTML as native text. */
export const HtmlContent = memo(({html}: {html: string}): ReactNode => {
  const theme = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const openLink = useOpenLink();
  // RenderHtml parses the document again whenever one of these objects changes.
  const source = useMemo(() => ({html}), [html]);
  const tagStyles = useMemo(() => createTagStyles(theme, fontScale), [theme, fontScale]);
  const rendererProps = useMemo<RenderHTMLProps['renderersProps']>(
    () => ({a: {onPress: (_event, url) => openLink(url)}}),
    [openLink],
  );
  return (
    <RenderHtml
      source={source}
      contentWidth={width - 2 * spacing.lg}
      tagsStyles={tagStyles}
      renderers={RENDERERS}
      renderersProps={rendererProps}
      ignoredDomTags={IGNORED_TAGS}
      enableUserAgentStyles={false}
      enableCSSInlineProcessing={false}
    />
  );
});

const styles = StyleSheet.create({
  tableCard: {marginBottom: BLOCK_MARGIN},
});
