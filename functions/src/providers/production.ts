import path from 'node:path';
import type { Firestore } from 'firebase-admin/firestore';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { z } from 'zod';
import type { Providers } from '.';
import { createDocumentEngine } from '../documents/documentEngine';
import { signingKeysSchema } from '../documents/signingKeys';
import { createAssessmentSystem } from './assessment';
import { connectorSettingsSchema } from './connector';
import { createTransactionDashboard } from './dashboard';
import { createEmailGateway, smtpSettingsSchema } from './email';
import { createESignProvider } from './eSign';
import { createIdentityProvider } from './identity';
import { createDocumentLocker } from './locker';
import { createPushGateway } from './push';
import { createPaymentGateways } from './paymentGateways';
import { createSmsGateway } from './sms';
import { createWebServiceClient } from './webService';

/** The JSON in the `ARZI_SETTINGS` secret. */
export const settingsSchema = z.object({
  hashKey: z.string().min(32),
  /** Without them decisions commit, and their documents wait. */
  signingKeys: signingKeysSchema.optional(),
  smtp: smtpSettingsSchema.optional(),
  /** By provider name. A provider that is absent reports "unavailable". */
  connectors: z.record(z.string(), connectorSettingsSchema).default({}),
});

export function createProductionProviders(
  settings: z.infer<typeof settingsSchema>,
  firestore: Firestore,
): Providers {
  const { connectors } = settings;
  return {
    clock: { readTime: async () => new Date() },
    hashKey: settings.hashKey,
    assessment: createAssessmentSystem(connectors.assessment),
    dashboard: createTransactionDashboard(connectors.dashboard),
    documentEngine: createDocumentEngine(
      path.join(__dirname, 'assets'),
      async () => settings.signingKeys,
    ),
    email: createEmailGateway(settings.smtp),
    eSign: createESignProvider(connectors.eSign),
    identity: createIdentityProvider(connectors.identity),
    locker: createDocumentLocker(connectors.locker),
    push: createPushGateway(firestore),
    payments: createPaymentGateways(connectors),
    sms: createSmsGateway(connectors.sms),
    // Tenants choose endpoint URLs, so private and link-local addresses are refused.
    webService: createWebServiceClient(new RequestFilteringHttpsAgent()),
  };
}
