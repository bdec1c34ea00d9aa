import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, useWindowDimensions} from 'react-native';

import {Screen} from '../../containers/Screen';
import {usePlatformComponents} from '../../context/PlatformContext';
import type {RootScreenProps} from '../../navigation/types';
import {radius, spacing, typography, useTheme, type Theme} from '../../theme';

function createTableDocument(tableHtml: string, {colors}: Theme, fontSize: number): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>
  body {
    margin: ${spacing.lg}px;
    background: ${colors.background};
    color: ${colors.text};
    font: ${fontSize}px/1.45 -apple-system, Roboto, sans-serif;
  }
  main {overflow-x: auto; border: 1px solid ${colors.border}; border-radius: ${radius.card}px}
  table {width: 100%; border-collapse: collapse; background: ${colors.surface}}
  th, td {padding: ${spacing.md}px ${spacing.sm}px; text-align: left; vertical-align: top}
  th {background: ${colors.tint}; color: ${colors.primaryText}}
  td {border-top: 1px solid ${colors.border}}
  tr > :first-child {padding-left: ${spacing.md}px; font-weight: 600}
  a {color: inherit; text-decoration: none; pointer-events: none}
</style>
<main>${tableHtml}</main>`;
}

export function GuideTableScreen({route}: RootScreenProps<'GuideTable'>): ReactNode {
  const {t} = useTranslation();
  const theme = useTheme();
  const {fontScale} = useWindowDimensions();
  const {WebView} = usePlatformComponents();
  // Android's WebView applies the system font scale itself; WKWebView does not.
  const fontSize = typography.body.fontSize * (Platform.OS === 'ios' ? fontScale : 1);
  return (
    <Screen title={t('guides.table.title')}>
      <WebView
        title={t('guides.table.title')}
        html={createTableDocument(route.params.tableHtml, theme, fontSize)}
      />
    </Screen>
  );
}
