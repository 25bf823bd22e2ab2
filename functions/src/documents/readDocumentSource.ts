import {
  departmentSchema,
  getCalendarDate,
  isEntitlement,
  officeSchema,
  signatureSchema,
  tenantSchema,
  type DocumentKind,
  type WorkflowState,
} from '@arzi/domain';
import { deriveClaimCode } from '../applications/claimCode';
import type { Context } from '../core/context';
import { requireRecord } from '../core/records';
import { readPayment } from '../payments/paymentStore';
import type { IssueRequest } from './documentJobs';
import type { DocumentSource } from './documentSource';

function getOutputKind(state: WorkflowState): DocumentKind {
  const { kind, decision } = state.application;
  return kind === 'appeal' || decision?.outcome === 'rejected'
    ? 'order'
    : (state.serviceVersion.output?.kind ?? 'certificate');
}

export async function readDocumentSource(
  context: Context,
  state: WorkflowState,
  { purpose, changedAt }: IssueRequest,
): Promise<DocumentSource> {
  const { application, serviceVersion, officialData } = state;
  const { tenantId, departmentId, officeId, decision, paymentId } = application;
  const kind = purpose === 'output' ? getOutputKind(state) : purpose;
  const signatureId = isEntitlement(kind) ? decision?.signatureId : null;

  const [tenant, department, office, signature, payment] = await Promise.all([
    requireRecord(context, `tenants/${tenantId}`, tenantSchema),
    requireRecord(context, `departments/${departmentId}`, departmentSchema),
    officeId
      ? requireRecord(context, `offices/${officeId}`, officeSchema)
      : null,
    signatureId
      ? requireRecord(context, `signatures/${signatureId}`, signatureSchema)
      : null,
    kind === 'receipt' && paymentId ? readPayment(context, paymentId) : null,
  ]);
  return {
    kind,
    issuedOn: getCalendarDate(new Date(changedAt), application.timeZone),
    tenant,
    department,
    office,
    content: serviceVersion,
    application,
    values: { ...application.data, ...officialData },
    claimCode: deriveClaimCode(context, application),
    paymentReference: payment?.gatewayRef,
    eSignerName: signature?.signerName ?? null,
  };
}
