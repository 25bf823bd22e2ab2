import {
  PAYMENT_RETURN_URL,
  checkPaymentContract,
  type Payment,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { ErrorState, Notice, Screen, ScrollBody } from '../../../components';
import { useCall, useDevice } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { SPACING } from '../../../theme';
import { ProgressCover } from '../../shared/esign/ProgressCover';
import { useGatewayName } from './useGatewayName';
import { useReturnToApp } from './usePaymentPolling';

interface Props {
  payment: Payment;
  pageUrl: string;
  onClose(): void;
}

type PageState = 'loading' | 'open' | 'loadFailed' | 'closing';

/** The gateway's own page. Leaving it proves nothing, so every exit asks the server. */
export function GatewayPage({ payment, pageUrl, onClose }: Props) {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const { WebPageView } = useDevice();
  const gatewayName = useGatewayName(payment);
  const check = useCall(checkPaymentContract);
  const [pageState, setPageState] = useState<PageState>('loading');
  const [isAppMissing, setIsAppMissing] = useState(false);
  const checkStatus = () => check.run({ paymentId: payment.id });
  useReturnToApp(checkStatus);

  async function closePage() {
    setPageState('closing');
    await checkStatus();
    onClose();
  }

  function renderBody() {
    if (pageState === 'closing') {
      return <ProgressCover label={t('page.confirming')} />;
    }
    if (pageState === 'loadFailed') {
      return (
        <ScrollBody>
          <ErrorState
            message={t('page.loadFailed')}
            onRetry={() => setPageState('loading')}
          />
        </ScrollBody>
      );
    }
    return (
      <View style={styles.page}>
        {isAppMissing && (
          <View style={styles.notice}>
            <Notice tone="attention" message={t('page.appMissing')} />
          </View>
        )}
        <WebPageView
          url={pageUrl}
          returnUrlPrefix={PAYMENT_RETURN_URL}
          onLoadEnd={() =>
            setPageState(state => (state === 'loading' ? 'open' : state))
          }
          onExternalLink={({ isOpened }) => setIsAppMissing(!isOpened)}
          onReturn={closePage}
          onError={() => setPageState('loadFailed')}
        />
        {pageState === 'loading' && <ProgressCover label={t('page.opening')} />}
      </View>
    );
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closePage}
    >
      <Screen
        title={t('pay', { amount: format.money(payment.amountPaise) })}
        subtitle={gatewayName}
        onBack={closePage}
        isScrollable={false}
      >
        {renderBody()}
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  notice: { padding: SPACING.md },
});
