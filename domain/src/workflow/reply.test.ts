import { applyReply, evaluateReply } from '.';
import {
  advanceDays,
  createWorkflowState,
  decide,
  matchCode,
} from '../../../test/support/createWorkflowState';
import {
  createField,
  createRule,
  createStep,
} from '../../../test/support/definitionBuilders';

const version = {
  fields: [
    createField('name'),
    createField('source', 'select', { options: ['salary', 'farming'] }),
    createField('acres', 'number', { required: true }),
    createField('village'),
  ],
  rules: [
    createRule('hide', 'acres', 'source != "farming"'),
    createRule('fee', '100', 'source == "farming"'),
  ],
  steps: [createStep('scrutiny', 1), createStep('decision', 2)],
  beneficiary: { nameKey: 'name' },
  identitySubject: 'beneficiary',
};
const submission = {
  data: { name: 'Asha Kulkarni', source: 'salary', village: 'Wagholi' },
  identity: { checkId: 'check1', lastDigits: '2346' },
};
const returnFields = flaggedKeys =>
  decide(createWorkflowState(version, submission), 'return', { flaggedKeys });
const reply = (state, values, comment = '') =>
  applyReply(state, { actorUid: 'citizen', comment, values });

test('a return takes the task out of the queue', () => {
  expect(returnFields(['village']).application).toMatchObject({
    status: 'query_raised',
    queueKey: null,
  });
});

test('a return refuses to flag an unknown field', () => {
  expect(() => returnFields(['caste'])).toThrow(matchCode('invalid-request'));
});

test('a reply goes back to the same step', () => {
  expect(
    reply(returnFields(['village']), { village: 'Paud' }).application,
  ).toMatchObject({
    status: 'in_process',
    currentStepId: 'scrutiny',
    assigneeRole: 'clerk',
    query: null,
  });
});

test('a reply keeps the earlier value in the history', () => {
  expect(
    reply(returnFields(['village']), { village: 'Paud' }).actions.at(-1),
  ).toMatchObject({
    formData: { village: 'Paud' },
    previousValues: { village: 'Wagholi' },
  });
});

test('a reply cannot edit a field that was not flagged', () => {
  expect(
    reply(returnFields(['village']), { village: 'Paud', name: 'Someone Else' })
      .application.data.name,
  ).toBe('Asha Kulkarni');
});

test('a field that a corrected answer reveals becomes editable', () => {
  const { serviceVersion, application } = returnFields(['source']);
  expect(
    evaluateReply(
      serviceVersion,
      application,
      { source: 'farming' },
      '2027-01-11',
    ).editableKeys,
  ).toEqual(['source', 'acres']);
});

test('a reply costs nothing, even when a fee rule now matches', () => {
  expect(
    reply(returnFields(['source']), { source: 'farming', acres: 2 }).application
      .feePaise,
  ).toBe(0);
});

test('a reply that changes nothing needs a comment', () => {
  expect(() => reply(returnFields([]), {})).toThrow(
    matchCode('comment-required'),
  );
});

test("correcting the beneficiary's name drops the identity match", () => {
  expect(
    reply(returnFields(['name']), { name: 'Usha Kulkarni' }).application,
  ).toMatchObject({ searchName: 'usha kulkarni', identity: null });
});

test('time spent waiting for the reply is recorded', () => {
  expect(
    reply(advanceDays(returnFields([]), 2), {}, 'Done').application
      .applicantWaitMs,
  ).toBe(2 * 86_400_000);
});

describe('a planned citizen step', () => {
  const confirmation = createStep('confirm', 0, {
    actor: 'citizen',
    formFields: [createField('visit', 'date', { required: true })],
  });
  const submit = () =>
    createWorkflowState({ steps: [confirmation, ...version.steps] });

  test('waits for the applicant', () => {
    expect(submit().application).toMatchObject({
      status: 'query_raised',
      query: { kind: 'step' },
    });
  });

  test('moves on with its answers', () => {
    expect(reply(submit(), { visit: '2027-01-20' }).application).toMatchObject({
      currentStepId: 'scrutiny',
      data: { visit: '2027-01-20' },
    });
  });

  test('refuses an incomplete form', () => {
    expect(() => reply(submit(), {})).toThrow(matchCode('form-invalid'));
  });
});
