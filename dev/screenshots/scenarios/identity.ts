import { remoteCommands } from '../../commands/remoteCommands';
import { IDENTITY_RECORDS } from '../../seed/identityRecords';
import { createDeskDriver, createTask } from '../deskDriver';
import type { Scenario, ScenarioContext } from '../scenario';

const WRONG_NUMBER = '5678 5678 5670';

/** The scenarios of this file share the login. */
async function resetIdentity() {
  await remoteCommands.mergeDocument('users/citizen', {
    identityVerified: false,
  });
  await remoteCommands.mergeDocument('identityAttempts/citizen', {
    formatVersion: 1,
    attempts: [],
  });
}

async function openIdentityCheck({ open, page, t }: ScenarioContext) {
  await resetIdentity();
  await open({ variant: 'citizen', login: 'citizen', tenant: 'mh' });
  await page.getByRole('tab', { name: t('common:tabs.profile') }).click();
  await page
    .getByRole('button', { name: t('account:details.identityNumber') })
    .click();
  await page.getByText(t('identity:introduction')).waitFor();
}

async function submitNumber(
  { page, t }: ScenarioContext,
  identityNumber: string,
  expectedText: string,
) {
  await page
    .getByRole('textbox', { name: t('identity:fields.number') })
    .fill(identityNumber);
  await page
    .getByRole('button', { name: t('identity:submit'), exact: true })
    .click();
  await page.getByText(expectedText).last().waitFor();
}

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'identity-matched',
    async run(context) {
      const { page, t, capture } = context;
      const { identityNumber } = IDENTITY_RECORDS.citizen;
      await openIdentityCheck(context);
      await capture('identity');
      await submitNumber(context, '2341 2341', t('identity:consent.error'));
      await capture('identity-invalid');
      await page.getByRole('checkbox').click();
      await remoteCommands.setOutage('identity', true);
      await submitNumber(
        context,
        identityNumber,
        t('identity:unavailable.title'),
      );
      await capture('identity-unavailable');
      await remoteCommands.setOutage('identity', false);
      await submitNumber(context, identityNumber, t('identity:matched.title'));
      await capture('identity-matched');
    },
  },
  {
    name: 'identity-blocked',
    async run(context) {
      const { page, t, capture } = context;
      await openIdentityCheck(context);
      await page.context().setOffline(true);
      await page.getByText(t('identity:offline.message')).waitFor();
      await capture('identity-offline');
      await page.context().setOffline(false);
      await page.getByRole('checkbox').click();
      for (const count of [2, 1]) {
        await submitNumber(
          context,
          WRONG_NUMBER,
          t('identity:mismatch.message', { count }),
        );
      }
      await capture('identity-mismatch');
      await submitNumber(context, WRONG_NUMBER, t('identity:blocked.title'));
      await capture('identity-blocked');
    },
  },
  {
    name: 'identity-incomplete-profile',
    async run(context) {
      const { t, capture } = context;
      await remoteCommands.mergeDocument('users/citizen', {
        dob: null,
        gender: null,
      });
      await openIdentityCheck(context);
      await capture('identity-incomplete-profile');
      await submitNumber(context, '', t('identity:fields.dobError'));
      await capture('identity-incomplete-profile-errors');
    },
  },
  {
    name: 'e-sign',
    async run(context) {
      const { page, capture } = context;
      const desk = createDeskDriver(context);
      const sandbox = page.frameLocator('iframe');
      await createTask('caste', 'Sunita Pawar', 90, 'decision');
      await desk.openQueue('subDivisionalOfficer');
      await desk.openTask('Sunita Pawar');
      await page.context().setOffline(true);
      await desk.press('tasks:action.signAndApprove');
      await desk.waitForText('identity:eSign.offline');
      await capture('e-sign-offline');
      await page.context().setOffline(false);
      await sandbox.getByRole('button', { name: 'Sign' }).waitFor();
      await capture('e-sign');
      await sandbox.getByRole('button', { name: 'Simulate a failure' }).click();
      await desk.waitForText('identity:eSign.signFailed');
      await capture('e-sign-failed');
      // The request is never answered, so the progress state stays.
      await page.route('**/startESign', () => {});
      await desk.press('common:retry');
      await desk.waitForText('identity:eSign.opening');
      await capture('e-sign-opening');
    },
  },
];
