import { submitFeedbackContract } from '@arzi/domain';
import { createTestServer } from '../support/createTestServer';

const HOUR_MS = 60 * 60_000;
const server = createTestServer();

beforeAll(() => server.seedCatalogue());
afterEach(() => server.setOutage('all', false));
afterAll(() => server.stop());

function createDecidedApplication(serviceId = 'mh-birth') {
  return server.createApplication({ serviceId, until: 'decided' });
}

function submitFeedback(applicationId, rating = 4, uid = 'citizen') {
  return server.call(uid, submitFeedbackContract, {
    applicationId,
    rating,
    comment: ' Quick and clear. ',
  });
}

function listAssessments({ number }) {
  return server.listMessages({ provider: 'assessment', recipient: number });
}

it('stores the rating with its service', async () => {
  const { id } = await createDecidedApplication();
  await submitFeedback(id);
  expect(await server.readDocument(`feedback/${id}`)).toMatchObject({
    serviceId: 'mh-birth',
    rating: 4,
    comment: 'Quick and clear.',
  });
});

it('counts a repeated request once in the daily totals', async () => {
  const { id } = await createDecidedApplication('mh-death');
  await Promise.all([submitFeedback(id), submitFeedback(id)]);
  await server.runJobs();
  const totals = await server.listDocuments({
    collection: 'dailyTotals',
    filters: [['serviceId', '==', 'mh-death']],
  });
  expect(totals).toMatchObject([
    { counts: { feedbackCount: 1, ratingSum: 4 } },
  ]);
});

it('refuses a second, different rating', async () => {
  const { id } = await createDecidedApplication();
  await submitFeedback(id, 4);
  await expect(submitFeedback(id, 1)).rejects.toMatchObject({
    code: 'already-exists',
  });
});

it('refuses feedback before a decision', async () => {
  const { id } = await server.createApplication({ serviceId: 'mh-birth' });
  await expect(submitFeedback(id)).rejects.toMatchObject({
    code: 'action-not-allowed',
  });
});

it.each(['citizen2', 'mh-registrar'])('refuses feedback from %s', async uid => {
  const { id } = await createDecidedApplication();
  await expect(submitFeedback(id, 5, uid)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

it.each([0, 6, 2.5])('refuses rating %d', async rating => {
  const { id } = await createDecidedApplication();
  await expect(submitFeedback(id, rating)).rejects.toMatchObject({
    code: 'invalid-request',
  });
});

it('commits a decision and its feedback with every provider down', async () => {
  await server.setOutage('all', true);
  const application = await createDecidedApplication();
  await submitFeedback(application.id);
  await server.runJobs();
  expect(application.decision.outcome).toBe('approved');
  expect(await server.readDocument(`feedback/${application.id}`)).toMatchObject(
    {
      sentToAssessment: false,
    },
  );
});

it('sends feedback once when the assessment system returns', async () => {
  await server.setOutage('all', true);
  const application = await createDecidedApplication();
  await submitFeedback(application.id);
  await server.runJobs();
  await server.setOutage('all', false);
  await server.advanceTime(HOUR_MS);
  await server.runJobs();
  expect(await listAssessments(application)).toMatchObject([
    { text: '4/5 Quick and clear.' },
  ]);
  expect(await server.readDocument(`feedback/${application.id}`)).toMatchObject(
    {
      sentToAssessment: true,
    },
  );
});
