import { randomUUID } from 'node:crypto';

const SCOPE = { departmentIds: ['mh-revenue'] };
const EXPORT_REQUEST = {
  idempotencyKey: randomUUID(),
  subject: { kind: 'complete', serviceId: 'mh-sample' },
  language: 'en',
};

function createAdminEntry(request) {
  return { allowedRoles: ['admin'], createRequest: () => request };
}

export function createReportEntries(server) {
  return {
    getPendency: createAdminEntry({ scope: SCOPE }),
    getAnalytics: createAdminEntry({
      scope: SCOPE,
      range: { startDate: '2027-01-05', endDate: '2027-01-11' },
    }),
    getServiceReportPage: createAdminEntry({
      serviceId: 'mh-income',
      reportId: 'by-source',
      language: 'en',
      maxRowCount: 10,
    }),
    startExport: createAdminEntry(EXPORT_REQUEST),
    'startExport of a report': createAdminEntry({
      ...EXPORT_REQUEST,
      idempotencyKey: randomUUID(),
      subject: { kind: 'pendency', scope: SCOPE },
    }),
    resumeExport: {
      allowedRoles: ['admin'],
      createRequest: uid => server.callAs(uid, 'startExport', EXPORT_REQUEST),
    },
  };
}
