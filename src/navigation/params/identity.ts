export type IdentityParams = {
  /** Checks the account holder. */
  IdentityCheck: undefined;
};
