import { remoteCommands } from '../../commands/remoteCommands';
import { createFailedLookup } from '../../seed/createFailedLookup';
import type { Scenario } from '../scenario';
import { createDeskDriver, createTask } from '../deskDriver';

export const seedApplicationCount = 12;

export const scenarios: Scenario[] = [
  {
    name: 'task-queue',
    async run(context) {
      const { page, t, capture } = context;
      const desk = createDeskDriver(context);
      await createTask('income', 'Ramesh Jadhav', 20, 'decision');
      await createTask('income', 'सुनीता पवार', 16, 'decision');
      await createTask('income', 'Imran Shaikh', 15, 'decision');
      await desk.openQueue('tehsildar');
      await desk.captureOnText('tasks:oldestFirst', 'task-queue');
      await desk.press('tasks:filter.age');
      await page.getByRole('radio').first().waitFor();
      await capture('task-queue-filter');
      await page.getByRole('radio').nth(2).click();
      await desk.captureOnText('tasks:oldestFirst', 'task-queue-filtered');
      await desk.press('common:search');
      await page.getByRole('searchbox').fill('imran');
      await desk.captureOnText('tasks:search.matches', 'task-queue-search');
      await page.getByRole('searchbox').fill('0000012');
      await page.getByText(t('tasks:empty.noMatches')).waitFor();
      await capture('task-queue-no-matches');
    },
  },
  {
    name: 'task-queue-empty',
    async run(context) {
      const desk = createDeskDriver(context);
      await desk.openQueue('gateKeeper');
      await desk.captureOnText('tasks:empty.title', 'task-queue-empty');
    },
  },
  {
    name: 'task-detail',
    async run(context) {
      const { page, t, capture } = context;
      const desk = createDeskDriver(context);
      await createTask('income', 'Ganesh More', 70, 'decision');
      await desk.openQueue('tehsildar');
      await desk.openTask('Ganesh More');
      await capture('task-detail');
      await desk.getButton('tasks:action.sendBack').scrollIntoViewIfNeeded();
      await capture('task-decision');
      await page
        .getByRole('tab', { name: /\(\d+\)/ })
        .last()
        .click();
      await capture('task-documents');
      await desk.waitForPdf(() => page.getByText('.pdf').last().click());
      await capture('task-annexure');
      await desk.press('common:back');
      await page.getByRole('tab', { name: t('tasks:tab.history') }).click();
      await desk.captureOnText('tasks:history.submit', 'task-history');
      await desk.press('tasks:action.return');
      await desk.captureOnText('tasks:decision.flag', 'task-return');
      await desk.press('common:close');
      await desk.press('tasks:action.reject');
      await desk.press('tasks:confirm.reject');
      await capture('task-reject');
      await desk.press('common:cancel');
      await page
        .getByRole('tab', { name: t('tasks:tab.application') })
        .last()
        .click();
      await desk.press('tasks:action.sendBack');
      await desk.captureOnText('tasks:decision.sendBackTo', 'task-send-back');
    },
  },
  {
    name: 'task-reply',
    async run(context) {
      const desk = createDeskDriver(context);
      const { id } = await createTask(
        'domicile',
        'Farida Khan',
        71,
        'scrutiny',
      );
      const { revision } = await remoteCommands.actOnApplication(id, {
        action: 'return',
        comment: 'The village differs from the address proof.',
        flaggedKeys: ['village'],
      });
      await remoteCommands.callAs('citizen', 'replyToQuery', {
        idempotencyKey: `reply-${id}`,
        applicationId: id,
        expectedRevision: revision,
        comment: 'I have corrected the village.',
        values: { village: 'Lohegaon' },
      });
      await createTask('domicile', 'Sameer Joshi', 2, 'scrutiny');
      await desk.openQueue('clerk');
      await desk.openTask('Farida Khan');
      await desk.captureOnText('tasks:history.before', 'task-reply');
      await desk.press('tasks:actionAndNext.forward');
      await context.page.getByRole('alert').last().waitFor();
      await context.capture('task-form-error');
      await remoteCommands.actOnApplication(id);
      await desk.waitForText('errors:revision-conflict');
      await desk.getText('errors:revision-conflict').scrollIntoViewIfNeeded();
      await context.capture('task-conflict');
    },
  },
  {
    name: 'task-offline',
    async run(context) {
      const desk = createDeskDriver(context);
      await createTask('birth', 'Aarav Naik', 72);
      await createTask('birth', 'Diya Pawar', 2);
      await desk.openQueue('registrar');
      await desk.openTask('Aarav Naik');
      await context.page.context().setOffline(true);
      await desk.press('tasks:actionAndNext.approve');
      await context.page
        .getByRole('heading', { name: 'Aarav Naik' })
        .waitFor({ state: 'hidden' });
      await desk.press('common:back');
      await desk.captureOnText('tasks:queued.title', 'task-queue-offline');
    },
  },
  {
    name: 'task-appeal',
    async run(context) {
      const { page, t, capture } = context;
      const desk = createDeskDriver(context);
      const { id } = await createTask(
        'domicile',
        'Vijay Kamble',
        3,
        'decision',
      );
      await remoteCommands.actOnApplication(id, {
        action: 'reject',
        comment: 'The residence proof covers only six years.',
      });
      await remoteCommands.callAs('citizen', 'fileAppeal', {
        idempotencyKey: `appeal-${id}`,
        applicationId: id,
        grounds: 'My school leaving certificate shows the earlier years.',
      });
      await desk.openQueue('subDivisionalOfficer');
      await desk.openTask('Vijay Kamble');
      await capture('task-appeal');
      await desk.press('tasks:appeal.openCase');
      await desk.getButton('tasks:detail.viewDocument').waitFor();
      await capture('task-decided');
      await createTask('domicile', 'Nanda Gaikwad', 73, 'decision');
      await remoteCommands.runScheduledTasks('escalateOverdueTasks');
      await desk.openQueue('subDivisionalOfficer');
      const [label = ''] = t('tasks:scope.escalated', { taskCount: 0 }).split(
        ' (',
      );
      await page.getByRole('tab', { name: label }).click();
      await page.getByText('Nanda Gaikwad').waitFor();
      await capture('task-queue-escalated');
      await desk.openTask('Nanda Gaikwad');
      await capture('task-escalated');
    },
  },
  {
    name: 'task-conflict-of-interest',
    async run(context) {
      const desk = createDeskDriver(context);
      await createTask(
        'birth',
        'Kabir Deshmukh',
        74,
        undefined,
        'mh-registrar',
      );
      await desk.openQueue('registrar');
      await desk.openTask('Kabir Deshmukh');
      await context.capture('task-conflict-of-interest');
    },
  },
  {
    name: 'task-failed-lookup',
    async run(context) {
      const desk = createDeskDriver(context);
      await createFailedLookup('Suresh Bhosale');
      await desk.openQueue('engineer');
      await desk.openTask('Suresh Bhosale');
      await context.capture('task-failed-lookup');
    },
  },
];
