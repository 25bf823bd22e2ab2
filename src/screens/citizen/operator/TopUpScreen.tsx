import { createTopUpsQuery, isOpenStatus, paymentSchema } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ResultScreen } from '../../../components';
import { useLiveQuery, useSession } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { OpenPayment } from '../payments/OpenPayment';
import { PaymentDetails } from '../payments/PaymentDetails';
import { useGatewayPage } from '../payments/useGatewayPage';
import { TopUpForm } from './TopUpForm';

/** The top-up that is open, or that was open during this visit. An older result is not news. */
function useCurrentTopUp() {
  const [currentId, setCurrentId] = useState<string>();
  const [latestTopUp] =
    useLiveQuery(createTopUpsQuery(useSession().uid), paymentSchema, {
      pageSize: 1,
    }).data ?? [];
  if (
    latestTopUp &&
    isOpenStatus(latestTopUp.status) &&
    latestTopUp.id !== currentId
  ) {
    setCurrentId(latestTopUp.id);
  }
  return latestTopUp?.id === currentId ? latestTopUp : undefined;
}

export function TopUpScreen({ navigation }: ScreenProps<'TopUp'>) {
  const { t } = useTranslation(['operator', 'common']);
  const topUp = useCurrentTopUp();
  const { gatewayPage, openPage } = useGatewayPage(topUp);

  if (gatewayPage) {
    return gatewayPage;
  }
  if (topUp?.status === 'success') {
    return (
      <ResultScreen
        tone="success"
        icon="checkmark"
        title={t('topUp.done')}
        onBack={navigation.goBack}
        footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
      >
        <PaymentDetails payment={topUp} />
      </ResultScreen>
    );
  }
  return topUp && isOpenStatus(topUp.status) ? (
    <OpenPayment payment={topUp} onOpenPage={openPage} />
  ) : (
    <TopUpForm failedPayment={topUp} onStarted={openPage} />
  );
}
