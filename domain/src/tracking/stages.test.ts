import { getTrackingStage } from './stages';

const APPLICATION = {
  kind: 'service',
  status: 'in_process',
  paymentStatus: null,
  query: null,
  timeZone: 'Asia/Kolkata',
  dueDate: '2027-01-19',
};
const LAST_MINUTE_OF_DUE_DATE = new Date('2027-01-19T18:29:00Z');
const MIDNIGHT_AFTER_DUE_DATE = new Date('2027-01-19T18:30:00Z');

it.each([
  ['inProcess', {}],
  ['received', { status: 'submitted' }],
  ['paymentDue', { status: 'awaiting_payment' }],
  ['paymentFailed', { status: 'awaiting_payment', paymentStatus: 'failed' }],
  ['paymentPending', { status: 'awaiting_payment', paymentStatus: 'pending' }],
  ['question', { status: 'query_raised', query: { kind: 'return' } }],
  ['citizenStep', { status: 'query_raised', query: { kind: 'step' } }],
  ['appealPending', { kind: 'appeal', status: 'submitted' }],
  ['appealAllowed', { kind: 'appeal', status: 'delivered' }],
  ['appealDismissed', { kind: 'appeal', status: 'rejected' }],
])('is %s for %j', (expectedStage, changes) => {
  expect(
    getTrackingStage({ ...APPLICATION, ...changes }, LAST_MINUTE_OF_DUE_DATE),
  ).toBe(expectedStage);
});

it("becomes overdue at midnight in the application's time zone", () => {
  expect(getTrackingStage(APPLICATION, MIDNIGHT_AFTER_DUE_DATE)).toBe(
    'overdue',
  );
});

it('is not overdue while it waits for the applicant', () => {
  const application = { ...APPLICATION, status: 'awaiting_payment' };
  expect(getTrackingStage(application, MIDNIGHT_AFTER_DUE_DATE)).toBe(
    'paymentDue',
  );
});
