import { isOpenStatus, type Application } from '@arzi/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';
import {
  useAppNavigation,
  useApplication,
  type Resource,
} from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { ResourceFallback } from '../../shared/status/ResourceFallback';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { FeeForm } from './FeeForm';
import { OpenPayment } from './OpenPayment';
import { PaidFee } from './PaidFee';
import { RefundNotices } from './PaymentNotices';
import { useGatewayPage } from './useGatewayPage';
import { usePayee, usePayments } from './usePayments';
import { useStartPayment } from './useStartPayment';

type Props = ScreenProps<'Payment'>;

function UnavailablePayment({ resource }: { resource: Resource<unknown> }) {
  const { t } = useTranslation('payments');
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
    >
      <ResourceFallback resource={resource} />
    </Screen>
  );
}

function NothingToPay({ application }: { application: Application }) {
  const { t } = useTranslation('payments');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <RefundNotices application={application} />
      <EmptyState
        icon="receipt-outline"
        title={t('nothingDue.title')}
        message={t('nothingDue.message')}
      />
    </Screen>
  );
}

function FeePayment({
  application,
  route,
  navigation,
}: Props & { application: Application }) {
  const { status, paymentId, paymentStatus } = application;
  const payee = usePayee(application.tenantId);
  const payments = usePayments(application);
  const payment = payments.data?.find(({ id }) => id === paymentId);
  const { gatewayPage, openPage } = useGatewayPage(payment);
  const start = useStartPayment(application, openPage);
  const isPayable =
    status === 'awaiting_payment' && !isOpenStatus(paymentStatus);

  const { queuedRequest } = route.params;
  const resumeQueuedRequest = useEffectEvent(() => {
    navigation.setParams({ queuedRequest: undefined });
    if (queuedRequest && isPayable) {
      void start.run(queuedRequest);
    }
  });
  useEffect(() => {
    if (queuedRequest) {
      resumeQueuedRequest();
    }
  }, [queuedRequest]);

  if (status === 'withdrawn' || application.feePaise === 0) {
    return <NothingToPay application={application} />;
  }
  if (paymentStatus === 'success') {
    return <PaidFee application={application} payment={payment} />;
  }
  if (gatewayPage) {
    return gatewayPage;
  }
  if (isOpenStatus(paymentStatus)) {
    return payment && isOpenStatus(payment.status) ? (
      <OpenPayment payment={payment} onOpenPage={openPage} />
    ) : (
      <UnavailablePayment resource={payments} />
    );
  }
  return payee.data ? (
    <FeeForm
      application={application}
      gateways={payee.data.gateways}
      failedPayment={payment}
      start={start}
    />
  ) : (
    <UnavailablePayment resource={payee} />
  );
}

export function PaymentScreen(props: Props) {
  const application = useApplication(props.route.params.applicationId);
  return application.data ? (
    <FeePayment {...props} application={application.data} />
  ) : (
    <UnavailablePayment resource={application} />
  );
}
