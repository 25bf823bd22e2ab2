export type AlertParams = {
  Subscriptions: undefined;
};
