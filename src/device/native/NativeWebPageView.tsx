import { useRef } from 'react';
import { WebView } from 'react-native-webview';
import { classifyNavigation } from '../classifyNavigation';
import type { WebPageViewProps } from '../types';
import { nativeLinks } from './nativeLinks';

// The library would open any other origin itself, without asking the handler.
const ALL_ORIGINS = ['*'];

export function NativeWebPageView({
  url,
  returnUrlPrefix,
  onReturn,
  onExternalLink,
  onLoadEnd,
  onError,
}: WebPageViewProps) {
  const returnedFromUrl = useRef<string>(null);

  function reportReturn(returnUrl: string) {
    if (returnedFromUrl.current !== url) {
      returnedFromUrl.current = url;
      onReturn(returnUrl);
    }
  }

  async function openExternalLink(linkUrl: string) {
    const isOpened = await nativeLinks.openUrl(linkUrl);
    onExternalLink?.({ url: linkUrl, isOpened });
  }

  function shouldStartLoad(request: { url: string }): boolean {
    const kind = classifyNavigation(request.url, returnUrlPrefix);
    if (kind === 'return') {
      reportReturn(request.url);
    } else if (kind === 'external') {
      void openExternalLink(request.url);
    }
    return kind === 'page';
  }

  // Android does not ask `shouldStartLoad` about a POST.
  function handleNavigation(navigation: { url: string }) {
    if (classifyNavigation(navigation.url, returnUrlPrefix) === 'return') {
      reportReturn(navigation.url);
    }
  }

  function reportProcessExit() {
    onError(new Error('the web content process exited'));
  }

  return (
    <WebView
      source={{ uri: url }}
      // A shared phone must not keep the previous person's bank session.
      incognito
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onNavigationStateChange={handleNavigation}
      onLoadEnd={() => onLoadEnd?.()}
      onError={({ nativeEvent: { code, description } }) =>
        onError(new Error(`page load failed with code ${code}: ${description}`))
      }
      onRenderProcessGone={reportProcessExit}
      onContentProcessDidTerminate={reportProcessExit}
    />
  );
}
