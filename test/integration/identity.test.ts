import {
  MAX_OPERATOR_IDENTITY_MISMATCHES,
  submitApplicationContract,
  verifyIdentityContract,
} from '@arzi/domain';
import { IDENTITY_RECORDS } from '../../dev/seed/identityRecords';
import { createCitizen } from '../support/createCitizen';
import { createTestServer } from '../support/createTestServer';

const DAY_MS = 24 * 60 * 60_000;
const WRONG_NUMBER = '567856785670';
const mismatch = { identityNumber: WRONG_NUMBER };

const server = createTestServer();
let uid;
beforeAll(() => server.seedCatalogue());
beforeEach(async () => {
  server.advanceTime(3 * DAY_MS);
  ({ uid } = await createCitizen(server));
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

function verify(overrides = {}, callerUid = uid) {
  const { identityNumber, ...person } = IDENTITY_RECORDS.citizen;
  return server.call(callerUid, verifyIdentityContract, {
    subject: 'self',
    person,
    identityNumber,
    hasConsent: true,
    ...overrides,
  });
}

function verifyWalkIn(overrides = {}, callerUid = 'mh-operator') {
  const { identityNumber, ...person } = {
    ...IDENTITY_RECORDS.walkIn,
    ...overrides,
  };
  return verify({ subject: 'walkIn', person, identityNumber }, callerUid);
}

async function repeatCall(callCount, call) {
  const results = [];
  for (let index = 0; index < callCount; index += 1) {
    results.push(await call(index));
  }
  return results;
}

async function submitIncomeApplication(identityCheckId) {
  const { request } = await server.createSubmitRequest({
    serviceId: 'mh-income',
    uid,
  });
  return server.call(uid, submitApplicationContract, {
    ...request,
    identityCheckId,
  });
}

describe('a match', () => {
  test('verifies the profile', async () => {
    const { check } = await verify();

    expect(await server.readDocument(`users/${uid}`)).toMatchObject({
      identityVerified: true,
      identityCheckId: check.checkId,
      identityLastDigits: '2346',
    });
  });

  test('accepts grouped Devanagari digits', async () => {
    expect((await verify({ identityNumber: '२३४१ २३४१ २३४६' })).outcome).toBe(
      'matched',
    );
  });

  test("of a beneficiary leaves the account holder's profile unverified", async () => {
    const { identityNumber, ...person } = IDENTITY_RECORDS.walkIn;
    const { outcome } = await verify({
      subject: 'beneficiary',
      person,
      identityNumber,
    });

    expect(outcome).toBe('matched');
    expect(await server.readDocument(`users/${uid}`)).not.toHaveProperty(
      'identityVerified',
    );
  });

  test('admits an identity-required submit', async () => {
    const { check } = await verify();
    const { application } = await submitIncomeApplication(check.checkId);

    expect(application.identity.lastDigits).toBe('2346');
  });

  test('does not give back a used attempt', async () => {
    await verify(mismatch);
    await verify();

    expect((await verify(mismatch)).attemptsLeft).toBe(1);
  });
});

test('refuses a check without consent', async () => {
  await expect(verify({ hasConsent: false })).rejects.toMatchObject({
    code: 'invalid-request',
  });
});

describe('the attempt limit', () => {
  test('counts down, then blocks for 24 hours', async () => {
    const { now } = await server.createContext();

    expect(await repeatCall(3, () => verify(mismatch))).toEqual([
      { outcome: 'not_matched', attemptsLeft: 2 },
      { outcome: 'not_matched', attemptsLeft: 1 },
      {
        outcome: 'blocked',
        retryAt: new Date(now.getTime() + DAY_MS).toISOString(),
      },
    ]);
  });

  test('rejects a fourth check within 24 hours, even a correct one', async () => {
    await repeatCall(3, () => verify(mismatch));
    server.advanceTime(DAY_MS - 1);

    expect((await verify()).outcome).toBe('blocked');
  });

  test('allows a check after 24 hours', async () => {
    await repeatCall(3, () => verify(mismatch));
    server.advanceTime(DAY_MS);

    expect((await verify()).outcome).toBe('matched');
  });

  test('blocks an identity-required submit, despite an earlier match', async () => {
    const { check } = await verify();
    await repeatCall(3, () => verify(mismatch));

    await expect(submitIncomeApplication(check.checkId)).rejects.toMatchObject({
      code: 'identity-blocked',
    });
  });

  test('leaves other services open', async () => {
    await repeatCall(3, () => verify(mismatch));

    expect(
      (await server.createApplication({ serviceId: 'mh-birth', uid }))
        .applicantUid,
    ).toBe(uid);
  });

  test('does not count a number that fails its checksum', async () => {
    await expect(
      verify({ identityNumber: '234123412345' }),
    ).rejects.toMatchObject({ code: 'identity-number-invalid' });

    expect((await verify(mismatch)).attemptsLeft).toBe(2);
  });

  test('does not count an unavailable provider', async () => {
    await server.setOutage('identity', true);
    const outageResult = await verify(mismatch);
    await server.setOutage('identity', false);

    expect(outageResult).toEqual({ outcome: 'unavailable' });
    expect((await verify(mismatch)).attemptsLeft).toBe(2);
  });

  test('lets three of eight concurrent attempts reach the provider', async () => {
    const match = jest.spyOn(server.providers.identity, 'match');
    await Promise.allSettled(Array.from({ length: 8 }, () => verify(mismatch)));

    expect(match).toHaveBeenCalledTimes(3);
  });
});

describe('a walk-in', () => {
  test('can be checked only by an operator', async () => {
    await expect(verifyWalkIn({}, uid)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('who is blocked does not block the next one', async () => {
    await repeatCall(3, () =>
      verifyWalkIn({ ...mismatch, name: 'Earlier Visitor' }),
    );

    expect((await verifyWalkIn()).outcome).toBe('matched');
  });

  test('gains no attempt by a change of number', async () => {
    await repeatCall(3, () => verifyWalkIn(mismatch));

    expect((await verifyWalkIn()).outcome).toBe('blocked');
  });

  test('gains no attempt by a change of name', async () => {
    await repeatCall(3, index => verifyWalkIn({ name: `Visitor ${index}` }));

    expect((await verifyWalkIn()).outcome).toBe('blocked');
  });

  test("is blocked at the operator's daily cap", async () => {
    const at = (await server.createContext()).now.toISOString();
    await server.mergeDocument('identityAttempts/mh-operator', {
      formatVersion: 1,
      attempts: Array.from(
        { length: MAX_OPERATOR_IDENTITY_MISMATCHES - 1 },
        (_, index) => ({
          id: `attempt${index}`,
          counterKeys: ['operator'],
          status: 'mismatched',
          at,
        }),
      ),
    });
    await verifyWalkIn({ ...mismatch, name: 'Earlier Visitor' });

    expect((await verifyWalkIn()).outcome).toBe('blocked');
  });
});
