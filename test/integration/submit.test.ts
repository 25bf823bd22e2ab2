import { submitApplicationContract } from '@arzi/domain';
import { START_TIME, createTestServer } from '../support/createTestServer';

const server = createTestServer();
beforeAll(() => server.seedCatalogue());
afterEach(() => server.setTime(START_TIME));
afterAll(() => server.stop());

async function submit(options, requestOverrides = {}) {
  const { uid, request } = await server.createSubmitRequest(options);
  return server.call(uid, submitApplicationContract, {
    ...request,
    ...requestOverrides,
  });
}

const listApplications = serviceId =>
  server.listDocuments({
    collection: 'applications',
    filters: [['serviceId', '==', serviceId]],
  });

test('200 concurrent submits get 200 consecutive numbers', async () => {
  const { uid, request } = await server.createSubmitRequest({
    serviceId: 'mh-death',
  });
  const indexes = Array.from({ length: 200 }, (_, index) => index + 1);

  const responses = await Promise.all(
    indexes.map(index =>
      server.call(uid, submitApplicationContract, {
        ...request,
        idempotencyKey: `concurrent-${index}`,
      }),
    ),
  );

  expect(responses.map(({ application }) => application.number).sort()).toEqual(
    indexes.map(index => `MH-DEATH-2027-${String(index).padStart(7, '0')}`),
  );
}, 240_000);

test('a replayed submit gives one application with the same number', async () => {
  const { uid, request } = await server.createSubmitRequest({
    serviceId: 'tn-nativity',
  });
  const send = () => server.call(uid, submitApplicationContract, request);

  const responses = [...(await Promise.all([send(), send()])), await send()];

  const [application, ...duplicates] = await listApplications('tn-nativity');
  expect(duplicates).toEqual([]);
  expect(responses.map(response => response.application.number)).toEqual(
    Array(3).fill(application.number),
  );
});

test("the sequence restarts at the new year in the tenant's time zone", async () => {
  await submit({ serviceId: 'mh-birth' });
  server.setTime('2027-12-31T18:30:00Z');

  expect((await submit({ serviceId: 'mh-birth' })).application.number).toBe(
    'MH-BIRTH-2028-0000001',
  );
});

test('an empty required field creates nothing', async () => {
  await expect(
    submit({ serviceId: 'mh-water', values: { fullName: ' ' } }),
  ).rejects.toMatchObject({
    code: 'form-invalid',
    details: { errorsByKey: { fullName: { code: 'required' } } },
  });
  expect(await listApplications('mh-water')).toEqual([]);
});

test('a field value routes the application to its office', async () => {
  const { application } = await submit({
    serviceId: 'mh-birth',
    values: { taluka: 'mulshi' },
  });
  expect(application.queueKey).toBe('mh/mh-health/mh-mulshi/registrar');
});

test('the form names the beneficiary', async () => {
  const { application } = await submit({
    serviceId: 'mh-birth',
    values: { childName: 'Ira Kulkarni' },
  });
  expect(application).toMatchObject({
    applicantName: 'Asha Kulkarni',
    beneficiary: { name: 'Ira Kulkarni' },
  });
});

test('a hidden value is not stored', async () => {
  const { application } = await submit({
    serviceId: 'mh-income',
    values: { source: 'business', farmIncome: 5000 },
  });
  expect(application.data).not.toHaveProperty('farmIncome');
});

test("a different fee is refused with the server's fee", async () => {
  await expect(
    submit({ serviceId: 'mh-income' }, { expectedFeePaise: 0 }),
  ).rejects.toMatchObject({ code: 'fee-changed', details: { feePaise: 6900 } });
});

test('different hidden fields are refused with the affected keys', async () => {
  await expect(
    submit({ serviceId: 'mh-birth' }, { expectedHiddenKeys: ['fatherName'] }),
  ).rejects.toMatchObject({
    code: 'form-mismatch',
    details: { fieldKeys: ['fatherName'] },
  });
});

test.each([
  ['a retired version', 'mh-domicile', { version: 1 }, 'version-retired'],
  [
    'an online submit of a kiosk-only service',
    'mh-caste',
    { mode: 'online' },
    'mode-not-allowed',
  ],
  [
    'a kiosk submit by a citizen',
    'mh-birth',
    { mode: 'kiosk' },
    'permission-denied',
  ],
  [
    'a missing identity match',
    'mh-income',
    { identityCheckId: null },
    'identity-required',
  ],
  [
    'a missing signature',
    'mh-income',
    { signatureId: null },
    'signature-required',
  ],
  [
    'unanswered eligibility questions',
    'mh-senior',
    { eligibilityAnswers: {} },
    'not-eligible',
  ],
  [
    'an oversized request',
    'mh-birth',
    { values: { address: 'a'.repeat(600_000) } },
    'limit-exceeded',
  ],
])('refuses %s', async (_title, serviceId, requestOverrides, code) => {
  await expect(submit({ serviceId }, requestOverrides)).rejects.toMatchObject({
    code,
  });
});

test('an edit after signing invalidates the signature', async () => {
  const { uid, request } = await server.createSubmitRequest({
    serviceId: 'mh-income',
  });
  const values = { ...request.values, village: 'Another village' };

  await expect(
    server.call(uid, submitApplicationContract, { ...request, values }),
  ).rejects.toMatchObject({ code: 'signature-required' });
});

test("refuses another account's file", async () => {
  const { request } = await server.createSubmitRequest({
    serviceId: 'mh-birth',
    uid: 'citizen2',
  });

  await expect(
    server.call('citizen', submitApplicationContract, request),
  ).rejects.toMatchObject({ code: 'file-missing' });
});

test("an operator cannot attach an earlier walk-in's file", async () => {
  const { uid, request } = await server.createSubmitRequest({
    serviceId: 'mh-birth',
    isWalkIn: true,
  });
  await server.call(uid, submitApplicationContract, request);

  await expect(
    server.call(uid, submitApplicationContract, {
      ...request,
      idempotencyKey: 'second-walk-in',
    }),
  ).rejects.toMatchObject({ code: 'file-missing' });
});

test('an operator of another tenant is refused', async () => {
  await expect(
    submit({ serviceId: 'mh-birth', isWalkIn: true, uid: 'tn-operator' }),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});
