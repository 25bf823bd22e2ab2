import { deleteAccountContract } from '@arzi/domain';
import { z } from 'zod';
import type { AccountScope } from '../stores/accountScope';
import { useAction } from './useAction';
import { useAccountScope } from './useAppCore';

/** A local file is named `[<kind>-]<id>.<extension>`. */
function getFileId(fileName: string) {
  return fileName.replace(/^[a-z]+-|\.[a-z]+$/g, '');
}

/** All accounts share one directory, so an account's files are those that its records mention. */
async function removeAccountFiles({ storage, dependencies }: AccountScope) {
  const { files } = dependencies.device;
  const keys = await storage.listKeys();
  const values = await Promise.all(
    keys.map(key => storage.read(key, z.unknown())),
  );
  const storedText = JSON.stringify(values);
  const ownedNames = (await files.listNames()).filter(name =>
    storedText.includes(getFileId(name)),
  );
  await Promise.all(ownedNames.map(name => files.removeFile(name)));
}

/** Deletes the account on the server, then everything of it on this phone. */
export function useDeleteAccount(onDeleted: () => void) {
  const scope = useAccountScope();
  const { services, storage } = scope;
  return useAction(async () => {
    await services.callables.call(deleteAccountContract, {});
    await services.auth.signOut();
    await removeAccountFiles(scope);
    await storage.destroy();
    onDeleted();
  });
}
