import { formatPaise, type Application } from '@arzi/domain';
import { remoteCommands } from '../commands/remoteCommands';
import type { ScenarioContext } from './scenario';

export async function openTracker(
  { open, page }: ScenarioContext,
  { id, submittedByUid }: Application,
) {
  await open({ variant: 'citizen', login: submittedByUid, tenant: 'mh' });
  await page.getByRole('tab').first().waitFor();
  await page.goto(`${page.url()}&link=arzi://applications/${id}`);
}

export function press({ page }: ScenarioContext, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function pressPay(
  context: ScenarioContext,
  key: string,
  { feePaise }: Application,
) {
  return press(context, context.t(key, { amount: formatPaise(feePaise) }));
}

export async function captureOnText(
  context: ScenarioContext,
  key: string,
  name: string,
) {
  await context.page
    .getByText(context.t(key), { exact: true })
    .last()
    .waitFor();
  await context.capture(name);
}

export function getSandboxButton({ page }: ScenarioContext, answer: string) {
  return page.frameLocator('iframe').locator(`button[value=${answer}]`);
}

export async function openPayment(
  context: ScenarioContext,
  options: { serviceId: string; isWalkIn?: boolean },
) {
  const application = await remoteCommands.createApplication(options);
  await openTracker(context, application);
  await pressPay(context, 'tracking:actions.pay', application);
  await context.page.getByText(context.t('payments:payWith')).waitFor();
  return application;
}
