import RenderHtml, {type MixedStyleRecord, type RenderHTMLProps} from '@native-html/render';
import {memo, useMemo, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

import {useOpenLink} from '../hooks/useOpenLink';
import {radius, spacing, typography, useTheme, type Theme} from '../theme';
import {HtmlTable, HtmlTableCell} from './HtmlTable';

const BLOCK_MARGIN = spacing.md;
const IGNORED_TAGS = ['img', 'picture'];
const RENDERERS = {table: HtmlTable, th: HtmlTableCell, td: HtmlTableCell};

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
    table: {
      ...typography.body,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
      backgroundColor: colors.surface,
    },
    tr: {flexDirection: 'row'},
    th: {fontWeight: '700', color: colors.primaryText, backgroundColor: colors.tint},
    td: {borderTopWidth: 1, borderTopColor: colors.border},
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
