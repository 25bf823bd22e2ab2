import { useEffect } from 'react';
import { View } from 'react-native';
import { classifyNavigation } from '../../../src/device/classifyNavigation';
import type {
  DatePickerProps,
  FileViewerProps,
  Links,
  WebPageViewProps,
} from '../../../src/device/types';

function FileViewer({ accessibilityLabel }: FileViewerProps) {
  return <View testID="file-viewer" accessibilityLabel={accessibilityLabel} />;
}

export function createFakeViews(links: Links) {
  const queuedDates: string[] = [];
  let webPage: WebPageViewProps | null = null;

  function DatePicker({ onConfirm, onCancel }: DatePickerProps) {
    useEffect(() => {
      const date = queuedDates.shift();
      if (date) {
        onConfirm(date);
      } else {
        onCancel();
      }
    }, [onConfirm, onCancel]);
    return null;
  }

  function WebPageView(props: WebPageViewProps) {
    const { url, onLoadEnd } = props;
    useEffect(() => {
      webPage = props;
      return () => {
        webPage = null;
      };
    });
    useEffect(() => onLoadEnd?.(), [url, onLoadEnd]);
    return <View testID="web-page-view" />;
  }

  function getWebPage(): WebPageViewProps {
    if (!webPage) {
      throw new Error('WebPageView is not mounted');
    }
    return webPage;
  }

  const controls = {
    queueDate(date: string) {
      queuedDates.push(date);
    },
    /** Throws until a WebPageView is mounted, so it works inside `waitFor`. */
    getWebPageUrl: () => getWebPage().url,
    async navigateWebPage(url: string) {
      const { returnUrlPrefix, onReturn, onExternalLink } = getWebPage();
      const kind = classifyNavigation(url, returnUrlPrefix);
      if (kind === 'return') {
        onReturn(url);
      } else if (kind === 'external') {
        const isOpened = await links.openUrl(url);
        onExternalLink?.({ url, isOpened });
      }
    },
    failWebPage: (error: Error) => getWebPage().onError(error),
  };

  return { views: { DatePicker, WebPageView, FileViewer }, controls };
}
