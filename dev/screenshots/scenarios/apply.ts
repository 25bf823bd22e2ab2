import { remoteCommands } from '../../commands/remoteCommands';
import { getLogin } from '../../seed/logins';
import { createApplyDriver } from '../applyDriver';
import type { Scenario } from '../scenario';

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'apply-income',
    async run(context) {
      const { page, capture } = context;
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
      await driver.captureOnText('form:required.number', 'form-error');
      await page
        .getByLabel(driver.getLabel('income'), { exact: true })
        .fill(String(income));
      await driver.press('common:continue');
      await driver.waitForPage(3);
      await capture('form-repeating-group');
      await driver.press('common:continue');
      await driver.waitForPage(4);
      await capture('form-documents');
      await driver.getFileButton('form:file.pdf', 'incomeProof').click();
      await driver.captureOnText(
        'form:file.waitingForPdf',
        'form-waiting-for-pdf',
      );
      for (const key of ['incomeProof', 'declaration']) {
        await driver.getFileButton('form:file.camera', key).click();
        await driver.captureOnText('form:camera.hint', 'form-camera');
        await driver.press('form:camera.takePhoto');
        await driver.getFileButton('common:remove', key).waitFor();
      }
      await driver.press('common:continue');
      await driver.captureOnText('apply:review.title', 'review');
      await driver.press('apply:review.sign');
      await driver.captureOnText(
        'apply:review.declarationRequired',
        'review-unsigned',
      );
      await page.getByRole('checkbox').click();
      await driver.press('apply:review.sign');
      await page
        .frameLocator('iframe')
        .getByRole('button', { name: 'Sign' })
        .click();
      await driver.captureOnText('apply:review.signed', 'review-signed');
      await driver.press('apply:review.submit');
      await driver.captureOnText('apply:review.refused', 'review-refused');
    },
  },
  {
    name: 'apply-offline',
    async run(context) {
      const { page } = context;
      const driver = await createApplyDriver(context, 'mh-birth');
      await driver.storeDraft({ hasConflict: true });
      await driver.openApp();
      await driver.openDraft();
      await driver.waitForText('apply:conflict.message');
      await page.context().setOffline(true);
      await driver.captureOnText('common:offline', 'form-offline-conflict');
      for (const pageNumber of [1, 2, 3]) {
        await driver.waitForPage(pageNumber);
        await driver.press('common:continue');
      }
      await page.getByRole('checkbox').click();
      await driver.press('apply:review.submit');
      await driver.captureOnText('apply:queued.message', 'submit-queued');
      await driver.press('apply:queued.action');
      await driver.captureOnText(
        'apply:draft.state.pending',
        'applications-queued',
      );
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
      await driver.captureOnText('apply:restart.action', 'draft-restart');
      await driver.press('common:back');
      await driver.openTab('services');
      await driver.pressApply();
      await driver.captureOnText('apply:resume.title', 'draft-resume');
      await driver.press('apply:draft.discard');
      await driver.captureOnText('apply:draft.discardTitle', 'draft-discard');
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
      const { page, t } = context;
      const driver = await createApplyDriver(context, 'mh-senior');
      await remoteCommands.createApplication({
        serviceId: 'mh-senior',
        uid: 'citizen2',
      });
      await driver.openApp();
      await driver.pressApply();
      await driver.captureOnText('apply:duplicate.title', 'apply-duplicate');
      await driver.press('apply:resume.startNew');
      await page
        .getByRole('radio', { name: t('common:yes'), exact: true })
        .click();
      await driver.press('common:continue');
      for (const pageNumber of [1, 2]) {
        await driver.waitForPage(pageNumber);
        await driver.press('common:continue');
      }
      await driver.captureOnText(
        'form:file.savedEarlier',
        'form-earlier-documents',
      );
    },
  },
  {
    name: 'apply-walk-in',
    async run(context) {
      const driver = await createApplyDriver(
        context,
        'mh-death',
        'mh-operator',
      );
      await driver.openApp();
      await driver.pressApply();
      await driver.captureOnText('apply:applicant.title', 'apply-for-whom');
      await context.page.getByText(context.t('apply:applicant.walkIn')).click();
      await driver.captureOnText('apply:person.mobileHint', 'apply-walk-in');
    },
  },
  {
    name: 'apply-saved-people',
    async run(context) {
      const { page, capture } = context;
      const driver = await createApplyDriver(context, 'mh-birth');
      await remoteCommands.deleteCollection('users/citizen2/beneficiaries');
      await driver.openApp();
      await driver.openTab('profile');
      await driver.press('account:profile.beneficiaries');
      await driver.captureOnText(
        'apply:beneficiaries.emptyTitle',
        'saved-people-empty',
      );
      await driver.press('apply:beneficiaries.add');
      await driver.fill('apply:person.name', 'Meera Jadhav');
      await driver.fill('apply:person.dob', '05061968');
      await page.getByRole('radio').first().click();
      await capture('saved-person');
      await driver.press('common:save');
      await driver.getButton('apply:beneficiaries.add').waitFor();
      await page.getByText('Meera Jadhav').waitFor();
      await capture('saved-people');
    },
  },
];
