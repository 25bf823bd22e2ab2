import {
  E_SIGN_RETURN_URL,
  confirmESignContract,
  startESignContract,
  type RequestOf,
  type ResponseOf,
} from '@arzi/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import {
  EmptyState,
  ErrorState,
  Screen,
  ScrollBody,
} from '../../../components';
import { useCall, useDevice, useIsOnline } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { ProgressCover } from './ProgressCover';

export type ESignRequest = Omit<
  RequestOf<typeof startESignContract>,
  'language'
>;

export type ESignResult =
  | { status: 'signed'; signatureId: string; signedAt: string }
  | { status: 'cancelled' }
  | { status: 'failed' };

interface Props {
  request: ESignRequest;
  onFinish(result: ESignResult): void;
}

type Session = ResponseOf<typeof startESignContract>;
type PageState = 'loading' | 'open' | 'returned' | 'loadFailed' | 'signFailed';

export function ESignModal({ request, onFinish }: Props) {
  const { t } = useTranslation('identity');
  const { language } = useFormat();
  const { WebPageView } = useDevice();
  const isOnline = useIsOnline();
  const start = useCall(startESignContract);
  const confirm = useCall(confirmESignContract);
  const [session, setSession] = useState<Session>();
  const [pageState, setPageState] = useState<PageState>('loading');

  async function startSession() {
    setSession(undefined);
    setPageState('loading');
    setSession(await start.run({ ...request, language }));
  }

  async function confirmSession({ signatureId }: Session) {
    setPageState('returned');
    const answer = await confirm.run({ signatureId });
    if (answer?.signedAt) {
      onFinish({ status: 'signed', signatureId, signedAt: answer.signedAt });
    } else if (answer?.status === 'started') {
      onFinish({ status: 'cancelled' });
    } else if (answer?.status === 'failed') {
      setPageState('signFailed');
    }
  }

  const startIfNeeded = useEffectEvent(() => {
    if (session === undefined) {
      void startSession();
    }
  });
  useEffect(() => {
    if (isOnline) {
      startIfNeeded();
    }
  }, [isOnline]);

  function findFailure() {
    if (start.errorMessage) {
      return { message: start.errorMessage, retry: startSession };
    }
    // The signer may already have signed, so only the question is repeated.
    if (session && confirm.errorMessage) {
      const retry = () => confirmSession(session);
      return { message: confirm.errorMessage, retry };
    }
    return pageState === 'loadFailed' || pageState === 'signFailed'
      ? { message: t(`eSign.${pageState}`), retry: startSession }
      : null;
  }

  const failure = findFailure();
  const close = () => onFinish({ status: failure ? 'failed' : 'cancelled' });

  function renderBody() {
    if (!isOnline && session === undefined) {
      return (
        <ScrollBody>
          <EmptyState
            icon="cloud-offline-outline"
            title={t('offline.title')}
            message={t('eSign.offline')}
          />
        </ScrollBody>
      );
    }
    if (failure) {
      return (
        <ScrollBody>
          <ErrorState
            title={t('eSign.failedTitle')}
            message={failure.message}
            onRetry={failure.retry}
          />
        </ScrollBody>
      );
    }
    if (pageState === 'returned') {
      return <ProgressCover label={t('eSign.confirming')} />;
    }
    return (
      <View style={styles.page}>
        {session && (
          <WebPageView
            url={session.pageUrl}
            returnUrlPrefix={E_SIGN_RETURN_URL}
            onLoadEnd={() =>
              setPageState(state => (state === 'loading' ? 'open' : state))
            }
            onReturn={() => confirmSession(session)}
            onError={() => setPageState('loadFailed')}
          />
        )}
        {pageState === 'loading' && (
          <ProgressCover label={t('eSign.opening')} />
        )}
      </View>
    );
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={close}>
      <Screen
        title={t('eSign.title')}
        subtitle={request.description}
        onBack={close}
        isScrollable={false}
      >
        {renderBody()}
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
