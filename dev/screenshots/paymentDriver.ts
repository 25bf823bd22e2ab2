import { formatPaise, type Application } from '@arzi/domain';
import type { SubmissionOptions } from '../commands/applicationCommands';
import { remoteCommands } from '../commands/remoteCommands';
import { openAppLink } from './openAppLink';
import type { ScenarioContext } from './scenario';
import { createScreenDriver } from './screenDriver';

export function createPaymentDriver(context: ScenarioContext) {
  const driver = createScreenDriver(context);
  const openTracker = ({ id, submittedByUid }: Application) =>
    openAppLink(context, `applications/${id}`, submittedByUid);
  const pressPay = (key: string, { feePaise }: Application) =>
    driver.press(key, { amount: formatPaise(feePaise) });

  return {
    ...driver,
    openTracker,
    pressPay,
    getSandboxButton: (answer: string) =>
      context.page.frameLocator('iframe').locator(`button[value=${answer}]`),
    /** Submits an application and opens its Payment screen. */
    async openPayment(options: SubmissionOptions) {
      const application = await remoteCommands.createApplication(options);
      await openTracker(application);
      await pressPay('tracking:actions.pay', application);
      await driver.waitForText('payments:payWith');
      return application;
    },
  };
}
