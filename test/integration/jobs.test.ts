import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { enqueueJobOnce } from '../../functions/src/jobs/enqueueJobOnce';
import {
  createJobRequest,
  defineJobType,
  enqueueJob,
  handleJob,
} from '../../functions/src/jobs/jobType';
import { runDueJobs, runJob } from '../../functions/src/jobs/runJob';
import { createTestServer } from '../support/createTestServer';

const server = createTestServer();
const sampleJob = defineJobType('sample', z.null());
afterAll(() => server.stop());

async function createJob(behavior) {
  const request = createJobRequest(sampleJob, {
    key: randomUUID(),
    tenantId: 'mh',
    payload: null,
  });
  const enqueue = async () =>
    enqueueJobOnce(await server.createContext(), request);
  await enqueue();
  return {
    enqueue,
    run: () => runJob(server, [handleJob(sampleJob, behavior)], request.id),
    read: () => server.readDocument(`jobs/${request.id}`),
  };
}

const createFailingRun = () =>
  jest.fn().mockRejectedValue(new Error('Provider is down'));

test('concurrent deliveries of one job run it once', async () => {
  const run = jest.fn();
  const job = await createJob({ run });

  await Promise.all([job.run(), job.run(), job.run()]);

  expect(run).toHaveBeenCalledTimes(1);
});

test('enqueuing a finished job again does not repeat it', async () => {
  const job = await createJob({ run: jest.fn() });
  await job.run();

  await job.enqueue();

  expect((await job.read()).status).toBe('done');
});

test('a failed job is retried only after its backoff', async () => {
  const run = createFailingRun();
  const job = await createJob({ run });
  await job.run();

  await job.run();
  expect(run).toHaveBeenCalledTimes(1);
  server.advanceTime(60_000);
  await job.run();
  expect(run).toHaveBeenCalledTimes(2);
});

test('a job fails with its last error after maxAttempts', async () => {
  const job = await createJob({ run: createFailingRun(), maxAttempts: 1 });

  await job.run();

  expect(await job.read()).toMatchObject({
    status: 'failed',
    lastError: 'Provider is down',
  });
});

test('final writes commit once when a slow attempt outlives its lease', async () => {
  const job = await createJob({
    async run({ attempt, firestore }) {
      if (attempt === 1) {
        server.advanceTime(11 * 60_000);
        await job.run();
      }
      return transaction =>
        transaction.set(
          firestore.doc('samples/counter'),
          { count: FieldValue.increment(1) },
          { merge: true },
        );
    },
  });

  await job.run();

  expect(await server.readDocument('samples/counter')).toEqual({ count: 1 });
});

test('a job whose worker dies on its last attempt is marked failed', async () => {
  const run = jest.fn();
  const job = await createJob({ run, maxAttempts: 2 });
  await server.mergeDocument(`jobs/${(await job.read()).id}`, { attempts: 2 });

  await job.run();

  expect((await job.read()).status).toBe('failed');
  expect(run).not.toHaveBeenCalled();
});

test('one sweep runs a backlog of several pages', async () => {
  const context = await server.createContext();
  const backlogJob = defineJobType('backlog', z.null());
  const batch = server.firestore.batch();
  for (let index = 0; index < 520; index++) {
    enqueueJob(
      context,
      batch,
      createJobRequest(backlogJob, {
        key: String(index),
        tenantId: 'mh',
        payload: null,
      }),
    );
  }
  await batch.commit();
  const run = jest.fn();

  await runDueJobs(context, [handleJob(backlogJob, { run })]);

  expect(run).toHaveBeenCalledTimes(520);
});
