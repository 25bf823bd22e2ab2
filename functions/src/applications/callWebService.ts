import {
  ArziError,
  applyManualTakeover,
  applyWebServiceReply,
  endpointSchema,
  getStep,
  type WorkflowState,
} from '@arzi/domain';
import { getProperty } from 'dot-prop';
import type { Context } from '../core/context';
import { requireRecord } from '../core/records';
import { handleJob } from '../jobs/jobType';
import { callWebServiceJob } from './workflowJobs';
import { changeApplication, readWorkflowState } from './workflowStore';

async function requestStepValues(
  context: Context,
  { application, serviceVersion, officialData }: WorkflowState,
  idempotencyKey: string,
) {
  const { id: stepId, webService } = getStep(
    serviceVersion,
    application.currentStepId,
  );
  const endpoint =
    webService &&
    (await requireRecord(
      context,
      `endpoints/${webService.endpointId}`,
      endpointSchema,
    ));
  if (webService === undefined || endpoint?.tenantId !== application.tenantId) {
    throw new ArziError(
      'not-found',
      `Step ${stepId} has no endpoint that tenant ${application.tenantId} registered`,
    );
  }
  const values = { ...application.data, ...officialData };
  const body = Object.fromEntries(
    Object.entries(webService.request).map(([property, fieldKey]) => [
      property,
      values[fieldKey] ?? null,
    ]),
  );
  const reply = await context.providers.webService.post(
    endpoint.url,
    body,
    idempotencyKey,
  );
  return Object.fromEntries(
    Object.entries(webService.response).map(([fieldKey, path]) => [
      fieldKey,
      getProperty(reply, path),
    ]),
  );
}

/** The revision check skips an application that was withdrawn, or completed by an earlier attempt. */
export const callWebService = handleJob(callWebServiceJob, {
  maxAttempts: 3,
  async run(context, { applicationId, revision }) {
    const calledState = await readWorkflowState(context, applicationId);
    if (calledState.application.revision === revision) {
      const stepValues = await requestStepValues(
        context,
        calledState,
        context.jobId,
      );
      await changeApplication(context, applicationId, state =>
        state.application.revision === revision
          ? applyWebServiceReply(state, stepValues)
          : state,
      );
    }
  },
  async onExhausted(context, { applicationId, revision }) {
    await changeApplication(context, applicationId, state =>
      state.application.revision === revision
        ? applyManualTakeover(state)
        : state,
    );
  },
});
