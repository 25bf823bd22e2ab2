import {
  applicationSchema,
  createApplicationGroupQuery,
  fileRefSchema,
  getServiceVersionPath,
  type Application,
  type EarlierAnswers,
  type FileRef,
} from '@arzi/domain';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getReuseKeyStore } from '../stores/reuseKeyStore';
import { useAccountStore, useIsOnline } from './useAppCore';
import { useLiveQuery } from './useLiveQuery';
import { useSession } from './useSession';

const getVersionPath = ({ serviceId, version }: Application) =>
  getServiceVersionPath(serviceId, version);

/** The newest file of each reuse key. */
function indexFiles(earlierAnswers: EarlierAnswers[]) {
  const filesByReuseKey: Record<
    string,
    { file: FileRef; application: Application }
  > = {};
  for (const { application, valuesByReuseKey } of earlierAnswers) {
    for (const [reuseKey, value] of Object.entries(valuesByReuseKey)) {
      const file = fileRefSchema.safeParse(value).data;
      if (file) {
        filesByReuseKey[reuseKey] ??= { file, application };
      }
    }
  }
  return filesByReuseKey;
}

/** The reusable answers of the account holder's latest 20 applications, newest first. */
export function useEarlierAnswers() {
  const { uid } = useSession();
  const isOnline = useIsOnline();
  const { store, loadReuseKeys } = useAccountStore(getReuseKeyStore);
  const reuseKeysByPath = useStore(store);
  const { data, isLoading } = useLiveQuery(
    createApplicationGroupQuery(uid, 'all'),
    applicationSchema,
  );

  useEffect(() => {
    new Set(data?.map(getVersionPath)).forEach(loadReuseKeys);
  }, [data, isOnline, loadReuseKeys]);

  return useMemo(() => {
    const applications = data ?? [];
    const earlierAnswers = applications
      // An operator uploaded the files of a claimed application, so they cannot be attached again.
      .filter(({ kind, mode }) => kind === 'service' && mode === 'online')
      .map(application => ({
        application,
        valuesByReuseKey: Object.fromEntries(
          Object.entries(
            reuseKeysByPath[getVersionPath(application)] ?? {},
          ).map(([key, reuseKey]) => [reuseKey, application.data[key]]),
        ),
      }));
    return {
      applications,
      earlierAnswers,
      filesByReuseKey: indexFiles(earlierAnswers),
      isLoading:
        isLoading ||
        applications.some(
          application => !(getVersionPath(application) in reuseKeysByPath),
        ),
    };
  }, [data, isLoading, reuseKeysByPath]);
}
