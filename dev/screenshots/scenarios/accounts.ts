import { FORMAT_VERSION } from '@arzi/domain';
import { remoteCommands } from '../../commands/remoteCommands';
import { getLogin } from '../../seed/logins';
import type { Scenario, ScenarioContext } from '../scenario';
import { createScreenDriver } from '../screenDriver';

async function openProfile(
  context: ScenarioContext,
  variant: 'citizen' | 'workflow',
  login: string,
) {
  const app = createScreenDriver(context);
  await context.open({ variant, login, tenant: 'mh' });
  await app.openTab('profile');
  await context.page.getByText(getLogin(login).email).waitFor();
}

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'instance-picker',
    async run(context) {
      const app = createScreenDriver(context);
      const { open, page, capture } = context;
      await open({ variant: 'citizen' });
      await page.getByRole('radio').first().click();
      await capture('instance-picker');
      await app.fill('account:instance.search', 'Atlantis');
      await app.captureOnText(
        'account:instance.emptyTitle',
        'instance-picker-no-match',
      );
    },
  },
  {
    name: 'sign-in-by-mobile',
    async run(context) {
      const app = createScreenDriver(context);
      const mobile = `+9198${String(Date.now()).slice(-8)}`;
      await context.open({ variant: 'citizen', tenant: 'mh' });
      await app.fill('account:mobile.label', mobile.slice(3));
      await context.capture('sign-in');
      await app.press('account:mobile.sendCode');
      await app.fill('account:otp.label', '481');
      await context.capture('otp');
      await app.fill('account:otp.label', '481000');
      await app.captureOnText('errors:otp-incorrect', 'otp-incorrect');
      const [message] = await remoteCommands.listMessages({
        recipient: mobile,
      });
      await app.fill('account:otp.label', message?.text ?? '');
      await app.press('common:continue');
      await app.captureOnText('account:details.nameRequired', 'profile-set-up');
    },
  },
  {
    name: 'sign-in-by-email',
    async run(context) {
      const app = createScreenDriver(context);
      await context.open({ variant: 'workflow' });
      await app.fill('account:email.label', 'nobody@example.test');
      await app.fill('account:password.label', 'incorrect');
      await app.press('account:signIn.action');
      await app.captureOnText(
        'errors:credentials-incorrect',
        'desk-sign-in-refused',
      );
      await app.press('account:reset.link');
      await app.captureOnText('account:reset.message', 'reset-password');
      await app.press('account:reset.action');
      await app.captureOnText('account:reset.sentTitle', 'reset-password-sent');
      await app.press('account:reset.backToSignIn');
      await app.press('account:register.title');
      await app.waitForText('account:register.message');
      await app.fill('account:email.label', `new${Date.now()}@example.test`);
      await app.fill('account:password.newLabel', 'a long password');
      await context.capture('register');
      await app.press('account:register.action');
      await app.captureOnText('account:noRole.title', 'desk-no-role');
    },
  },
  {
    name: 'profile',
    async run(context) {
      const app = createScreenDriver(context);
      await openProfile(context, 'citizen', 'citizen');
      await context.capture('profile');
      await app.press('account:details.title');
      await app.captureOnText('account:details.nameHint', 'profile-edit');
      await app.press('common:back');
      await app.press('account:delete.title');
      await app.captureOnText('account:delete.keptTitle', 'delete-account');
      await app.press('common:back');
      await app.press('account:signOut.action');
      await app.captureOnText('account:signOut.title', 'sign-out');
    },
  },
  {
    name: 'desk-profile',
    async run(context) {
      await openProfile(context, 'workflow', 'mh-registrar');
      await context.capture('desk-profile');
    },
  },
  {
    name: 'add-mobile',
    async run(context) {
      const app = createScreenDriver(context);
      // The Auth emulator creates this account, with no mobile number, at sign-in.
      const uid = 'email-only';
      await remoteCommands.mergeDocument(`users/${uid}`, {
        formatVersion: FORMAT_VERSION,
        uid,
        name: 'Nisha Rane',
      });
      await context.open({ variant: 'citizen', login: uid, tenant: 'mh' });
      await app.openTab('profile');
      await app.press('account:addMobile.title');
      await app.captureOnText('account:addMobile.message', 'add-mobile');
    },
  },
];
