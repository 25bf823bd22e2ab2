import {
  addMobileContract,
  deleteAccountContract,
  requestOtpContract,
  syncContactsContract,
  verifyOtpContract,
} from '@arzi/domain';
import { getLogin } from '../../dev/seed/logins';
import { saveFile } from '../../functions/src/files/fileStore';
import { createTestServer } from '../support/createTestServer';

const MOBILE = '+919812345678';
const MINUTE_MS = 60_000;

let server;
beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.stop());

async function requestCode(mobile = MOBILE) {
  await server.call(null, requestOtpContract, { mobile });
  const messages = await server.listMessages({ recipient: MOBILE });
  return messages.at(-1).text.match(/\d{6}/)[0];
}

function verifyCode(code) {
  return server.call(null, verifyOtpContract, { mobile: MOBILE, code });
}

function getOtherCode(code) {
  return code === '000000' ? '111111' : '000000';
}

async function listOutcomes(callCount, call) {
  const results = await Promise.allSettled(
    Array.from({ length: callCount }, call),
  );
  return results.map(result => result.reason?.code ?? 'accepted');
}

function countOutcomes(outcomes, expectedOutcome) {
  return outcomes.filter(outcome => outcome === expectedOutcome).length;
}

describe('requestOtp', () => {
  it('stores neither the code nor the number', async () => {
    const code = await requestCode();
    const storedText = JSON.stringify(
      await server.listDocuments({ collection: 'otps' }),
    );
    expect(storedText).not.toContain(`"${code}"`);
    expect(storedText).not.toContain(MOBILE.slice(3));
  });

  it('accepts a number in Devanagari digits', async () => {
    expect(await requestCode('९८१२३ ४५६७८')).toMatch(/^\d{6}$/);
  });

  it('refuses text that is not a mobile number', async () => {
    await expect(requestCode('12345')).rejects.toMatchObject({
      code: 'invalid-request',
    });
  });

  it('refuses a sixth request within a sliding hour, with the retry time', async () => {
    server.setTime('2027-01-11T05:50:00.000Z');
    await listOutcomes(5, () => requestCode());
    server.advanceTime(59 * MINUTE_MS);
    await expect(requestCode()).rejects.toMatchObject({
      code: 'rate-limited',
      details: { retryAt: '2027-01-11T06:50:00.000Z' },
    });
  });

  it('accepts a request again after the hour', async () => {
    await listOutcomes(5, () => requestCode());
    server.advanceTime(60 * MINUTE_MS);
    expect(await requestCode()).toMatch(/^\d{6}$/);
  });

  it('accepts five of twelve concurrent requests', async () => {
    const outcomes = await listOutcomes(12, () => requestCode());
    expect(countOutcomes(outcomes, 'accepted')).toBe(5);
    expect(countOutcomes(outcomes, 'rate-limited')).toBe(7);
  });

  it('reports an SMS outage', async () => {
    await server.setOutage('sms', true);
    await expect(requestCode()).rejects.toMatchObject({
      code: 'provider-unavailable',
    });
  });
});

describe('verifyOtp', () => {
  it('creates an account whose profile has the number', async () => {
    await verifyCode(await requestCode());
    const { uid } = await server.auth.getUserByPhoneNumber(MOBILE);
    expect(await server.readDocument(`users/${uid}`)).toMatchObject({
      mobile: MOBILE,
    });
  });

  it('returns a token for the existing account, with no claims', async () => {
    await server.auth.createUser({ uid: 'existing', phoneNumber: MOBILE });
    const { customToken } = await verifyCode(await requestCode());
    const payload = JSON.parse(
      Buffer.from(customToken.split('.')[1], 'base64url').toString(),
    );
    expect([payload.uid, payload.claims]).toEqual(['existing', undefined]);
  });

  it('accepts a code in Devanagari digits', async () => {
    const code = (await requestCode()).replace(
      /\d/g,
      digit => '०१२३४५६७८९'[digit],
    );
    expect(await verifyCode(code)).toHaveProperty('customToken');
  });

  it('refuses a code after five minutes', async () => {
    const code = await requestCode();
    server.advanceTime(5 * MINUTE_MS);
    await expect(verifyCode(code)).rejects.toMatchObject({
      code: 'otp-expired',
    });
  });

  it('refuses the correct code after five incorrect ones', async () => {
    const code = await requestCode();
    await listOutcomes(5, () => verifyCode(getOtherCode(code)));
    await expect(verifyCode(code)).rejects.toMatchObject({
      code: 'otp-attempts-exhausted',
    });
  });

  it('answers only five of twelve concurrent guesses', async () => {
    const code = await requestCode();
    const outcomes = await listOutcomes(12, () =>
      verifyCode(getOtherCode(code)),
    );
    expect(countOutcomes(outcomes, 'otp-incorrect')).toBe(5);
  });

  it('accepts one of six concurrent uses of a code', async () => {
    const code = await requestCode();
    const outcomes = await listOutcomes(6, () => verifyCode(code));
    expect(countOutcomes(outcomes, 'accepted')).toBe(1);
  });
});

describe('an e-mail account', () => {
  const uid = 'emailAccount';
  beforeEach(() => server.auth.createUser({ uid, email: 'asha@example.test' }));

  async function addMobile() {
    return server.call(uid, addMobileContract, {
      mobile: MOBILE,
      code: await requestCode(),
    });
  }

  it('adds a verified mobile number', async () => {
    await addMobile();
    expect((await server.auth.getUserByPhoneNumber(MOBILE)).uid).toBe(uid);
  });

  it('cannot take the number of another account', async () => {
    await server.auth.createUser({ phoneNumber: MOBILE });
    await expect(addMobile()).rejects.toMatchObject({ code: 'mobile-in-use' });
  });

  it.each([
    [false, null],
    [true, 'asha@example.test'],
  ])(
    'with emailVerified %s has profile e-mail %s',
    async (emailVerified, email) => {
      await server.auth.updateUser(uid, { emailVerified });
      await server.call(uid, syncContactsContract, {});
      expect(await server.readDocument(`users/${uid}`)).toMatchObject({
        email,
      });
    },
  );
});

describe('deleteAccount', () => {
  const uid = 'citizen';
  const deleteAccount = () => server.call(uid, deleteAccountContract, {});
  beforeEach(() => server.auth.createUser({ uid }));

  async function saveAnnexure(id, applicationIds) {
    const file = {
      id,
      applicationIds,
      purpose: 'annexure',
      ownerUid: uid,
      name: 'proof.pdf',
      contentType: 'application/pdf',
    };
    await saveFile(await server.createContext(), file, Buffer.from(id));
  }

  it('removes the Auth user', async () => {
    await deleteAccount();
    await expect(server.auth.getUser(uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it.each([`users/${uid}`, `users/${uid}/drafts/first`])(
    'removes %s',
    async path => {
      await server.mergeDocument(path, { uid });
      await deleteAccount();
      expect(await server.readDocument(path)).toBeNull();
    },
  );

  it('keeps only the files that an application references', async () => {
    await saveAnnexure('unused', []);
    await saveAnnexure('submitted', ['application']);
    await deleteAccount();
    expect(await server.listDocuments({ collection: 'files' })).toMatchObject([
      { id: 'submitted' },
    ]);
    expect(await server.listDocuments({ collection: 'chunks' })).toHaveLength(
      1,
    );
  });

  it('refuses an account with staff grants', async () => {
    await server.createLogin(getLogin('mh-operator'));
    await expect(
      server.call('mh-operator', deleteAccountContract, {}),
    ).rejects.toMatchObject({
      code: 'action-not-allowed',
    });
  });
});
