export type IdentityParams = {
  /** Without `draftId`, checks the account holder. */
  IdentityCheck: { draftId?: string } | undefined;
  ESign: { draftId: string } | { applicationId: string };
};
