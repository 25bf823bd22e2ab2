import { createAuthService } from '../../../src/services/authService';
import { createCallableService } from '../../../src/services/callableService';
import { createDatabaseService } from '../../../src/services/databaseService';
import type { FirebaseClient } from '../../../src/services/firebaseClient';
import { createCatalogueService } from './catalogueService';
import { createDraftService } from './draftService';

export function createServices(client: FirebaseClient) {
  const database = createDatabaseService(client.firestore);
  return {
    auth: createAuthService(client.auth),
    call: createCallableService(client.functions).call,
    catalogue: createCatalogueService(database),
    drafts: createDraftService(database),
  };
}

export type Services = ReturnType<typeof createServices>;
