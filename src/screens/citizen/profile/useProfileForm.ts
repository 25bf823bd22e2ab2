import {
  ArziError,
  createProfileChanges,
  FORMAT_VERSION,
  parseTypedDate,
  personSchema,
  type Gender,
} from '@arzi/domain';
import { useForm } from 'react-hook-form';
import {
  useAction,
  useIsOnline,
  usePreferences,
  useServices,
  useSession,
} from '../../../hooks';

export interface ProfileValues {
  name: string;
  /** As typed, day first. */
  dob: string;
  gender: Gender | null;
}

export function useProfileForm() {
  const { uid, profile } = useSession();
  const { language } = usePreferences();
  const { database } = useServices();
  const isOnline = useIsOnline();
  const form = useForm<ProfileValues>({
    defaultValues: {
      name: profile?.name ?? '',
      dob: profile?.dob?.split('-').reverse().join('/') ?? '',
      gender: profile?.gender ?? null,
    },
  });

  const save = useAction(async (values: ProfileValues) => {
    // An offline write would live only in memory, and be lost with the process.
    if (!isOnline) {
      throw new ArziError('offline', 'Saving a profile needs a connection');
    }
    const person = personSchema.parse({
      ...values,
      dob: parseTypedDate(values.dob),
    });
    await database.mergeDocument(`users/${uid}`, {
      formatVersion: FORMAT_VERSION,
      uid,
      language,
      ...createProfileChanges(profile, person),
    });
    return true;
  });

  return { form, save };
}
