import {
  canCancelPayment,
  cancelPaymentContract,
  checkPaymentContract,
  isOpenStatus,
  type Payment,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  Button,
  ConfirmDialog,
  Notice,
  ResultScreen,
  Row,
  Text,
  useToast,
} from '../../../components';
import {
  useAppNavigation,
  useCall,
  useClock,
  useIsOnline,
} from '../../../hooks';
import { useTheme } from '../../../theme';
import { ActionError } from '../../shared/signIn/ActionError';
import { PaymentDetails } from './PaymentDetails';
import { usePaymentPolling } from './usePaymentPolling';

interface Props {
  payment: Payment;
  onOpenPage(payment: Payment): void;
}

const ICONS = {
  unfinished: 'pause',
  pending: 'hourglass-outline',
  challan: 'receipt-outline',
} as const;

function getStage({ status, gatewayKind }: Payment): keyof typeof ICONS {
  if (gatewayKind === 'treasury') {
    return 'challan';
  }
  return status === 'pending' ? 'pending' : 'unfinished';
}

function CancelButton({ payment }: Pick<Props, 'payment'>) {
  const { t } = useTranslation('payments');
  const cancel = useCall(cancelPaymentContract);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmCancellation() {
    if (await cancel.run({ paymentId: payment.id })) {
      setIsConfirming(false);
    }
  }

  return (
    <>
      <Button
        variant="link"
        label={t('cancel.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isBusy={cancel.isBusy}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        onConfirm={confirmCancellation}
        onCancel={() => setIsConfirming(false)}
      >
        <ActionError error={cancel.error} />
      </ConfirmDialog>
    </>
  );
}

/** A payment whose result is not known yet. */
export function OpenPayment({ payment, onOpenPage }: Props) {
  const { t } = useTranslation('payments');
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const showToast = useToast();
  const now = useClock().now();
  const isOnline = useIsOnline();
  const isPolling = usePaymentPolling(payment);
  const check = useCall(checkPaymentContract);
  const stage = getStage(payment);

  async function checkAgain() {
    const response = await check.run({ paymentId: payment.id });
    if (response && isOpenStatus(response.payment.status)) {
      showToast(t('open.noNews'), 'info');
    }
  }

  const footer = (
    <>
      {isPolling && isOnline && (
        <Row gap="sm" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.link} />
          <Text variant="small" color="secondaryText">
            {t('open.checking')}
          </Text>
        </Row>
      )}
      {!isPolling && (
        <Button
          variant={stage === 'pending' ? 'primary' : 'secondary'}
          icon="refresh"
          label={t('open.checkAgain')}
          isBusy={check.isBusy}
          onPress={checkAgain}
        />
      )}
      {stage !== 'pending' && (
        <Button
          label={t(`open.${stage}.action`)}
          isDisabled={!isOnline}
          onPress={() => onOpenPage(payment)}
        />
      )}
    </>
  );

  return (
    <ResultScreen
      tone="attention"
      icon={ICONS[stage]}
      title={t(`open.${stage}.title`)}
      message={t(`open.${stage}.message`)}
      onBack={navigation.goBack}
      footer={footer}
    >
      {isOnline ? (
        <ActionError error={check.error} />
      ) : (
        <Notice
          tone="neutral"
          icon="cloud-offline"
          message={t('open.offline')}
        />
      )}
      <PaymentDetails payment={payment} />
      {canCancelPayment(payment, now) && <CancelButton payment={payment} />}
    </ResultScreen>
  );
}

const styles = StyleSheet.create({ progress: { justifyContent: 'center' } });
