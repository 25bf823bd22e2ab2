import { SYSTEM_ROLES, serviceSchema, type Service } from '@arzi/domain';
import {
  countAffectedDraftsContract,
  createVersionDraftsQuery,
  parseDefinitionFile,
  publishServiceVersionContract,
  setServiceActiveContract,
} from '@arzi/domain/src/authoring';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import type { Feature } from '../core/feature';
import { deriveId } from '../core/keyedHash';
import { countRecords, requireRecord } from '../core/records';
import { requireGrant } from '../core/staff';
import { commitServiceChange } from './commitServiceChange';
import { publishDefinition } from './publishDefinition';

function requireDesigner(
  context: CallerContext,
  { tenantId, departmentId }: Pick<Service, 'tenantId' | 'departmentId'>,
) {
  return requireGrant(context, {
    role: SYSTEM_ROLES.designer,
    tenantId,
    departmentId,
  });
}

const publishServiceVersion = defineCallable(
  publishServiceVersionContract,
  async (context, { definitionJson, idempotencyKey }) => {
    const definition = parseDefinitionFile(definitionJson);
    await requireDesigner(context, definition.service);
    const publicationId = deriveId(
      context,
      'publication',
      context.caller.uid,
      idempotencyKey,
    );
    return publishDefinition(context, definition, publicationId);
  },
);

const setServiceActive = defineCallable(
  setServiceActiveContract,
  (context, { serviceId, active }) =>
    context.firestore.runTransaction(async transaction => {
      const service = await requireRecord(
        { ...context, transaction },
        `services/${serviceId}`,
        serviceSchema,
      );
      await requireDesigner(context, service);
      if (service.active !== active) {
        commitServiceChange(context, transaction, service, {
          ...service,
          active,
        });
      }
      return { active };
    }),
);

const countAffectedDrafts = defineCallable(
  countAffectedDraftsContract,
  async (context, { serviceId }) => {
    const service = await requireRecord(
      context,
      `services/${serviceId}`,
      serviceSchema,
    );
    await requireDesigner(context, service);
    const query = createVersionDraftsQuery(serviceId, service.currentVersion);
    return { draftCount: await countRecords(context, query) };
  },
);

export const publishingFeature: Feature = {
  callables: [publishServiceVersion, setServiceActive, countAffectedDrafts],
};
