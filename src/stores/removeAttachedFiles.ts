import {
  getLocalFileName,
  listAttachedFiles,
  type FormValues,
} from '@arzi/domain';
import type { AccountScope } from './accountScope';

/** Removes the phone's copies of the files in `values`, once the server has accepted them. */
export async function removeAttachedFiles(
  scope: AccountScope,
  values: FormValues = {},
) {
  const { files } = scope.dependencies.device;
  await Promise.all(
    listAttachedFiles(values).map(file =>
      files.removeFile(getLocalFileName(file)),
    ),
  );
}
