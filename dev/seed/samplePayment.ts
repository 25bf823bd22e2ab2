import { randomUUID } from 'node:crypto';
import { applyPayment, type Application } from '@arzi/domain';
import { changeApplication } from '../../functions/src/applications/workflowStore';
import type { Context } from '../../functions/src/core/context';

export function paySampleApplication(
  context: Context,
  application: Application,
): Promise<Application> {
  return changeApplication(context, application.id, state =>
    applyPayment(state, randomUUID()),
  );
}
