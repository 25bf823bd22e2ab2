import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, ScrollBody, Skeleton } from '../../../components';
import { useDevice, useErrorMessage } from '../../../hooks';
import { useLocalCopy } from '../../../hooks/useLocalCopy';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/stack';

type ViewerState =
  | { status: 'loading' }
  | { status: 'ready'; localName: string }
  | { status: 'failed'; message: string };

export function FileViewerScreen({
  route,
  navigation,
}: ScreenProps<'FileViewer'>) {
  const { file, title = file.name } = route.params;
  const { t } = useTranslation('documents');
  const format = useFormat();
  const { FileViewer, files } = useDevice();
  const getLocalCopy = useLocalCopy();
  const getErrorMessage = useErrorMessage();
  const [state, setState] = useState<ViewerState>({ status: 'loading' });

  const isLoading = state.status === 'loading';
  useEffect(() => {
    if (isLoading) {
      getLocalCopy(file).then(
        localName => setState({ status: 'ready', localName }),
        error =>
          setState({ status: 'failed', message: getErrorMessage(error) }),
      );
    }
  }, [isLoading, file, getLocalCopy, getErrorMessage]);

  return (
    <Screen
      title={title}
      subtitle={`${format.fileSize(file.size)} · ${t('viewer.hint')}`}
      onBack={navigation.goBack}
      background="muted"
      isScrollable={false}
    >
      {state.status === 'ready' ? (
        <FileViewer
          uri={files.getUri(state.localName)}
          mimeType={file.contentType}
          accessibilityLabel={title}
          onError={() =>
            setState({ status: 'failed', message: t('viewer.unreadable') })
          }
        />
      ) : (
        <ScrollBody>
          {state.status === 'loading' ? (
            <Skeleton />
          ) : (
            <ErrorState
              message={state.message}
              onRetry={() => setState({ status: 'loading' })}
            />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
