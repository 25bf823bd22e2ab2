import { idSchema, type DataExport } from '@arzi/domain';
import { z } from 'zod';
import { createJobRequest, defineJobType } from '../jobs/jobType';

export const exportStepJob = defineJobType(
  'runExportStep',
  z.object({ exportId: idSchema }),
);

export function createExportStepJob({ id, tenantId, stepIndex }: DataExport) {
  return createJobRequest(exportStepJob, {
    key: `${id}_${stepIndex}`,
    tenantId,
    payload: { exportId: id },
  });
}
