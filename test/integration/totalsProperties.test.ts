import {
  applyPayment,
  applyReopening,
  applyWithdrawal,
  countCalendarDays,
  getCalendarDate,
  getAnalyticsContract,
} from '@arzi/domain';
import fc from 'fast-check';
import { enqueueJob } from '../../functions/src/jobs/jobType';
import { runJob } from '../../functions/src/jobs/runJob';
import {
  addToTotals,
  planTotalsJobs,
} from '../../functions/src/totals/totalsJob';
import { createTestServer } from '../support/createTestServer';
import {
  advanceDays,
  createWorkflowState,
  decide,
} from '../support/createWorkflowState';
import { createStep } from '../support/definitionBuilders';

const FIRST_TIME_MS = Date.parse('2027-01-01T00:00:00Z');
const HOUR_MS = 60 * 60_000;
/** Starts after the first submissions and ends after the last possible change. */
const RANGE = { startDate: '2027-01-03', endDate: '2027-01-14' };
const WHOLE_RANGE = { ...RANGE, startDate: '2027-01-01' };

const TRANSITIONS = {
  approve: state => decide(state, 'approve'),
  reject: state => decide(state, 'reject'),
  withdraw: state => applyWithdrawal(state, 'citizen'),
  reopen: applyReopening,
  pay: state => applyPayment(state, 'payment1'),
};
const OPEN_CHOICES = ['reject', 'reject', 'approve', 'withdraw'];
const CHOICES_BY_STATUS = {
  awaiting_payment: ['pay', 'pay', 'pay', 'withdraw'],
  submitted: OPEN_CHOICES,
  in_process: OPEN_CHOICES,
  rejected: ['reopen'],
};

const planArbitrary = fc.record({
  startHour: fc.nat(72),
  officeId: fc.constantFrom('mh-haveli', 'mh-mulshi', null),
  feePaise: fc.constantFrom(0, 6900),
  moves: fc.array(fc.record({ choice: fc.nat(3), delayDays: fc.nat(2) }), {
    maxLength: 4,
    size: 'max',
  }),
});

/** The states that an application passes through. */
function runPlan({ startHour, officeId, feePaise, moves }, id) {
  const states = [
    createWorkflowState(
      { steps: [createStep('decision', 1)], slaDays: 2 },
      { id, feePaise },
      new Date(FIRST_TIME_MS + startHour * HOUR_MS),
    ),
  ];
  for (const { choice, delayDays } of moves) {
    const state = states.at(-1);
    const choices = CHOICES_BY_STATUS[state.application.status];
    if (choices) {
      states.push(
        TRANSITIONS[choices[choice % choices.length]](
          advanceDays(state, delayDays),
        ),
      );
    }
  }
  return states.map(state => ({
    ...state,
    application: { ...state.application, officeId },
  }));
}

/** Runs each job twice at once and once more later, in the order that `sortKeys` gives. */
async function runJobsRepeatedly(histories, sortKeys) {
  const jobs = histories.flatMap(states =>
    states.flatMap((state, index) =>
      planTotalsJobs({
        ...state,
        before: states[index - 1]?.application ?? null,
      }),
    ),
  );
  const context = await server.createContext();
  const batch = server.firestore.batch();
  jobs.forEach(job => enqueueJob(context, batch, job));
  await batch.commit();
  const shuffledJobs = jobs
    .map((job, index) => ({ id: job.id, sortKey: sortKeys[index] }))
    .sort((first, second) => first.sortKey - second.sortKey);
  const deliverJob = ({ id }) => runJob(server, [addToTotals], id);
  for (const job of shuffledJobs) {
    await Promise.all([deliverJob(job), deliverJob(job)]);
  }
  await Promise.all(shuffledJobs.map(deliverJob));
}

function countOpenAtEndOf(date, histories) {
  return histories.filter(states => {
    const state = states.findLast(
      ({ now }) => getCalendarDate(now, 'Asia/Kolkata') <= date,
    );
    return state?.application.decision === null;
  }).length;
}

function recountTotals(histories) {
  const finalStates = histories.map(states => states.at(-1));
  const countActions = type =>
    finalStates
      .flatMap(state => state.actions)
      .filter(action => action.type === type).length;
  const decided = histories
    .flat()
    .map(state => state.application)
    .filter(({ status }) => status === 'approved' || status === 'rejected');
  const sum = values => values.reduce((total, value) => total + value, 0);
  return {
    received: histories.length + countActions('reopen'),
    disposed: decided.length + countActions('withdraw'),
    approved: countActions('approve'),
    rejected: countActions('reject'),
    decidedOnTime: decided.filter(
      ({ decision, dueDate }) => decision.on <= dueDate,
    ).length,
    decisionDays: sum(
      decided.map(({ submittedOn, decision }) =>
        countCalendarDays(submittedOn, decision.on),
      ),
    ),
    feesPaise: 6900 * countActions('pay'),
  };
}

const server = createTestServer();
const SAMPLES = fc
  .sample(
    fc.record({
      plans: fc.array(planArbitrary, { minLength: 5, maxLength: 8 }),
      sortKeys: fc.array(fc.nat(), { minLength: 40, maxLength: 40 }),
    }),
    { seed: 20270111, numRuns: 5 },
  )
  .map(({ plans, sortKeys }, sampleIndex) => ({
    sortKeys,
    histories: plans.map((plan, index) =>
      runPlan(plan, `sample${sampleIndex}-${index}`),
    ),
  }));

function getAnalytics(range) {
  return server.call('mh-admin', getAnalyticsContract, {
    scope: { departmentIds: ['mh-revenue'] },
    range,
  });
}

beforeAll(() => server.seedCatalogue());
afterAll(() => server.stop());

test.each(['withdraw', 'reopen', 'pay'])(
  'the samples include the action %s',
  type => {
    const actions = SAMPLES.flatMap(sample => sample.histories).flatMap(
      states => states.at(-1).actions,
    );

    expect(actions.map(action => action.type)).toContain(type);
  },
);

describe.each(SAMPLES)(
  'sample %# after duplicated and reordered jobs',
  ({ histories, sortKeys }) => {
    let days;
    beforeAll(async () => {
      await server.deleteCollection('dailyTotals');
      await runJobsRepeatedly(histories, sortKeys);
      ({ days } = await getAnalytics(RANGE));
    });

    test('opening + received − disposed is the recounted closing on every day', () => {
      expect(
        days.map(day => day.opening + day.received - day.disposed),
      ).toEqual(days.map(day => countOpenAtEndOf(day.date, histories)));
    });

    test('each day opens with the closing of the day before', () => {
      expect(days.map(day => day.opening)).toEqual([
        countOpenAtEndOf('2027-01-02', histories),
        ...days.slice(0, -1).map(day => day.closing),
      ]);
    });

    test('the totals equal a recount from the applications', async () => {
      expect((await getAnalytics(WHOLE_RANGE)).totals).toMatchObject(
        recountTotals(histories),
      );
    });
  },
);
