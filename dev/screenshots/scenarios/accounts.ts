import { remoteCommands } from '../../commands/remoteCommands';
import { getLogin } from '../../seed/logins';
import type { Scenario, ScenarioContext } from '../scenario';

function press({ page, t }: ScenarioContext, key: string) {
  return page
    .getByRole('button', { name: t(key) })
    .first()
    .click();
}

function waitForText({ page, t }: ScenarioContext, key: string) {
  return page.getByText(t(key), { exact: true }).last().waitFor();
}

function fill({ page, t }: ScenarioContext, key: string, text: string) {
  return page.getByLabel(t(key), { exact: true }).last().fill(text);
}

async function openProfile(
  context: ScenarioContext,
  variant: 'citizen' | 'workflow',
  login: string,
) {
  await context.open({ variant, login, tenant: 'mh' });
  await context.page
    .getByRole('tab', { name: context.t('common:tabs.profile') })
    .click();
  await context.page.getByText(getLogin(login).email).waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'instance-picker',
    async run(context) {
      const { open, page, capture } = context;
      await open({ variant: 'citizen' });
      await page.getByRole('radio').first().click();
      await capture('instance-picker');
      await fill(context, 'account:instance.search', 'Atlantis');
      await waitForText(context, 'account:instance.emptyTitle');
      await capture('instance-picker-no-match');
    },
  },
  {
    name: 'sign-in-by-mobile',
    async run(context) {
      const mobile = `+9198${String(Date.now()).slice(-8)}`;
      await context.open({ variant: 'citizen', tenant: 'mh' });
      await fill(context, 'account:mobile.label', mobile.slice(3));
      await context.capture('sign-in');
      await press(context, 'account:mobile.sendCode');
      await fill(context, 'account:otp.label', '481');
      await context.capture('otp');
      await fill(context, 'account:otp.label', '481000');
      await waitForText(context, 'errors:otp-incorrect');
      await context.capture('otp-incorrect');
      const [message] = await remoteCommands.listMessages({
        recipient: mobile,
      });
      await fill(context, 'account:otp.label', message?.text ?? '');
      await press(context, 'common:continue');
      await waitForText(context, 'account:details.nameRequired');
      await context.capture('profile-set-up');
    },
  },
  {
    name: 'sign-in-by-email',
    async run(context) {
      await context.open({ variant: 'workflow' });
      await fill(context, 'account:email.label', 'nobody@example.test');
      await fill(context, 'account:password.label', 'incorrect');
      await press(context, 'account:signIn.action');
      await waitForText(context, 'errors:credentials-incorrect');
      await context.capture('desk-sign-in-refused');
      await press(context, 'account:reset.link');
      await waitForText(context, 'account:reset.message');
      await context.capture('reset-password');
      await press(context, 'account:reset.action');
      await waitForText(context, 'account:reset.sentTitle');
      await context.capture('reset-password-sent');
      await press(context, 'account:reset.backToSignIn');
      await press(context, 'account:register.title');
      await waitForText(context, 'account:register.message');
      await fill(
        context,
        'account:email.label',
        `new${Date.now()}@example.test`,
      );
      await fill(context, 'account:password.newLabel', 'a long password');
      await context.capture('register');
      await press(context, 'account:register.action');
      await waitForText(context, 'account:noRole.title');
      await context.capture('desk-no-role');
    },
  },
  {
    name: 'profile',
    async run(context) {
      await openProfile(context, 'citizen', 'citizen');
      await context.capture('profile');
      await press(context, 'account:details.title');
      await waitForText(context, 'account:details.nameHint');
      await context.capture('profile-edit');
      await press(context, 'common:back');
      await press(context, 'account:delete.title');
      await waitForText(context, 'account:delete.keptTitle');
      await context.capture('delete-account');
      await press(context, 'common:back');
      await press(context, 'account:signOut.action');
      await waitForText(context, 'account:signOut.title');
      await context.capture('sign-out');
    },
  },
  {
    name: 'desk-profile',
    async run(context) {
      await openProfile(context, 'workflow', 'mh-registrar');
      await context.capture('desk-profile');
    },
  },
];
