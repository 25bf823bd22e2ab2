import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { NativeWebPageView } from './NativeWebPageView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const RETURN_URL = 'https://arzi.example/return?id=1';

function renderWebView() {
  const handlers = {
    onReturn: jest.fn(),
    onExternalLink: jest.fn(),
    onError: jest.fn(),
  };
  render(
    <NativeWebPageView
      url="https://bank.example/pay"
      returnUrlPrefix="https://arzi.example/return"
      {...handlers}
    />,
  );
  return { ...handlers, webView: screen.root.props };
}

test.each([
  ['https://bank.example/otp', true],
  [RETURN_URL, false],
  ['file:///data/private', false],
])('answers a request to load %s with %s', (url, expectedAnswer) => {
  const { webView } = renderWebView();

  expect(webView.onShouldStartLoadWithRequest({ url })).toBe(expectedAnswer);
});

test('reports a return that arrives by POST', () => {
  const { webView, onReturn } = renderWebView();

  webView.onNavigationStateChange({ url: RETURN_URL });

  expect(onReturn).toHaveBeenCalledWith(RETURN_URL);
});

test('reports a return once', () => {
  const { webView, onReturn } = renderWebView();

  webView.onShouldStartLoadWithRequest({ url: RETURN_URL });
  webView.onNavigationStateChange({ url: RETURN_URL });

  expect(onReturn).toHaveBeenCalledTimes(1);
});

test('opens a upi link outside the app', async () => {
  Linking.openURL.mockResolvedValue(undefined);
  const { webView, onExternalLink } = renderWebView();

  webView.onShouldStartLoadWithRequest({ url: 'upi://pay' });

  await waitFor(() =>
    expect(onExternalLink).toHaveBeenCalledWith({
      url: 'upi://pay',
      isOpened: true,
    }),
  );
});

test('reports a failed load as an error', () => {
  const { webView, onError } = renderWebView();

  webView.onError({ nativeEvent: { code: -2, description: 'no host' } });

  expect(onError).toHaveBeenCalledWith(
    new Error('page load failed with code -2: no host'),
  );
});
