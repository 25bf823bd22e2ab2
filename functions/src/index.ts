import { initializeApp } from 'firebase-admin/app';
import { defineJsonSecret } from 'firebase-functions/params';
import { createLazyServer } from './core/createServer';
import { createFunctions } from './createFunctions';
import {
  createProductionProviders,
  settingsSchema,
} from './providers/production';

const settingsSecret = defineJsonSecret('ARZI_SETTINGS');
const getServer = createLazyServer(initializeApp, firestore =>
  createProductionProviders(
    settingsSchema.parse(settingsSecret.value()),
    firestore,
  ),
);

// The functions' names come from their contracts, so they cannot be static exports.
module.exports = createFunctions(getServer, [settingsSecret]);
