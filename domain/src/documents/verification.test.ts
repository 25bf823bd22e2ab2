import { base64urlnopad, utf8 } from '@scure/base';
import fc from 'fast-check';
import { createQrKey, signQrCode } from './qrCode';
import { verifyQrContent } from './verification';

const BASE_URL = 'https://services.example.test/mh';
const NOW = new Date('2027-01-15T06:00:00Z');
const key = createQrKey(new Uint8Array(32).fill(1));
const otherKey = createQrKey(new Uint8Array(32).fill(2));
const tenant = {
  id: 'mh',
  timeZone: 'Asia/Kolkata',
  authorityName: { en: 'Government of Maharashtra' },
  qrPublicKeys: { [key.keyId]: key.publicKey },
};
const claims = {
  tenantId: 'mh',
  documentId: 'dY3kQ9vLx2Rt7mBn4cWs8h',
  kind: 'certificate',
  applicationNumber: 'MH-INCOME-2027-0000481',
  validFrom: null,
  validUntil: '2028-01-14',
  fields: [['Name', 'आशा क्षीरसागर']],
};

function createContent(overrides = {}, signingKey = key) {
  return signQrCode(BASE_URL, { ...claims, ...overrides }, signingKey).content;
}

function verifyContent(content, now = NOW) {
  return verifyQrContent(
    content,
    async tenantId => (tenantId === tenant.id ? tenant : undefined),
    now,
  );
}

test('a signed code is valid and carries its fields', async () => {
  expect(await verifyContent(createContent())).toMatchObject({
    status: 'valid',
    document: {
      applicationNumber: 'MH-INCOME-2027-0000481',
      publicFields: [{ label: { en: 'Name' }, value: { en: 'आशा क्षीरसागर' } }],
    },
  });
});

test('a code is upcoming before its first valid day', async () => {
  const content = createContent({ validFrom: '2028-01-14' });
  expect((await verifyContent(content)).status).toBe('upcoming');
});

test('a printed code of format version 1 still verifies', async () => {
  const printedContent =
    'https://services.example.test/mh/v/WzEsIk5IVVBtTDFaIiwibWgiLCJkWTNrUTl2THgyUnQ3bUJuNGNXczhoIiwiY2VydGlmaWNhdGUiLCJNSC1JTkNPTUUtMjAyNy0wMDAwNDgxIiwiMjAyOC0wMS0xNCIsW1siTmFtZSIsIuCkhuCktuCkviDgpJXgpY3gpLfgpYDgpLDgpLjgpL7gpJfgpLAiXV1d.PGT6cSApqD5Xt8rgB710VkTQqaAkanWeAlPGeyMAR4YKKziwCrAu1jyZQrdR4cSPBhHhK8sdQm149UzSIkUqDQ';
  expect((await verifyContent(printedContent)).status).toBe('valid');
});

test('a code whose payload was edited is altered', async () => {
  const content = createContent().replace(/(?<=\/v\/)[\w-]+/, payload => {
    const json = utf8.encode(base64urlnopad.decode(payload));
    return base64urlnopad.encode(utf8.decode(json.replace('2028', '2038')));
  });
  expect(await verifyContent(content)).toEqual({
    status: 'altered',
    document: null,
  });
});

test('no change of one character leaves a code authentic', async () => {
  const content = createContent();
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: BASE_URL.length, max: content.length - 1 }),
      async index => {
        const replacement = content[index] === 'A' ? 'B' : 'A';
        const edited =
          content.slice(0, index) + replacement + content.slice(index + 1);
        expect((await verifyContent(edited)).document).toBeNull();
      },
    ),
    { seed: 1 },
  );
});

test('a code signed with an unpublished key is forged', async () => {
  const { status } = await verifyContent(createContent({}, otherKey));
  expect(status).toBe('forged');
});

test('a code of an unknown tenant is forged', async () => {
  const { status } = await verifyContent(createContent({ tenantId: 'zz' }));
  expect(status).toBe('forged');
});

test.each([
  ['2028-01-14T18:29:59Z', 'valid'],
  ['2028-01-14T18:30:00Z', 'expired'],
])('at %s a code valid until 2028-01-14 is %s', async (instant, expected) => {
  const { status } = await verifyContent(createContent(), new Date(instant));
  expect(status).toBe(expected);
});

test('a payment QR is foreign', async () => {
  const { status } = await verifyContent('upi://pay?pa=shop@example');
  expect(status).toBe('foreign');
});

test('fields of any length give a valid code within the length limit', async () => {
  const text = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(text, text), { maxLength: 5 }),
      async fields => {
        const content = createContent({ fields });
        expect(content.length - BASE_URL.length).toBeLessThanOrEqual(490);
        expect((await verifyContent(content)).status).toBe('valid');
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});
