import type { Feature } from '../core/feature';
import { fontRoute } from '../web/fonts';
import { issueDocumentHandler, supersedeOrderHandler } from './issueDocument';
import { publishQrKeyToAllTenants } from './publishQrKey';
import { pushToLockerHandler } from './pushToLocker';
import { redeemTicket, revokeDocument } from './staffActions';
import {
  documentVerificationRoute,
  qrVerificationRoute,
} from './verificationRoutes';
import { verifyDocument } from './verifyDocument';

export const documentsFeature: Feature = {
  callables: [verifyDocument, revokeDocument, redeemTicket],
  routes: [qrVerificationRoute, documentVerificationRoute, fontRoute],
  jobHandlers: [
    issueDocumentHandler,
    supersedeOrderHandler,
    pushToLockerHandler,
  ],
  scheduledTasks: [
    {
      name: 'publishQrKeys',
      schedule: 'every 1 hours',
      run: publishQrKeyToAllTenants,
    },
  ],
};
