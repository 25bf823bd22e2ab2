import { IDENTITY_RECORDS } from '../../../dev/seed/identityRecords';
import { issueOtp } from '../../../functions/src/accounts/otpStore';
import { EVERYONE, OPERATORS, SIGNED_IN, createMissingAccounts } from './roles';

const SIGNING_REQUEST = {
  contentHashes: ['a'.repeat(64)],
  description: 'Sample form',
  language: 'en',
};

export function createAccountEntries(server) {
  let mobileCount = 0;
  const createMobile = () => `+91${8000000000 + mobileCount++}`;
  const createOtpProof = async mobile => ({
    mobile,
    code: (await issueOtp(await server.createContext(), mobile)).code,
  });

  return {
    requestOtp: {
      allowedRoles: EVERYONE,
      createRequest: () => ({ mobile: createMobile() }),
    },
    verifyOtp: {
      allowedRoles: EVERYONE,
      createRequest: () => createOtpProof(createMobile()),
    },
    reportCrash: {
      allowedRoles: EVERYONE,
      createRequest: () => ({
        appName: 'Arzi',
        appVersion: '1.0',
        source: 'render',
        errorName: 'TypeError',
        stackFrames: [],
        componentFrames: [],
      }),
    },
    addMobile: {
      allowedRoles: SIGNED_IN,
      createRequest: async uid =>
        createOtpProof((await server.auth.getUser(uid)).phoneNumber),
    },
    syncContacts: { allowedRoles: SIGNED_IN, createRequest: () => ({}) },
    setPushToken: {
      allowedRoles: SIGNED_IN,
      createRequest: () => ({ pushToken: 'token' }),
    },
    deleteAccount: {
      allowedRoles: ['applicant', 'stranger', 'revokedOfficial'],
      refusalCode: 'action-not-allowed',
      createRequest: () => ({}),
      cleanUp: () => createMissingAccounts(server),
    },
    verifyIdentity: {
      allowedRoles: SIGNED_IN,
      createRequest() {
        const { identityNumber, ...person } = IDENTITY_RECORDS.citizen;
        return {
          subject: 'beneficiary',
          person,
          identityNumber,
          hasConsent: true,
        };
      },
    },
    'verifyIdentity for a walk-in': {
      allowedRoles: OPERATORS,
      createRequest() {
        const { identityNumber, ...person } = IDENTITY_RECORDS.walkIn;
        return { subject: 'walkIn', person, identityNumber, hasConsent: true };
      },
    },
    startESign: {
      allowedRoles: SIGNED_IN,
      createRequest: () => SIGNING_REQUEST,
    },
    'startESign for a walk-in': {
      allowedRoles: OPERATORS,
      createRequest: () => ({ ...SIGNING_REQUEST, signerName: 'Sunita Pawar' }),
    },
    confirmESign: {
      allowedRoles: ['applicant'],
      async createRequest(uid) {
        const { signatureId } = await server.callAs(
          uid,
          'startESign',
          SIGNING_REQUEST,
        );
        return { signatureId };
      },
    },
  };
}
