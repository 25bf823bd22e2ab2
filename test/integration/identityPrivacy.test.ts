import { consoleLines } from '../support/recordConsole';
import { ArziError, verifyIdentityContract } from '@arzi/domain';
import { IDENTITY_RECORDS } from '../../dev/seed/identityRecords';
import { createCitizen } from '../support/createCitizen';
import { createTestServer } from '../support/createTestServer';
import { dumpFirestore } from '../support/dumpFirestore';

const { identityNumber, ...person } = IDENTITY_RECORDS.citizen;

const server = createTestServer();
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

async function verify(overrides = {}) {
  const { uid } = await createCitizen(server);
  return server.call(uid, verifyIdentityContract, {
    subject: 'self',
    person,
    identityNumber,
    hasConsent: true,
    ...overrides,
  });
}

test('neither a match nor a mismatch stores the full number', async () => {
  await verify();
  await verify({ person: { ...person, name: 'Usha Kulkarni' } });

  const dump = await dumpFirestore(server.firestore);
  expect(dump).toContain('"lastDigits":"2346"');
  expect(dump).toContain('"status":"mismatched"');
  expect(dump).not.toContain(identityNumber);
});

test("a provider's error that quotes the number is logged without it", async () => {
  jest
    .spyOn(server.providers.identity, 'match')
    .mockRejectedValue(
      new ArziError('provider-unavailable', `Unknown ${identityNumber}`),
    );
  await verify();

  const log = consoleLines.join('\n');
  expect(log).toContain('provider-unavailable');
  expect(log).not.toContain(identityNumber);
});

test('a refusal does not quote the number', async () => {
  const error = await verify({ identityNumber: `${identityNumber}0` }).catch(
    cause => cause,
  );

  expect(error.code).toBe('identity-number-invalid');
  expect(error.message).not.toContain(identityNumber);
});
