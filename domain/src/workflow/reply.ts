import { ArziError } from '../common/errors';
import { hashContent } from '../common/hash';
import type { FormValues } from '../common/primitives';
import { normalizeSearchText } from '../common/search';
import type { ServiceVersion } from '../definitions/schema';
import {
  compileForm,
  compileStepForm,
  evaluateForm,
  type CompiledForm,
  type FormEvaluation,
} from '../forms';
import type { Application } from '../model/application';
import { isSamePerson } from '../model/proofs';
import {
  replaceValues,
  requireValidForm,
  setApplicationData,
} from './formData';
import { assignTask, completeStep } from './movement';
import {
  changeStatus,
  getToday,
  recordAction,
  requireStatus,
  updateApplication,
  type WorkflowState,
} from './state';
import { getStep } from './steps';
import { getBeneficiary } from './submission';

interface ReplyEvaluation {
  compiledForm: CompiledForm;
  /** The flagged fields, and any that a changed answer reveals or makes invalid. */
  editableKeys: string[];
  evaluation: FormEvaluation;
  /** The application's data once the reply is accepted. */
  data: FormValues;
  changedKeys: string[];
  /** If so, sign `hashFormContent(serviceId, version, data)`. */
  needsSignature: boolean;
}

/** Applies the flagged answers, then lets the reply also edit each field that they affect. */
function evaluateCorrection(
  compiledForm: CompiledForm,
  application: Application,
  inputValues: FormValues,
) {
  // Rules that depend on the date are judged as on the day of submission.
  const options = { today: application.submittedOn };
  const originalHiddenKeys = evaluateForm(
    compiledForm,
    application.data,
    options,
  ).hiddenKeys;
  let editableKeys = application.query?.fieldKeys ?? [];
  for (;;) {
    const edits = Object.entries(inputValues).filter(([key]) =>
      editableKeys.includes(key),
    );
    const evaluation = evaluateForm(
      compiledForm,
      { ...application.data, ...Object.fromEntries(edits) },
      options,
    );
    const revealedKeys = originalHiddenKeys.filter(
      key => !evaluation.hiddenKeys.includes(key),
    );
    const affectedKeys = [
      ...revealedKeys,
      ...Object.keys(evaluation.errorsByKey),
    ].map(path => path.replace(/\..*/, ''));
    if (affectedKeys.every(key => editableKeys.includes(key))) {
      return { editableKeys, evaluation };
    }
    editableKeys = [...new Set([...editableKeys, ...affectedKeys])];
  }
}

/**
 * Evaluates the answer to the open query. For a return, an absent key keeps its value, null clears it,
 * and a key that is not editable is ignored. For a planned step, `inputValues` fill the step's form.
 */
export function evaluateReply(
  serviceVersion: ServiceVersion,
  application: Application,
  inputValues: FormValues,
  today: string,
): ReplyEvaluation {
  const step =
    application.query?.kind === 'step'
      ? getStep(serviceVersion, application.currentStepId)
      : null;
  const fields = step?.formFields ?? serviceVersion.fields;
  const compiledForm = step
    ? compileStepForm(serviceVersion, step.id)
    : compileForm(serviceVersion);
  const { editableKeys, evaluation } = step
    ? {
        editableKeys: fields.map(field => field.key),
        evaluation: evaluateForm(compiledForm, inputValues, {
          today,
          contextValues: replaceValues(application.data, fields, {}),
        }),
      }
    : evaluateCorrection(compiledForm, application, inputValues);
  const data = replaceValues(
    application.data,
    fields,
    evaluation.normalizedValues,
  );
  const changedKeys = fields
    .map(field => field.key)
    .filter(
      key => hashContent([data[key]]) !== hashContent([application.data[key]]),
    );
  return {
    compiledForm,
    editableKeys,
    evaluation,
    data,
    changedKeys,
    needsSignature: serviceVersion.needsESign && changedKeys.length > 0,
  };
}

function pickValues(values: FormValues, keys: string[]): FormValues {
  return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
}

/** Follows a corrected name, and drops an identity match that no longer describes the beneficiary. */
function refreshBeneficiary(state: WorkflowState): WorkflowState {
  const { application, serviceVersion } = state;
  const beneficiary = getBeneficiary(
    serviceVersion,
    application.data,
    application.beneficiary,
  );
  const isMatchStale =
    serviceVersion.identitySubject === 'beneficiary' &&
    !isSamePerson(beneficiary, application.beneficiary);
  return updateApplication(state, {
    beneficiary,
    searchName: normalizeSearchText(beneficiary.name),
    identity: isMatchStale ? null : application.identity,
  });
}

interface Reply {
  actorUid: string;
  comment: string;
  values: FormValues;
}

/** A reply to a return goes back to the same step; one to a planned step moves on. The fee never changes. */
export function applyReply(
  initialState: WorkflowState,
  { actorUid, comment, values }: Reply,
): WorkflowState {
  requireStatus(initialState, 'query_raised');
  const { application, serviceVersion } = initialState;
  const { evaluation, data, changedKeys } = evaluateReply(
    serviceVersion,
    application,
    values,
    getToday(initialState),
  );
  requireValidForm(evaluation);
  const isReturn = application.query?.kind === 'return';
  if (isReturn && changedKeys.length === 0 && comment === '') {
    throw new ArziError(
      'comment-required',
      'A reply that changes no field needs a comment',
    );
  }
  const state = recordAction(
    refreshBeneficiary(setApplicationData(initialState, data)),
    'reply',
    {
      actorUid,
      comment,
      formData: pickValues(data, changedKeys),
      previousValues: pickValues(application.data, changedKeys),
    },
  );
  return isReturn
    ? assignTask(changeStatus(state, 'in_process'))
    : completeStep(state);
}
