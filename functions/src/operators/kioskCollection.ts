import {
  ACCESS_CODE_LENGTH,
  ArziError,
  SYSTEM_ROLES,
  applicationSchema,
  createCollectionQuery,
  getCollectionCodeContract,
  isAwaitingKioskCollection,
  startCollectionContract,
  updateApplication,
  type Application,
} from '@arzi/domain';
import { changeApplication } from '../applications/workflowStore';
import { defineCallable } from '../core/callable';
import type { Server } from '../core/context';
import { areSecretsEqual, createKeyedHash } from '../core/keyedHash';
import { consumeRateLimit } from '../core/rateLimit';
import { listRecords, requireRecord } from '../core/records';
import { requireGrant } from '../core/staff';

const COLLECTION_ATTEMPTS_PER_HOUR = 60;

/** Derived from the output's id, so each decision has its own code and none is stored. */
function deriveCollectionCode(server: Server, application: Application) {
  const hash = createKeyedHash(
    server,
    'collectionCode',
    `${application.id} ${application.documentIds.output}`,
  );
  return BigInt(`0x${hash}`).toString().slice(-ACCESS_CODE_LENGTH);
}

function requireKioskCollection(application: Application): void {
  if (!isAwaitingKioskCollection(application)) {
    throw new ArziError(
      'action-not-allowed',
      `Application ${application.id} has no output that awaits collection at a kiosk`,
    );
  }
}

export const getCollectionCode = defineCallable(
  getCollectionCodeContract,
  async (context, { applicationId }) => {
    const application = await requireRecord(
      context,
      `applications/${applicationId}`,
      applicationSchema,
    );
    if (application.applicantUid !== context.caller.uid) {
      throw new ArziError(
        'permission-denied',
        `Account ${context.caller.uid} is not the applicant of application ${applicationId}`,
      );
    }
    requireKioskCollection(application);
    return { collectionCode: deriveCollectionCode(context, application) };
  },
);

export const startCollection = defineCallable(
  startCollectionContract,
  async (context, { applicationNumber, collectionCode }) => {
    const { staff } = await requireGrant(context, {
      role: SYSTEM_ROLES.operator,
    });
    await consumeRateLimit(context, {
      key: `startCollection ${staff.uid}`,
      limit: COLLECTION_ATTEMPTS_PER_HOUR,
      windowMs: 60 * 60_000,
    });
    const [application] = await listRecords(
      context,
      createCollectionQuery(staff.tenantId, applicationNumber),
      applicationSchema,
    );
    if (
      application === undefined ||
      !areSecretsEqual(
        deriveCollectionCode(context, application),
        collectionCode,
      )
    ) {
      throw new ArziError(
        'claim-refused',
        `collectionCode does not match applicationNumber ${applicationNumber}`,
      );
    }
    await changeApplication(context, application.id, state => {
      requireKioskCollection(state.application);
      return updateApplication(state, { operatorUid: staff.uid });
    });
    return { applicationId: application.id };
  },
);
