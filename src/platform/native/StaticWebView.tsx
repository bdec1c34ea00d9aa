import type {ReactNode} from 'react';
import {WebView} from 'react-native-webview';

import type {WebViewProps} from '../types';

// A URL outside the allowed origins would be handed to the system browser instead of refused.
const ALL_ORIGINS = ['*'];

export function StaticWebView({title, html}: WebViewProps): ReactNode {
  return (
    <WebView
      aria-label={title}
      source={{html}}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => request.url === 'about:blank'}
    />
  );
}
