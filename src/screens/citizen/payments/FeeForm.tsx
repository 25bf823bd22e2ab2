import {
  WALLET_GATEWAY_ID,
  type Application,
  type Gateway,
  type Payment,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  KeyValueList,
  Notice,
  Screen,
} from '../../../components';
import {
  useAppNavigation,
  useDevice,
  useIsOnline,
  useSession,
} from '../../../hooks';
import { useWallet } from '../../../hooks/useWallet';
import { useFormat } from '../../../i18n';
import { ActionError } from '../../shared/signIn/ActionError';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { MethodChoice, type PaymentMethod } from './MethodChoice';
import { FailureNotice } from './PaymentNotices';
import type { useStartPayment } from './useStartPayment';

interface Props {
  application: Application;
  gateways: Gateway[];
  failedPayment: Payment | undefined;
  start: ReturnType<typeof useStartPayment>;
}

function FeeCard({ application }: Pick<Props, 'application'>) {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const { feeLines, feePaise, serviceName } = application;
  const rows = feeLines
    .filter(line => line.amountPaise !== 0)
    .map(({ label, amountPaise }) => ({
      label: format.localize(label ?? serviceName) || t('otherFee'),
      value: format.money(amountPaise),
    }));
  return (
    <Card>
      <KeyValueList
        rows={[
          ...rows,
          { label: t('total'), value: format.money(feePaise), isTotal: true },
        ]}
      />
    </Card>
  );
}

export function FeeForm({
  application,
  gateways,
  failedPayment,
  start,
}: Props) {
  const { t } = useTranslation('payments');
  const navigation = useAppNavigation();
  const format = useFormat();
  const { createId } = useDevice();
  const isOnline = useIsOnline();
  const { balancePaise } = useWallet();
  const [chosenId, setChosenId] = useState<string>();

  const walletMethod: PaymentMethod = {
    id: WALLET_GATEWAY_ID,
    kind: 'wallet',
    description:
      balancePaise === undefined
        ? undefined
        : t('wallet.balance', { amount: format.money(balancePaise) }),
  };
  const isOperator = useSession().uid === application.operatorUid;
  const methods = isOperator ? [walletMethod, ...gateways] : gateways;
  const gatewayId = chosenId ?? methods[0]?.id;
  const shortfallPaise =
    gatewayId === WALLET_GATEWAY_ID && balancePaise !== undefined
      ? application.feePaise - balancePaise
      : 0;
  const isQueued = start.isQueued && !isOnline;

  const footer = gatewayId && (
    <Button
      icon="lock-closed"
      label={t(failedPayment ? 'retry' : 'pay', {
        amount: format.money(application.feePaise),
      })}
      isBusy={start.isBusy}
      isDisabled={shortfallPaise > 0}
      onPress={() =>
        start.run({
          idempotencyKey: createId(),
          applicationId: application.id,
          gatewayId,
        })
      }
    />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={application.beneficiary.name}
      background="muted"
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      footer={footer}
    >
      <ActionError error={start.error} />
      {isQueued && (
        <Notice
          tone="neutral"
          icon="time"
          title={t('queued.title')}
          message={t('queued.message')}
        />
      )}
      {!isQueued && !start.error && <FailureNotice payment={failedPayment} />}
      {shortfallPaise > 0 && (
        <Notice
          tone="attention"
          title={t('wallet.tooLow')}
          message={t('wallet.shortfall', {
            amount: format.money(shortfallPaise),
          })}
          action={{
            label: t('wallet.topUp'),
            onPress: () => navigation.navigate('TopUp'),
          }}
        />
      )}
      <FeeCard application={application} />
      <MethodChoice
        methods={methods}
        selectedId={gatewayId}
        onSelect={setChosenId}
      />
    </Screen>
  );
}
