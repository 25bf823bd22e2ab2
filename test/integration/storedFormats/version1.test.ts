// The fixtures are what format version 1 stored. Never regenerate them: every release must open them.
import { randomUUID } from 'node:crypto';
import {
  actionSchema,
  applicationSchema,
  decideApplicationContract,
  departmentSchema,
  documentSchema,
  fileManifestSchema,
  noteSchema,
  officeSchema,
  officialDataSchema,
  serviceSchema,
  serviceVersionSchema,
  tenantSchema,
  verifyDocumentContract,
} from '@arzi/domain';
import { publishServiceVersionContract } from '@arzi/domain/src/authoring';
import { getLogin } from '../../../dev/seed/logins';
import { readIssuedDocument } from '../../../dev/seed/sampleDocuments';
import { createTestServer } from '../../support/createTestServer';
import { createTarget } from '../../support/ticketService';
import definition from './definition.v1.json';
import recordsByPath from './records.v1.json';

const SCHEMAS_BY_COLLECTION = {
  tenants: tenantSchema,
  departments: departmentSchema,
  offices: officeSchema,
  services: serviceSchema,
  versions: serviceVersionSchema,
  applications: applicationSchema,
  actions: actionSchema,
  notes: noteSchema,
  officialData: officialDataSchema,
  documents: documentSchema,
  files: fileManifestSchema,
};
let server;

function listFixtures(collection) {
  return Object.entries(recordsByPath)
    .filter(([path]) => path.split('/').at(-2) === collection)
    .map(([, record]) => record);
}

test.each(Object.entries(SCHEMAS_BY_COLLECTION))(
  'a record of %s parses with nothing lost',
  (collection, schema) => {
    const [record] = listFixtures(collection);

    expect(schema.parse(record)).toMatchObject(record);
  },
);

describe('on a server that holds the records', () => {
  beforeEach(async () => {
    server = createTestServer();
    await Promise.all([
      ...Object.entries(recordsByPath).map(([path, record]) =>
        server.mergeDocument(path, record),
      ),
      ...['citizen', 'mh-clerk', 'mh-designer'].map(uid =>
        server.createLogin(getLogin(uid)),
      ),
    ]);
  });
  afterEach(() => server.stop());

  test('an issued QR code verifies', async () => {
    const [{ qrPayload }] = listFixtures('documents');

    const { status } = await server.call(null, verifyDocumentContract, {
      qrContent: qrPayload,
    });

    expect(status).toBe('valid');
  });

  test('an open application is approved and gets its document', async () => {
    const application = listFixtures('applications').find(
      ({ status }) => status === 'submitted',
    );

    await server.call('mh-clerk', decideApplicationContract, {
      ...createTarget(application),
      action: 'approve',
    });

    expect(await readIssuedDocument(server, application.id)).toMatchObject({
      applicationNumber: application.number,
    });
  });

  test('the number sequence continues', async () => {
    const { number } = await server.createApplication({
      serviceId: 'mh-sample',
    });

    expect(number).toBe('MH-SAMPLE-2027-0000003');
  });

  test('an exported definition is published', async () => {
    const publication = await server.call(
      'mh-designer',
      publishServiceVersionContract,
      {
        idempotencyKey: randomUUID(),
        definitionJson: JSON.stringify(definition),
      },
    );

    expect(publication).toEqual({ serviceId: 'mh-sample', version: 2 });
  });
});
