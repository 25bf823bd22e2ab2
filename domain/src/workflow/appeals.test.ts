import { applyEscalation, applyReopening, findAppealRight } from '.';
import {
  advanceDays,
  createOfficial,
  createWorkflowState,
  decide,
} from '../../../test/support/createWorkflowState';
import { createStep } from '../../../test/support/definitionBuilders';

const version = {
  steps: [createStep('decision', 1)],
  slaDays: 7,
  appeal: { role: 'senior', slaDays: 30 },
  escalation: { role: 'senior' },
};
const findReason = ({ serviceVersion, application, now }) =>
  findAppealRight(serviceVersion, application, now)?.reason ?? null;

test.each([
  [30, 'rejection'],
  [31, null],
])(
  '%i days after a rejection the appeal reason is %s',
  (dayCount, expectedReason) => {
    expect(
      findReason(
        advanceDays(decide(createWorkflowState(version), 'reject'), dayCount),
      ),
    ).toBe(expectedReason);
  },
);

test.each([
  [7, null],
  [8, 'delay'],
  [37, 'delay'],
  [38, null],
])(
  '%i days into a 7-day deadline the appeal reason is %s',
  (dayCount, expectedReason) => {
    expect(
      findReason(advanceDays(createWorkflowState(version), dayCount)),
    ).toBe(expectedReason);
  },
);

test('an unpaid application cannot be appealed for delay', () => {
  expect(
    findReason(advanceDays(createWorkflowState(version, { feePaise: 100 }), 8)),
  ).toBeNull();
});

test('reopening returns a rejection to the step that rejected it', () => {
  expect(
    applyReopening(decide(createWorkflowState(version), 'reject')).application,
  ).toMatchObject({
    status: 'in_process',
    currentStepId: 'decision',
    decision: null,
  });
});

describe('escalation', () => {
  const escalateAfter = dayCount =>
    applyEscalation(advanceDays(createWorkflowState(version), dayCount));

  test('does not happen on the due date', () => {
    expect(escalateAfter(7).application.escalatedAt).toBeNull();
  });

  test('lets the senior role decide', () => {
    expect(
      decide(escalateAfter(8), 'approve', { staff: createOfficial('senior') })
        .application.decision.actorRole,
    ).toBe('senior');
  });

  test("keeps the official's expectedRevision valid", () => {
    expect(escalateAfter(8).application.revision).toBe(
      createWorkflowState(version).application.revision,
    );
  });
});
