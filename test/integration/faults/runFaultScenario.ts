import {
  ArziError,
  checkPaymentContract,
  decideApplicationContract,
  isOpenStatus,
  listAllowedActions,
  startPaymentContract,
  submitApplicationContract,
} from '@arzi/domain';
import pMap from 'p-map';
import pRetry from 'p-retry';
import { createSampleStepValues } from '../../../dev/seed/catalogue/sampleValues';
import { readServiceVersion } from '../../../functions/src/applications/serviceVersions';
import { JOB_HANDLERS } from '../../../functions/src/features';
import { runDueJobs } from '../../../functions/src/jobs/runJob';

/** Free with one official, paid with two, paid with none, and paid with a web-service step. */
const SERVICE_IDS = ['mh-birth', 'mh-domicile', 'mh-park', 'mh-water'];
const FAULTY_ROUND_COUNT = 6;
const MAX_ROUND_COUNT = 30;
/** Longer than a job's lease and its longest backoff. */
const ROUND_DURATION_MS = 61 * 60_000;
const CONCURRENCY = { concurrency: 4 };

/** Takes `applicationCount` applications from submit to delivery through `faults`. */
export async function runFaultScenario(server, faults, applicationCount) {
  /** Repeats an operation that was aborted, as a client does. A refusal is final. */
  const retry = operation =>
    pRetry(operation, {
      retries: 30,
      minTimeout: 1,
      factor: 1,
      shouldRetry: ({ error }) => !(error instanceof ArziError),
    });

  async function send(uid, contract, request) {
    const call = () => retry(() => server.call(uid, contract, request));
    if (faults.drawChance(0.15)) {
      // The response is dropped, so the client sends the request again.
      await call();
    }
    const [response] = await Promise.all(
      faults.drawChance(0.05) ? [call(), call()] : [call()],
    );
    return response;
  }

  async function pay({ id, paymentId, paymentStatus }, round) {
    const request = {
      idempotencyKey: `pay-${id}-${round}`,
      applicationId: id,
      gatewayId: 'cards',
    };
    const openPaymentId = isOpenStatus(paymentStatus)
      ? paymentId
      : (await send('citizen', startPaymentContract, request)).payment.id;
    await retry(() => server.answerPayment(openPaymentId, 'pay'));
    // Otherwise the app was closed, and reconciliation must settle the payment.
    if (faults.drawChance(0.7)) {
      await send('citizen', checkPaymentContract, { paymentId: openPaymentId });
    }
  }

  async function decide(application) {
    const { id, revision, assigneeRole, currentStepId, submittedOn } =
      application;
    const serviceVersion = await readServiceVersion(
      server,
      application.serviceId,
      application.version,
    );
    await send(`mh-${assigneeRole}`, decideApplicationContract, {
      idempotencyKey: `decide-${id}-${revision}`,
      applicationId: id,
      expectedRevision: revision,
      action: listAllowedActions(serviceVersion, application)[0],
      formData: createSampleStepValues(serviceVersion, currentStepId, {
        today: submittedOn,
        index: 0,
      }),
    });
  }

  async function takeStep(application, round) {
    if (application.status === 'awaiting_payment') {
      await pay(application, round).catch(error => {
        if (error.code !== 'provider-unavailable') {
          throw error;
        }
      });
    } else if (application.queueKey !== null) {
      await decide(application);
    }
  }

  /** Two workers receive every due job. */
  async function deliverJobs() {
    const sweep = () =>
      retry(async () => runDueJobs(await server.createContext(), JOB_HANDLERS));
    while (
      (await Promise.all([sweep(), sweep()])).some(dueCount => dueCount > 0)
    ) {}
  }

  const submissions = await pMap(
    Array(applicationCount).keys(),
    index =>
      server.createSubmitRequest({
        serviceId: SERVICE_IDS[index % SERVICE_IDS.length],
        index,
      }),
    CONCURRENCY,
  );
  faults.start();
  const responses = await pMap(
    submissions,
    ({ uid, request }) => send(uid, submitApplicationContract, request),
    CONCURRENCY,
  );

  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    if (round === FAULTY_ROUND_COUNT) {
      faults.stop();
    }
    await retry(() =>
      server.setOutage('all', round < FAULTY_ROUND_COUNT && round % 3 === 1),
    );
    const applications = await server.listDocuments({
      collection: 'applications',
    });
    await pMap(
      applications,
      application => takeStep(application, round),
      CONCURRENCY,
    );
    server.advanceTime(ROUND_DURATION_MS);
    await retry(() => server.runScheduledTasks('reconcilePayments'));
    await deliverJobs();
    if (
      round >= FAULTY_ROUND_COUNT &&
      applications.every(application => application.status === 'delivered')
    ) {
      break;
    }
  }
  return responses.map(response => response.application);
}
