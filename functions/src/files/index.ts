import type { Feature } from '../core/feature';
import { cleanUpFiles } from './cleanUpFiles';
import { downloadRoute } from './downloadRoute';
import { uploadRoute } from './uploadRoute';

export const filesFeature: Feature = {
  routes: [uploadRoute, downloadRoute],
  scheduledTasks: [
    { name: 'cleanUpFiles', schedule: 'every 1 hours', run: cleanUpFiles },
  ],
};
