import {
  ArziError,
  FORMAT_VERSION,
  convertRupeesToPaise,
  createTenantMembersQuery,
  getServiceVersionPath,
  getTenantMemberId,
  idSchema,
  serviceSchema,
  type Service,
  type ServiceDefinition,
  type ServiceVersion,
} from '@arzi/domain';
import {
  createDefinitionError,
  publicationSchema,
  validateServiceDefinition,
  type DefinitionReferences,
  type Publication,
} from '@arzi/domain/src/authoring';
import { type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Context } from '../core/context';
import { listRecords, readRecord } from '../core/records';
import { commitServiceChange } from './commitServiceChange';

async function readReferences(
  context: Context,
  tenantId: string,
): Promise<DefinitionReferences> {
  async function listIds(collection: 'departments' | 'offices' | 'endpoints') {
    const query = createTenantMembersQuery(collection, tenantId);
    const records = await listRecords(
      context,
      query,
      z.object({ id: idSchema }),
    );
    return records.map(record => record.id);
  }
  const [departmentIds, officeIds, endpointIds] = await Promise.all([
    listIds('departments'),
    listIds('offices'),
    listIds('endpoints'),
  ]);
  return { departmentIds, officeIds, endpointIds };
}

function createServiceSummary(
  { service, content }: ServiceDefinition,
  previous: Service | null,
): Service {
  return {
    ...service,
    formatVersion: FORMAT_VERSION,
    id: getTenantMemberId(service.tenantId, service.slug),
    currentVersion: (previous?.currentVersion ?? 0) + 1,
    active: previous?.active ?? true,
    feePaise: convertRupeesToPaise(content.fee),
    hasVariableFee: content.rules.some(rule => rule.effect === 'fee'),
    slaDays: content.slaDays,
  };
}

async function commitVersion(
  context: Context,
  transaction: Transaction,
  definition: ServiceDefinition,
): Promise<Publication> {
  const { tenantId, slug, departmentId } = definition.service;
  const serviceId = getTenantMemberId(tenantId, slug);
  const previous = await readRecord(
    { ...context, transaction },
    `services/${serviceId}`,
    serviceSchema,
  );
  if (previous && previous.departmentId !== departmentId) {
    throw new ArziError(
      'already-exists',
      `slug "${slug}" belongs to department ${previous.departmentId}`,
    );
  }
  const service = createServiceSummary(definition, previous);
  const version = service.currentVersion;
  const serviceVersion: ServiceVersion = {
    ...definition.content,
    formatVersion: FORMAT_VERSION,
    serviceId,
    version,
    publishedAt: context.now.toISOString(),
  };
  transaction.create(
    context.firestore.doc(getServiceVersionPath(serviceId, version)),
    serviceVersion,
  );
  commitServiceChange(context, transaction, previous, service);
  return { serviceId, version };
}

/**
 * Validates `definition` and stores it as its service's next version. A second call with the
 * same `publicationId` returns the first result. The caller checks access.
 */
export async function publishDefinition(
  context: Context,
  definition: ServiceDefinition,
  publicationId?: string,
): Promise<Publication> {
  const references = await readReferences(context, definition.service.tenantId);
  const problems = validateServiceDefinition(definition, references);
  if (problems.length > 0) {
    throw createDefinitionError(problems);
  }
  return context.firestore.runTransaction(async transaction => {
    if (publicationId === undefined) {
      return commitVersion(context, transaction, definition);
    }
    const path = `publications/${publicationId}`;
    const earlierPublication = await readRecord(
      { ...context, transaction },
      path,
      publicationSchema,
    );
    if (earlierPublication) {
      return earlierPublication;
    }
    const publication = await commitVersion(context, transaction, definition);
    transaction.create(context.firestore.doc(path), {
      formatVersion: FORMAT_VERSION,
      ...publication,
    });
    return publication;
  });
}
