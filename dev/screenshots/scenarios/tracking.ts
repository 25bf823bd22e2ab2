import type { TrackingStage } from '@arzi/domain';
import { subDays } from 'date-fns/subDays';
import { remoteCommands } from '../../commands/remoteCommands';
import { openAppLink } from '../openAppLink';
import type { Scenario, ScenarioContext } from '../scenario';
import { createScreenDriver } from '../screenDriver';

const { createApplication, actOnApplication, mergeDocument, runJobs } =
  remoteCommands;

async function waitForStage(
  { page, t }: ScenarioContext,
  stage: TrackingStage,
) {
  await page
    .getByRole('heading', { name: t(`tracking:stage.${stage}.title`) })
    .waitFor();
  await page.getByLabel(t('common:timeline.done')).last().waitFor();
}

async function openTracker(
  context: ScenarioContext,
  applicationId: string,
  stage: TrackingStage,
) {
  await openAppLink(context, `applications/${applicationId}`);
  await waitForStage(context, stage);
}

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'tracker-payment',
    async run(context) {
      const driver = createScreenDriver(context);
      const { id } = await createApplication({ serviceId: 'mh-senior' });
      await openTracker(context, id, 'paymentDue');
      await context.capture('tracker-payment-due');
      await mergeDocument(`applications/${id}`, { paymentStatus: 'failed' });
      await waitForStage(context, 'paymentFailed');
      await context.capture('tracker-payment-failed');
      await actOnApplication(id);
      await runJobs();
      await waitForStage(context, 'inProcess');
      await context.capture('tracker-in-process');
      await driver.press('tracking:withdraw.action');
      await driver.captureOnText('tracking:withdraw.title', 'tracker-withdraw');
    },
  },
  {
    name: 'tracker-question',
    async run(context) {
      const driver = createScreenDriver(context);
      const { page, t, capture } = context;
      const { id } = await createApplication({
        serviceId: 'mh-income',
        until: 'scrutiny',
      });
      await actOnApplication(id, {
        action: 'return',
        comment:
          'The income proof is too blurred to read. Please attach a clearer photo.',
        flaggedKeys: ['income', 'incomeProof'],
      });
      await runJobs();
      await openTracker(context, id, 'question');
      await capture('tracker-question');
      await driver.press('tracking:answers');
      await driver.captureOnText('tracking:facts.number', 'answers');
      await driver.press('common:back');
      await driver.press('tracking:reply.title');
      const commentField = page.getByLabel(t('tracking:reply.comment'));
      await commentField.waitFor();
      await capture('reply');
      await commentField.fill('I will bring the original to the office.');
      await page.context().setOffline(true);
      await driver.press('tracking:reply.send');
      await driver.captureOnText(
        'tracking:reply.queued',
        'tracker-reply-queued',
      );
    },
  },
  {
    name: 'tracker-citizen-step',
    async run(context) {
      const driver = createScreenDriver(context);
      const { page, t, capture } = context;
      const { id } = await createApplication({
        serviceId: 'mh-fire',
        until: 'confirmation',
      });
      await openTracker(context, id, 'citizenStep');
      await capture('tracker-citizen-step');
      await driver.press('tracking:reply.title');
      await page.getByLabel(t('tracking:reply.comment')).waitFor();
      await capture('reply-citizen-step');
    },
  },
  {
    name: 'tracker-delivered',
    async run(context) {
      const { page, t, capture } = context;
      const driver = createScreenDriver(context);
      const { id } = await createApplication({
        serviceId: 'mh-birth',
        until: 'decided',
      });
      await runJobs();
      await openTracker(context, id, 'delivered');
      await driver.captureOnText(
        'tracking:feedback.question',
        'tracker-delivered',
      );
      await page.getByLabel(t('common:starCount', { count: 4 })).click();
      await page.getByLabel(t('tracking:feedback.comment')).waitFor();
      await capture('feedback');
    },
  },
  {
    name: 'tracker-overdue',
    async run(context) {
      const { id } = await createApplication({
        serviceId: 'mh-domicile',
        until: 'scrutiny',
        at: subDays(new Date(), 20).toISOString(),
      });
      await remoteCommands.runScheduledTasks('escalateOverdueTasks');
      await openTracker(context, id, 'overdue');
      await context.capture('tracker-overdue');
    },
  },
  {
    name: 'tracker-rejected',
    async run(context) {
      const driver = createScreenDriver(context);
      const { page, t, capture } = context;
      const { id } = await createApplication({
        serviceId: 'mh-domicile',
        until: 'decision',
      });
      await actOnApplication(id, {
        action: 'reject',
        comment: 'The residence proof covers only four of the fifteen years.',
      });
      await runJobs();
      await openTracker(context, id, 'rejected');
      await capture('tracker-rejected');
      await driver.press('tracking:appeal.title');
      await page
        .getByLabel(t('tracking:appeal.grounds'))
        .fill('My school records cover the other eleven years.');
      await capture('appeal');
      await driver.press('tracking:appeal.send');
      await waitForStage(context, 'appealPending');
      await capture('tracker-appeal');
    },
  },
  {
    name: 'applications',
    async run(context) {
      const { open, page, t, capture } = context;
      const driver = createScreenDriver(context);
      await createApplication({ serviceId: 'mh-birth', until: 'decided' });
      await createApplication({ serviceId: 'mh-shop', until: 'inspection' });
      await createApplication({ serviceId: 'mh-fire', until: 'confirmation' });
      await runJobs();
      await open({ variant: 'citizen', login: 'citizen', tenant: 'mh' });
      await driver.openTab('applications');
      await page
        .getByRole('progressbar', { name: t('tracking:progress') })
        .first()
        .waitFor();
      await page.getByText(t('common:status.delivered')).first().waitFor();
      await capture('applications');
      await driver.press('common:search');
      await page.getByLabel(t('tracking:list.search')).fill('birth');
      await capture('applications-search');
    },
  },
];
