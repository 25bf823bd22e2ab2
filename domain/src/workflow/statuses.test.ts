import fc from 'fast-check';
import {
  FINISHED_STATUSES,
  WITH_OFFICE_STATUSES,
  applyDelivery,
  applyEscalation,
  applyPayment,
  applyReopening,
  applyReply,
  applyWithdrawal,
  canChangeStatus,
} from '.';
import {
  advanceDays,
  createWorkflowState,
  decide,
} from '../../../test/support/createWorkflowState';
import { createStep } from '../../../test/support/definitionBuilders';
import { ArziError } from '../common/errors';
import { applicationSchema } from '../model/application';

const version = {
  steps: [createStep('scrutiny', 1), createStep('decision', 2)],
  escalation: { role: 'senior' },
};
const TRANSITIONS = [
  ...['forward', 'return', 'approve', 'reject'].map(
    action => state => decide(state, action),
  ),
  state => decide(state, 'sendBack', { targetStepId: 'scrutiny' }),
  state => applyPayment(state, 'payment1'),
  state =>
    applyReply(state, { actorUid: 'citizen', comment: 'Done', values: {} }),
  state => applyWithdrawal(state, 'citizen'),
  state => applyEscalation(advanceDays(state, 8)),
  applyDelivery,
  applyReopening,
];

/** Checks `check(before, after)` on every accepted transition of random sequences. */
function checkTransitions(check) {
  const property = fc.property(
    fc.constantFrom(0, 6900),
    fc.array(fc.constantFrom(...TRANSITIONS), { maxLength: 30, size: 'max' }),
    (feePaise, transitions) => {
      let state = createWorkflowState(version, { feePaise });
      for (const transition of transitions) {
        const before = state.application;
        try {
          state = transition(state);
        } catch (error) {
          if (!(error instanceof ArziError)) {
            throw error;
          }
        }
        check(before, state.application);
      }
    },
  );
  fc.assert(property, { seed: 20270111, numRuns: 200 });
}

test('the status changes only as the table allows', () => {
  checkTransitions((before, after) =>
    expect(
      before.status === after.status ||
        canChangeStatus(before.status, after.status),
    ).toBe(true),
  );
});

test('an application is in a queue exactly while an office has it', () => {
  checkTransitions((_before, after) =>
    expect(after.queueKey !== null).toBe(
      WITH_OFFICE_STATUSES.includes(after.status),
    ),
  );
});

test('an application has a decision exactly when it is finished', () => {
  checkTransitions((_before, after) =>
    expect(after.decision !== null).toBe(
      FINISHED_STATUSES.includes(after.status),
    ),
  );
});

test('every state fits the stored format', () => {
  checkTransitions((_before, after) =>
    expect(applicationSchema.safeParse(after).error).toBeUndefined(),
  );
});
