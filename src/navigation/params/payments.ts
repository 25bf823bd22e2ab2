import type { RequestOf, startPaymentContract } from '@arzi/domain';

export type PaymentParams = {
  Payment: {
    applicationId: string;
    /** Set by "Pay now": the request that waited while the phone was offline. */
    queuedRequest?: RequestOf<typeof startPaymentContract>;
  };
  OperatorHome: undefined;
  WalletStatement: undefined;
  TopUp: undefined;
  KioskCollection: undefined;
  ClaimApplication: undefined;
};
