import { remoteCommands } from '../../commands/remoteCommands';
import { getLogin } from '../../seed/logins';
import { createApplyDriver } from '../applyDriver';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'apply-income',
    async run(context) {
      const { page, t, capture } = context;
      const driver = await createApplyDriver(context, 'mh-income');
      const { name, dob, gender } = getLogin('citizen2');
      const { incomeProof, declaration, income, ...values } = driver.values;
      await driver.storeDraft({
        values: {
          ...values,
          fullName: name,
          dateOfBirth: dob,
          gender,
          family: [{ name: 'Meera Jadhav', relation: 'spouse', age: 58 }],
        },
        identity: {
          checkId: 'sample',
          lastDigits: '1012',
          person: { name, dob, gender },
        },
      });
      await driver.openApp();
      await driver.openDraft();
      await driver.waitForPage(1);
      await capture('form');
      await driver.press('common:continue');
      await driver.waitForPage(2);
      await driver.press('common:continue');
      await driver.waitForText('form:required.number');
      await capture('form-error');
      await page
        .getByLabel(driver.getLabel('income'), { exact: true })
        .fill(String(income));
      await driver.press('common:continue');
      await driver.waitForPage(3);
      await capture('form-repeating-group');
      await driver.press('common:continue');
      await driver.waitForPage(4);
      await capture('form-documents');
      const pressTile = (source: string, key: string) =>
        driver
          .getButton(`${t(`form:file.${source}`)}: ${driver.getLabel(key)}`)
          .click();
      await pressTile('pdf', 'incomeProof');
      await driver.waitForText('form:file.waitingForPdf');
      await capture('form-waiting-for-pdf');
      for (const key of ['incomeProof', 'declaration']) {
        await pressTile('camera', key);
        await driver.waitForText('form:camera.hint');
        await capture('form-camera');
        await driver.press('form:camera.takePhoto');
        await driver
          .getButton(`${t('common:remove')}: ${driver.getLabel(key)}`)
          .waitFor();
      }
      await driver.press('common:continue');
      await driver.waitForText('apply:review.title');
      await capture('review');
      await driver.press('apply:review.sign');
      await driver.waitForText('apply:review.declarationRequired');
      await capture('review-unsigned');
      await page.getByRole('checkbox').click();
      await driver.press('apply:review.sign');
      await page
        .frameLocator('iframe')
        .getByRole('button', { name: 'Sign' })
        .click();
      await driver.waitForText('apply:review.signed');
      await capture('review-signed');
      await driver.press('apply:review.submit');
      await driver.waitForText('apply:review.refused');
      await capture('review-refused');
    },
  },
  {
    name: 'apply-offline',
    async run(context) {
      const { page, capture } = context;
      const driver = await createApplyDriver(context, 'mh-birth');
      await driver.storeDraft({ hasConflict: true });
      await driver.openApp();
      await driver.openDraft();
      await driver.waitForText('apply:conflict.message');
      await page.context().setOffline(true);
      await driver.waitForText('common:offline');
      await capture('form-offline-conflict');
      for (const pageNumber of [1, 2, 3]) {
        await driver.waitForPage(pageNumber);
        await driver.press('common:continue');
      }
      await page.getByRole('checkbox').click();
      await driver.press('apply:review.submit');
      await driver.waitForText('apply:queued.message');
      await capture('submit-queued');
      await driver.press('apply:queued.action');
      await driver.waitForText('apply:draft.state.pending');
      await capture('applications-queued');
    },
  },
  {
    name: 'apply-retired-version',
    async run(context) {
      const { page, t, capture } = context;
      const driver = await createApplyDriver(context, 'mh-domicile');
      await driver.storeDraft({ version: 1 });
      await driver.openApp();
      await driver.openDraft();
      await driver.waitForText('apply:restart.action');
      await capture('draft-restart');
      await driver.press('common:back');
      await page.getByRole('tab', { name: t('common:tabs.services') }).click();
      await driver.pressApply();
      await driver.waitForText('apply:resume.title');
      await capture('draft-resume');
      await driver.press('apply:draft.discard');
      await driver.waitForText('apply:draft.discardTitle');
      await capture('draft-discard');
      await driver.press('common:cancel');
      await driver.press('apply:resume.startNew');
      await page
        .getByRole('radio', { name: t('common:no'), exact: true })
        .click();
      await capture('eligibility-refused');
    },
  },
  {
    name: 'apply-again',
    async run(context) {
      const { page, t, capture } = context;
      const driver = await createApplyDriver(context, 'mh-senior');
      await remoteCommands.createApplication({
        serviceId: 'mh-senior',
        uid: 'citizen2',
      });
      await driver.openApp();
      await driver.pressApply();
      await driver.waitForText('apply:duplicate.title');
      await capture('apply-duplicate');
      await driver.press('apply:resume.startNew');
      await page
        .getByRole('radio', { name: t('common:yes'), exact: true })
        .click();
      await driver.press('common:continue');
      for (const pageNumber of [1, 2]) {
        await driver.waitForPage(pageNumber);
        await driver.press('common:continue');
      }
      await driver.waitForText('form:file.savedEarlier');
      await capture('form-earlier-documents');
    },
  },
  {
    name: 'apply-walk-in',
    async run(context) {
      const driver = await createApplyDriver(
        context,
        'mh-income',
        'mh-operator',
      );
      await driver.openApp();
      await driver.pressApply();
      await driver.waitForText('apply:applicant.title');
      await context.capture('apply-for-whom');
      await context.page.getByText(context.t('apply:applicant.walkIn')).click();
      await driver.waitForText('apply:person.mobileHint');
      await context.capture('apply-walk-in');
    },
  },
  {
    name: 'apply-saved-people',
    async run(context) {
      const { page, t, capture } = context;
      const driver = await createApplyDriver(context, 'mh-birth');
      await remoteCommands.deleteCollection('users/citizen2/beneficiaries');
      await driver.openApp();
      await page.getByRole('tab', { name: t('common:tabs.profile') }).click();
      await driver.press('account:profile.beneficiaries');
      await driver.waitForText('apply:beneficiaries.emptyTitle');
      await capture('saved-people-empty');
      await driver.press('apply:beneficiaries.add');
      await page
        .getByLabel(t('apply:person.name'), { exact: true })
        .fill('Meera Jadhav');
      await page
        .getByLabel(t('apply:person.dob'), { exact: true })
        .fill('05061968');
      await page.getByRole('radio').first().click();
      await capture('saved-person');
      await driver.press('common:save');
      await driver.getButton(t('apply:beneficiaries.add')).waitFor();
      await capture('saved-people');
    },
  },
];
