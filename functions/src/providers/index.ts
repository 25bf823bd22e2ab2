import type { DocumentEngine } from '../documents/documentEngine';
import type { AssessmentSystem } from './assessment';
import type { TransactionDashboard } from './dashboard';
import type { EmailGateway } from './email';
import type { ESignProvider } from './eSign';
import type { IdentityProvider } from './identity';
import type { DocumentLocker } from './locker';
import type { PushGateway } from './push';
import type { PaymentGateways } from './paymentGateways';
import type { SmsGateway } from './sms';
import type { WebServiceClient } from './webService';

/** Asynchronous because the development clock is shared between processes. */
export interface ServerClock {
  readTime(): Promise<Date>;
}

/** What differs between production, development and tests. */
export interface Providers {
  clock: ServerClock;
  /** Keys the hashes of OTPs and identity numbers, and derived ids. It must never change. */
  hashKey: string;
  assessment: AssessmentSystem;
  dashboard: TransactionDashboard;
  documentEngine: DocumentEngine;
  email: EmailGateway;
  eSign: ESignProvider;
  identity: IdentityProvider;
  locker: DocumentLocker;
  payments: PaymentGateways;
  push: PushGateway;
  sms: SmsGateway;
  webService: WebServiceClient;
}
