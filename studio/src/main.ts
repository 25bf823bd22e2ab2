import './app/configureZod';
import type { FirebaseOptions } from 'firebase/app';
import { renderStudio } from './app/renderStudio';
import { createStudioClient } from './services/createStudioClient';

/** Defined by functions/buildProduction.ts. Null when app-settings.json is missing. */
declare const FIREBASE_OPTIONS: FirebaseOptions | null;

renderStudio(FIREBASE_OPTIONS && createStudioClient(FIREBASE_OPTIONS));
