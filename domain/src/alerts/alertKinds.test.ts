import { findServiceAlertKind, listApplicantAlertKinds } from './alertKinds';

const createStage = (status, details = {}) =>
  status && { kind: 'service', query: null, status, ...details };

test.each([
  [null, 'submitted', ['submit'], ['submitted']],
  [null, 'awaiting_payment', ['submit'], ['paymentDue']],
  ['awaiting_payment', 'in_process', ['pay'], ['paid']],
  ['awaiting_payment', 'approved', ['pay', 'approve'], ['paid', 'approved']],
  ['submitted', 'in_process', ['forward'], ['inProcess']],
  ['in_process', 'in_process', ['forward'], []],
  ['in_process', 'in_process', ['escalate'], ['escalated']],
  ['in_process', 'query_raised', ['return'], ['queryRaised']],
  ['query_raised', 'in_process', ['reply'], ['replyReceived']],
  ['in_process', 'rejected', ['reject'], ['rejected']],
  ['rejected', 'rejected', ['appeal'], []],
  ['rejected', 'in_process', ['reopen'], ['reopened']],
  ['approved', 'delivered', ['deliver'], ['delivered']],
  ['delivered', 'delivered', ['handover'], []],
  ['in_process', 'withdrawn', ['withdraw'], ['withdrawn']],
])(
  '%s to %s by %j tells the applicant %j',
  (before, after, actionTypes, expectedKinds) => {
    expect(
      listApplicantAlertKinds(
        createStage(before),
        createStage(after),
        actionTypes,
      ),
    ).toEqual(expectedKinds);
  },
);

test.each([
  [null, 'submitted', 'appealFiled'],
  ['submitted', 'approved', 'appealAllowed'],
  ['submitted', 'rejected', 'appealDismissed'],
])('an appeal going from %s to %s is %s', (before, after, expectedKind) => {
  expect(
    listApplicantAlertKinds(
      createStage(before),
      createStage(after, { kind: 'appeal' }),
      [],
    ),
  ).toEqual([expectedKind]);
});

test('a reply that leads to a citizen step announces that step', () => {
  const after = createStage('query_raised', { query: { kind: 'step' } });

  expect(
    listApplicantAlertKinds(createStage('query_raised'), after, ['reply']),
  ).toEqual(['replyReceived', 'stepWaiting']);
});

test.each([
  [{}, { currentVersion: 2 }, 'serviceUpdated'],
  [{}, { currentVersion: 2, feePaise: 5000 }, 'feeChanged'],
  [{}, { active: false }, 'serviceClosed'],
  [{ active: false }, {}, 'serviceReopened'],
  [{ active: false }, { active: false, currentVersion: 2 }, null],
  [{}, {}, null],
])('a service going from %j to %j is %s', (before, after, expectedKind) => {
  const service = { active: true, currentVersion: 1, feePaise: 0 };

  expect(
    findServiceAlertKind({ ...service, ...before }, { ...service, ...after }),
  ).toBe(expectedKind);
});
