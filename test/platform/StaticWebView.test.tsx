import {loadPlatform, PLATFORMS} from '../support/nativePlatform';

const HTML = '<table><tr><td>APS</td></tr></table>';

describe.each(PLATFORMS)('StaticWebView on %s', platform => {
  function renderWebView() {
    const nativeModule = {shouldStartLoadWithLockIdentifier: jest.fn()};
    loadPlatform(platform, {RNCWebViewModule: nativeModule});
    // Jest resolves platform file extensions for iOS only.
    jest.doMock('react-native-webview', () => ({
      WebView: require(`react-native-webview/src/WebView.${platform}`).default,
    }));
    const {render} = require('@testing-library/react-native/pure');
    const {StaticWebView} = require('../../src/platform/native/StaticWebView');
    const nativeView = render(<StaticWebView title="Table" html={HTML} />).getByLabelText('Table');
    return {nativeModule, nativeProps: nativeView.props};
  }

  it('shows the document with JavaScript disabled', () => {
    const {nativeProps} = renderWebView();

    expect(nativeProps).toMatchObject({newSource: {html: HTML}, javaScriptEnabled: false});
  });

  it.each([
    ['about:blank', true],
    ['https://example.com/', false],
    ['tel:116', false],
  ])('answers a navigation to %s with shouldStart %s', (url, expected) => {
    const {nativeModule, nativeProps} = renderWebView();

    nativeProps.onShouldStartLoadWithRequest({nativeEvent: {url, lockIdentifier: 1}});

    expect(nativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(expected, 1);
  });
});
