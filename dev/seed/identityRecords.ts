import type { IdentityClaim } from '../../functions/src/providers/identity';

/** The only people whom the fake identity provider knows. */
export const IDENTITY_RECORDS = {
  citizen: {
    name: 'Asha Kulkarni',
    dob: '1988-03-14',
    gender: 'female',
    identityNumber: '234123412346',
  },
  walkIn: {
    name: 'Sunita Pawar',
    dob: '1975-07-02',
    gender: 'female',
    identityNumber: '987654321012',
  },
} satisfies Record<string, IdentityClaim>;
