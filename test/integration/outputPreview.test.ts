import { renderOutputPreviewContract } from '@arzi/domain/src/studio';
import { getLogin } from '../../dev/seed/logins';
import { createTestServer } from '../support/createTestServer';
import { createDefinition } from '../support/definitionBuilders';
import { readPdfText } from '../support/inspectPdf';

const server = createTestServer();

beforeAll(async () => {
  await server.seedCatalogue();
  await server.createLogin({
    ...getLogin('mh-designer'),
    uid: 'health-designer',
    email: 'health-designer@example.test',
    mobile: '+919100000001',
    grants: [{ role: 'designer', departmentId: 'mh-health', officeId: null }],
  });
});
afterAll(() => server.stop());

function renderPreview(
  uid,
  outputTemplate = 'Permit for {{ beneficiary.name }}',
) {
  const { service, content } = createDefinition();
  return server.call(uid, renderOutputPreviewContract, {
    definitionJson: JSON.stringify({
      service: { ...service, departmentId: 'mh-revenue' },
      content: { ...content, outputTemplate },
    }),
    language: 'en',
  });
}

it('renders the template with sample data', async () => {
  const { pdfBase64 } = await renderPreview('mh-designer');

  expect(readPdfText(Buffer.from(pdfBase64, 'base64'))).toContain(
    'Permit for [',
  );
});

it('refuses an unknown placeholder', async () => {
  await expect(
    renderPreview('mh-designer', '{{ unknown }}'),
  ).rejects.toMatchObject({ code: 'definition-invalid' });
});

it.each(['health-designer', 'tn-designer', 'mh-clerk', 'citizen'])(
  'refuses %s',
  async uid => {
    await expect(renderPreview(uid)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  },
);
