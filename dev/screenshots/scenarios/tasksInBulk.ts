import { remoteCommands } from '../../commands/remoteCommands';
import { createDeskDriver, createTask } from '../deskDriver';
import type { Scenario } from '../scenario';

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'task-bulk',
    async run(context) {
      const { page, capture } = context;
      const desk = createDeskDriver(context);
      const names = ['Lata Shinde', 'अर्चना भोसले', 'Joseph D’Souza'];
      const [changedTask] = await Promise.all(
        names.map(name => createTask('income', name, 75, 'enquiry')),
      );
      await desk.openQueue('talathi');
      await desk.press('bulk:select');
      for (const name of names) {
        await page.getByRole('checkbox', { name }).click();
      }
      await capture('bulk-selection');
      await desk.press('bulk:moreActions');
      await capture('bulk-more-actions');
      await desk.press('common:close');
      await desk.press('bulk:action.forward', { taskCount: 3 });
      await page.getByRole('textbox').first().fill('96,000');
      await page
        .getByRole('textbox')
        .nth(1)
        .fill('Checked at the village camp.');
      await capture('bulk-action');
      await desk.press('common:back');
      await desk.captureOnText('common:leave.title', 'bulk-leave');
      await desk.press('common:leave.cancel');
      await desk.press('bulk:action.forward', { taskCount: 3 });
      await desk.getButton('bulk:confirm').waitFor();
      await capture('bulk-confirmation');
      await remoteCommands.actOnApplication(changedTask!.id);
      await desk.press('bulk:confirm');
      await desk.waitForText('bulk:failed');
      await capture('bulk-results');
    },
  },
];
