import type { ParsedRequestOf } from '../common/contract';
import { ArziError } from '../common/errors';
import type { ServiceVersion } from '../definitions/schema';
import { compileForm, evaluateForm, type FormEvaluation } from '../forms';
import type { Mode, Service } from '../model/catalogue';
import type { submitApplicationContract } from './contracts';
import { requireValidForm } from './formData';
import { findFailedEligibility, listDeliveryModes } from './submission';

export type SubmitRequest = ParsedRequestOf<typeof submitApplicationContract>;

export function requireOpenService(
  service: Service,
  request: SubmitRequest,
): void {
  if (!service.active) {
    throw new ArziError(
      'service-inactive',
      `Service ${service.id} is not active`,
    );
  }
  if (request.version !== service.currentVersion) {
    const { currentVersion } = service;
    throw new ArziError(
      'version-retired',
      `version ${request.version} is not the current version ${currentVersion}`,
      { currentVersion },
    );
  }
  if (!service.modes.includes(request.mode)) {
    throw new ArziError(
      'mode-not-allowed',
      `mode ${request.mode} is not one of ${service.modes.join(', ')}`,
    );
  }
}

export function chooseDeliveryMode(
  serviceVersion: ServiceVersion,
  requestedMode: Mode | null | undefined,
): Mode {
  const offeredModes = listDeliveryModes(serviceVersion);
  const deliveryMode = offeredModes.find(
    mode => mode === (requestedMode ?? mode),
  );
  if (deliveryMode === undefined) {
    throw new ArziError(
      'mode-not-allowed',
      `deliveryMode ${requestedMode} is not one of ${offeredModes.join(', ')}`,
    );
  }
  return deliveryMode;
}

/** Runs the rules again, and refuses when the result is not what the applicant saw. */
export function evaluateSubmission(
  serviceVersion: ServiceVersion,
  request: SubmitRequest,
  today: string,
): FormEvaluation {
  const failedQuestion = findFailedEligibility(
    serviceVersion,
    request.eligibilityAnswers ?? {},
  );
  if (failedQuestion !== undefined) {
    throw new ArziError(
      'not-eligible',
      `eligibilityAnswers does not pass question ${failedQuestion.id}`,
    );
  }
  const evaluation = evaluateForm(compileForm(serviceVersion), request.values, {
    today,
  });
  requireValidForm(evaluation);
  const { hiddenKeys, feePaise, feeLines } = evaluation;
  const fieldKeys = [...hiddenKeys, ...request.expectedHiddenKeys].filter(
    key =>
      hiddenKeys.includes(key) !== request.expectedHiddenKeys.includes(key),
  );
  if (fieldKeys.length > 0) {
    throw new ArziError(
      'form-mismatch',
      `expectedHiddenKeys differs from the server's result in ${fieldKeys.join(', ')}`,
      { fieldKeys },
    );
  }
  if (feePaise !== request.expectedFeePaise) {
    throw new ArziError(
      'fee-changed',
      `expectedFeePaise ${request.expectedFeePaise} does not match feePaise ${feePaise}`,
      { feePaise, feeLines },
    );
  }
  return evaluation;
}
