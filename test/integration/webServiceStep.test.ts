import { createTestServer } from '../support/createTestServer';

const post = jest.fn();
const server = createTestServer({ webService: { post } });
beforeAll(() => server.seedCatalogue());
afterAll(() => server.stop());
beforeEach(() => post.mockReset());

/** Reaches the step, then runs its job as often as it is retried. */
async function runLookup() {
  const { id } = await server.createApplication({
    serviceId: 'mh-water',
    values: { propertyNumber: 'P-104' },
    until: 'dues',
  });
  for (let attempt = 0; attempt < 4; attempt++) {
    await server.runJobs();
    server.advanceTime(10 * 60_000);
  }
  return server.readDocument(`applications/${id}`);
}

test('sends the mapped fields to the registered endpoint', async () => {
  post.mockResolvedValue({ dues: { amount: 0 } });
  await runLookup();

  expect(post.mock.calls).toEqual([
    [
      'https://property-tax.example.test/dues',
      { propertyNumber: 'P-104' },
      expect.any(String),
    ],
  ]);
});

test('maps the reply into the data and moves on', async () => {
  post.mockResolvedValue({ dues: { amount: 4200 } });

  expect(await runLookup()).toMatchObject({
    currentStepId: 'decision',
    data: { taxDues: 4200 },
  });
});

test('retries with the same idempotency key', async () => {
  post.mockRejectedValue(new Error('down'));
  await runLookup();

  const keys = post.mock.calls.map(call => call[2]);
  expect(keys).toEqual([keys[0], keys[0], keys[0]]);
});

test.each([
  ['keeps failing', () => post.mockRejectedValue(new Error('down'))],
  [
    'replies with an unreadable value',
    () => post.mockResolvedValue({ dues: { amount: 'many' } }),
  ],
])(
  'becomes a task for a person when the endpoint %s',
  async (_title, arrange) => {
    arrange();

    expect(await runLookup()).toMatchObject({
      currentStepId: 'dues',
      queueKey: expect.stringContaining('mh-urban'),
    });
  },
);

test('a person can complete the step', async () => {
  post.mockRejectedValue(new Error('down'));
  const { id } = await runLookup();

  expect((await server.actOnApplication(id)).currentStepId).toBe('decision');
});
