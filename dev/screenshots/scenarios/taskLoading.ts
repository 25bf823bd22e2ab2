import { createDeskDriver, createTask } from '../deskDriver';
import type { Scenario } from '../scenario';

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'task-queue-loading',
    async run(context) {
      const { page, t, capture } = context;
      const desk = createDeskDriver(context);
      await createTask('birth', 'Diya Pawar', 2);
      await desk.openQueue('registrar');
      await desk.waitForText('tasks:oldestFirst');
      await desk.stallFirestore();
      await desk.press('tasks:filter.age');
      await page.getByRole('radio').last().click();
      await page.getByLabel(t('common:loading')).waitFor();
      await capture('task-queue-loading');
      await page.context().setOffline(true);
      await desk.captureOnText('common:loadFailed', 'task-queue-error');
    },
  },
];
