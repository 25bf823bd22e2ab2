import { startPaymentContract } from '@arzi/domain';
import { ClaimApplicationScreen } from '../../screens/citizen/operator/ClaimApplicationScreen';
import { KioskCollectionScreen } from '../../screens/citizen/operator/KioskCollectionScreen';
import { OperatorHomeScreen } from '../../screens/citizen/operator/OperatorHomeScreen';
import { TopUpScreen } from '../../screens/citizen/operator/TopUpScreen';
import { WalletStatementScreen } from '../../screens/citizen/operator/WalletStatementScreen';
import { PaymentScreen } from '../../screens/citizen/payments/PaymentScreen';
import { defineOutboxHandler } from '../../stores/outbox/outboxHandler';
import type { Feature } from '../feature';
import { RootStack } from '../stack';

export const paymentsFeature: Feature = {
  screens: (
    <>
      <RootStack.Screen
        name="Payment"
        component={PaymentScreen}
        getId={({ params }) => params.applicationId}
      />
      <RootStack.Screen name="OperatorHome" component={OperatorHomeScreen} />
      <RootStack.Screen
        name="WalletStatement"
        component={WalletStatementScreen}
      />
      <RootStack.Screen name="TopUp" component={TopUpScreen} />
      <RootStack.Screen
        name="KioskCollection"
        component={KioskCollectionScreen}
      />
      <RootStack.Screen
        name="ClaimApplication"
        component={ClaimApplicationScreen}
      />
    </>
  ),
  outboxHandlers: [
    defineOutboxHandler(startPaymentContract, {
      onOpen: (queuedRequest, navigation) =>
        navigation.navigate('Payment', {
          applicationId: queuedRequest.applicationId,
          queuedRequest,
        }),
    }),
  ],
};
