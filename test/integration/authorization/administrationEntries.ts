import { randomUUID } from 'node:crypto';
import { getLogin } from '../../../dev/seed/logins';
import {
  TICKET_DEFINITION,
  createTicketApplications,
} from '../../support/ticketService';

/** These endpoints name no tenant, and act on the caller's own. */
const TENANT_ADMINS = ['tenantAdmin', 'otherTenantAdmin'];

export function createAdministrationEntries(server) {
  const definitionJson = JSON.stringify({
    ...TICKET_DEFINITION,
    service: { ...TICKET_DEFINITION.service, slug: 'second-sample' },
  });
  const createDesignerEntry = request => ({
    allowedRoles: ['designer'],
    createRequest: () => request,
  });

  return {
    publishServiceVersion: createDesignerEntry({
      idempotencyKey: randomUUID(),
      definitionJson,
    }),
    renderOutputPreview: createDesignerEntry({
      definitionJson,
      language: 'en',
    }),
    setServiceActive: createDesignerEntry({
      serviceId: 'mh-senior',
      active: false,
    }),
    countAffectedDrafts: createDesignerEntry({ serviceId: 'mh-sample' }),
    setStaffRoles: {
      allowedRoles: ['tenantAdmin'],
      // The grant's department does not exist in the other tenant.
      refusalCode: 'invalid-request',
      createRequest() {
        const { email, grants } = getLogin('mh-registrar');
        return { contact: email, grants };
      },
    },
    updateTenantSettings: {
      allowedRoles: TENANT_ADMINS,
      createRequest: uid =>
        server.readDocument(`tenants/${getLogin(uid).tenantId}`),
    },
    saveTenantMember: {
      allowedRoles: TENANT_ADMINS,
      createRequest: () => ({
        collection: 'offices',
        record: { slug: 'sample', name: { en: 'Sample office' } },
      }),
    },
    listFailedJobs: { allowedRoles: TENANT_ADMINS, createRequest: () => ({}) },
    retryJob: {
      allowedRoles: ['tenantAdmin'],
      refusalCode: 'not-found',
      async createRequest() {
        const { id } = await createTicketApplications(server).createSubmitted();
        const jobId = `issueDocument_${id}_1_ack`;
        await server.mergeDocument(`jobs/${jobId}`, { status: 'failed' });
        return { jobId };
      },
    },
  };
}
