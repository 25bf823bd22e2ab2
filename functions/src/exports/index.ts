import type { Feature } from '../core/feature';
import { createExportStepHandler } from './exportStep';
import { resumeExport, startExport } from './startExport';

export const exportsFeature: Feature = {
  callables: [startExport, resumeExport],
  jobHandlers: [createExportStepHandler()],
};
