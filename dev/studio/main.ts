import '../../studio/src/app/configureZod';
import { createStudioClient } from '../../studio/src/services/createStudioClient';
import { renderStudio } from '../../studio/src/app/renderStudio';
import { connectEmulators } from '../app/connectEmulators';
import { PROJECT_ID, type Ports } from '../emulators/settings';

/** Defined by buildDevelopmentStudio.ts. */
declare const EMULATOR_PORTS: Ports;

const client = createStudioClient({
  projectId: PROJECT_ID,
  apiKey: 'emulator',
});
connectEmulators(client, EMULATOR_PORTS);
renderStudio(client);
