import { isSamePerson } from '@arzi/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { IdentityProvider } from '../../functions/src/providers/identity';
import { IDENTITY_RECORDS } from '../seed/identityRecords';
import { requireAvailable } from './fakeState';

export function createFakeIdentity(firestore: Firestore): IdentityProvider {
  return {
    async match(claim, idempotencyKey) {
      await requireAvailable(firestore, 'identity');
      const isMatch = Object.values(IDENTITY_RECORDS).some(
        record =>
          record.identityNumber === claim.identityNumber &&
          isSamePerson(record, claim),
      );
      return {
        result: isMatch ? 'matched' : 'not_matched',
        reference: `sandbox-${idempotencyKey}`,
      };
    },
  };
}
