import {
  ArziError,
  createBeneficiariesQuery,
  FORMAT_VERSION,
  getBeneficiaryPath,
  savedBeneficiarySchema,
  type Person,
} from '@arzi/domain';
import { useDevice, useIsOnline, useServices } from './useAppCore';
import { useLiveQuery } from './useLiveQuery';
import { useSession } from './useSession';

/** The people for whom the account holder applies. */
export function useBeneficiaries() {
  const { uid } = useSession();
  const { database } = useServices();
  const { createId } = useDevice();
  const isOnline = useIsOnline();
  const beneficiaries = useLiveQuery(
    createBeneficiariesQuery(uid),
    savedBeneficiarySchema,
    { pageSize: Infinity },
  );

  // An offline write would live only in memory, and be lost with the process.
  function requireConnection() {
    if (!isOnline) {
      throw new ArziError('offline', 'A beneficiary write needs a connection');
    }
  }

  return {
    beneficiaries,
    async saveBeneficiary({ name, dob, gender }: Person, id = createId()) {
      requireConnection();
      await database.mergeDocument(getBeneficiaryPath(uid, id), {
        formatVersion: FORMAT_VERSION,
        id,
        name,
        dob,
        gender,
      });
    },
    async removeBeneficiary(id: string) {
      requireConnection();
      await database.deleteDocument(getBeneficiaryPath(uid, id));
    },
  };
}
