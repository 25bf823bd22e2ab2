import { isOpenStatus, type Payment } from '@arzi/domain';
import { useState } from 'react';
import { GatewayPage } from './GatewayPage';

/** `gatewayPage` is null unless a page is open. It closes by itself once `livePayment` is settled. */
export function useGatewayPage(livePayment: Payment | undefined) {
  const [openedPayment, setOpenedPayment] = useState<Payment | null>(null);
  const payment =
    livePayment?.id === openedPayment?.id ? livePayment : openedPayment;
  return {
    openPage: (paymentToOpen: Payment) => setOpenedPayment(paymentToOpen),
    gatewayPage:
      payment?.pageUrl && isOpenStatus(payment.status) ? (
        <GatewayPage
          payment={payment}
          pageUrl={payment.pageUrl}
          onClose={() => setOpenedPayment(null)}
        />
      ) : null,
  };
}
