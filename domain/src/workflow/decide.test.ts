import {
  applyPayment,
  applyWithdrawal,
  listAllowedActions,
  listUpcomingSteps,
} from '.';
import {
  createOfficial,
  createWorkflowState,
  decide,
  matchCode,
} from '../../../test/support/createWorkflowState';
import {
  createField,
  createRule,
  createStep,
} from '../../../test/support/definitionBuilders';

const steps = [
  createStep('scrutiny', 1, { formFields: [createField('finding', 'number')] }),
  createStep('inspection', 2, { role: 'inspector' }),
  createStep('decision', 3, { role: 'tehsildar' }),
];
const submit = (submission = {}) => createWorkflowState({ steps }, submission);
const reachLastStep = () => decide(decide(submit(), 'forward'), 'forward');

describe('submission', () => {
  test('puts a no-fee application in the first queue as submitted', () => {
    expect(submit().application).toMatchObject({
      status: 'submitted',
      queueKey: 'mh/mh-revenue/-/clerk',
    });
  });

  test('keeps an unpaid application out of every queue', () => {
    expect(submit({ feePaise: 6900 }).application).toMatchObject({
      status: 'awaiting_payment',
      queueKey: null,
    });
  });

  test('starts the first step on payment', () => {
    expect(
      applyPayment(submit({ feePaise: 6900 }), 'payment1').application,
    ).toMatchObject({ status: 'in_process', currentStepId: 'scrutiny' });
  });

  test("dates the application in the tenant's time zone", () => {
    const { application } = createWorkflowState(
      { steps, slaDays: 5 },
      {},
      new Date('2026-12-31T18:30:00Z'),
    );
    expect(application).toMatchObject({
      submittedOn: '2027-01-01',
      dueDate: '2027-01-06',
    });
  });

  test('approves a service that has no steps', () => {
    expect(createWorkflowState({ steps: [] }).application.status).toBe(
      'approved',
    );
  });
});

describe("an official's action", () => {
  test('Forward moves the task to the next role', () => {
    expect(decide(submit(), 'forward').application).toMatchObject({
      status: 'in_process',
      assigneeRole: 'inspector',
      completedStepIds: ['scrutiny'],
    });
  });

  test.each(['approve', 'reject'])(
    '%s is refused before the last official step',
    action => {
      expect(() => decide(submit(), action)).toThrow(
        matchCode('action-not-allowed'),
      );
    },
  );

  test('a step may list its own actions', () => {
    const state = createWorkflowState({
      steps: [{ ...steps[0], actions: ['forward', 'reject'] }, steps[2]],
    });
    expect(listAllowedActions(state.serviceVersion, state.application)).toEqual(
      ['forward', 'reject'],
    );
  });

  test.each(['return', 'reject'])('%s needs a comment', action => {
    expect(() => decide(reachLastStep(), action, { comment: '' })).toThrow(
      matchCode('comment-required'),
    );
  });

  test('the comment and form of a Forward stay internal', () => {
    const state = decide(submit(), 'forward', {
      comment: 'Looks forged',
      formData: { finding: '१२' },
    });
    expect(state.actions.at(-1)).toMatchObject({
      comment: '',
      formData: {},
      note: { comment: 'Looks forged', formData: { finding: 12 } },
    });
  });

  test('an invalid official form is refused', () => {
    expect(() =>
      decide(submit(), 'forward', { formData: { finding: 'many' } }),
    ).toThrow(matchCode('form-invalid'));
  });

  test('Send back returns the task to an earlier official', () => {
    expect(
      decide(reachLastStep(), 'sendBack', { targetStepId: 'scrutiny' })
        .application,
    ).toMatchObject({ assigneeRole: 'clerk', completedStepIds: [] });
  });

  test('Send back refuses a step that has not been completed', () => {
    expect(() =>
      decide(decide(submit(), 'forward'), 'sendBack', {
        targetStepId: 'decision',
      }),
    ).toThrow(matchCode('action-not-allowed'));
  });

  test('another role of the office is refused', () => {
    expect(() =>
      decide(submit(), 'forward', { staff: createOfficial('tehsildar') }),
    ).toThrow(matchCode('permission-denied'));
  });

  test.each([
    ['they submitted', { submittedByUid: 'clerk' }, {}],
    ['is theirs', { applicantUid: 'clerk' }, {}],
    [
      'names their mobile number',
      { applicantUid: null },
      { contact: '+919000000001' },
    ],
  ])(
    'nobody acts on an application that %s',
    (_title, submission, staffOverrides) => {
      expect(() =>
        decide(submit(submission), 'forward', {
          staff: createOfficial('clerk', staffOverrides),
        }),
      ).toThrow(matchCode('conflict-of-interest'));
    },
  );

  test('a decided application cannot be withdrawn', () => {
    expect(() =>
      applyWithdrawal(decide(reachLastStep(), 'approve'), 'citizen'),
    ).toThrow(matchCode('action-not-allowed'));
  });
});

describe('routes', () => {
  const fields = [createField('workers', 'number')];
  const rules = [
    createRule('route', 'decision', 'workers < 10', { fromStepId: 'scrutiny' }),
  ];
  const submitWorkers = workers =>
    createWorkflowState({ steps, fields, rules }, { data: { workers } });

  test.each([
    [9, 'decision'],
    [10, 'inspection'],
  ])('%i workers go to %s', (workers, expectedStepId) => {
    expect(
      decide(submitWorkers(workers), 'forward').application.currentStepId,
    ).toBe(expectedStepId);
  });

  test("can read an official's finding", () => {
    const state = createWorkflowState({
      steps,
      rules: [createRule('route', 'decision', 'finding == 0')],
    });
    expect(
      decide(state, 'forward', { formData: { finding: 0 } }).application
        .currentStepId,
    ).toBe('decision');
  });

  test('leave a skipped step out of the upcoming ones', () => {
    const { serviceVersion, application } = submitWorkers(9);
    expect(
      listUpcomingSteps(serviceVersion, application).map(step => step.id),
    ).toEqual(['decision']);
  });
});

describe('an automatic step', () => {
  const decisions = [
    { when: 'age < 60', action: 'reject', reason: { en: 'Under 60' } },
    { when: 'age >= 80', action: 'approve' },
  ];
  const submitAge = age =>
    createWorkflowState(
      {
        fields: [createField('age', 'number')],
        steps: [
          createStep('check', 0, { actor: 'automatic', decisions }),
          ...steps,
        ],
      },
      { data: { age } },
    ).application;

  test('rejects with its reason', () => {
    expect(submitAge(59).decision).toMatchObject({
      outcome: 'rejected',
      comment: 'Under 60',
    });
  });

  test('approves on a match', () => {
    expect(submitAge(80).status).toBe('approved');
  });

  test('moves on when nothing matches', () => {
    expect(submitAge(70).currentStepId).toBe('scrutiny');
  });
});
