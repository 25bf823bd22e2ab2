import type { AppDependencies } from '../app/dependencies';
import { createAuthService } from './authService';
import { createCallableService } from './callableService';
import { createDatabaseService } from './databaseService';
import { createFileService } from './fileService';

export type Services = ReturnType<typeof createServices>;

export function createServices(dependencies: AppDependencies) {
  const auth = createAuthService(dependencies.auth);
  return {
    auth,
    callables: createCallableService(dependencies.functions),
    database: createDatabaseService(dependencies.firestore),
    files: createFileService(
      dependencies.webUrl,
      dependencies.device.files,
      auth.getIdToken,
    ),
  };
}
