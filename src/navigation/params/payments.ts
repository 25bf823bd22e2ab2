export type PaymentParams = {
  Payment: { applicationId: string };
  Wallet: undefined;
  OperatorHome: undefined;
  OperatorApplications: undefined;
  ClaimApplication: undefined;
};
