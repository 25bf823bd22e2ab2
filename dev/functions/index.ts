import { FUNCTIONS_REGION } from '@arzi/domain';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import { createLazyServer } from '../../functions/src/core/createServer';
import { createFunctions } from '../../functions/src/createFunctions';
import { serveCommand } from '../commands/serveCommand';
import { createDevProviders } from './createDevProviders';
import { serveESignSandbox } from './serveESignSandbox';
import { servePaymentSandbox } from './servePaymentSandbox';

const getServer = createLazyServer(initializeApp, createDevProviders);
const options = { region: FUNCTIONS_REGION, timeoutSeconds: 540 };

module.exports = {
  ...createFunctions(getServer),
  eSignSandbox: onRequest(options, (request, response) =>
    serveESignSandbox(getServer().firestore, request, response),
  ),
  paymentSandbox: onRequest(options, (request, response) =>
    servePaymentSandbox(getServer().firestore, request, response),
  ),
  runDevCommand: onRequest(options, (request, response) =>
    serveCommand(getServer(), request, response),
  ),
};
