import type { Page } from 'playwright-core';
import { remoteCommands } from '../../commands/remoteCommands';
import { createApplyDriver } from '../applyDriver';
import type { Scenario } from '../scenario';

/** The preview treats a dropped file as "Open with Arzi". */
function dropPdf(page: Page) {
  return page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(['%PDF-1.7'], 'hospital-letter.pdf'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  });
}

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'apply-incoming-pdf',
    async run(context) {
      const { page, t, capture } = context;
      const driver = await createApplyDriver(context, 'mh-birth');
      await driver.storeDraft();
      await driver.openApp();
      await driver.openDraft();
      await driver.waitForPage(1);
      await dropPdf(page);
      await driver.captureOnText('apply:pdf.replaces', 'pdf-chooser');

      await page.route('**/files/*', route => route.fulfill({ status: 500 }));
      await page.getByText(t('apply:pdf.replaces')).first().click();
      await page.getByText(t('form:file.status.failed')).waitFor();
      await capture('form-upload-failed');
    },
  },
  {
    name: 'apply-missing-draft',
    async run(context) {
      const driver = await createApplyDriver(context, 'mh-birth');
      await driver.storeDraft();
      await driver.openApp();
      await driver.openDraft();
      await driver.waitForPage(1);
      await remoteCommands.deleteCollection('users/citizen2/drafts');
      await driver.captureOnText('apply:draft.missingTitle', 'draft-missing');
    },
  },
  {
    name: 'apply-in-person',
    async run(context) {
      const driver = await createApplyDriver(context, 'mh-caste');
      await driver.openApp();
      await driver.openService();
      await driver.press('catalogue:inPerson.action');
      await driver.captureOnText('apply:notOffered.offices', 'apply-in-person');
    },
  },
  {
    // Only this tenant's definitions have Tamil labels.
    name: 'apply-tamil-nadu',
    async run(context) {
      const driver = await createApplyDriver(context, 'tn-nativity');
      await driver.storeDraft();
      await driver.openApp();
      await driver.getServiceCard().waitFor();
      await context.capture('services-tamil-nadu');
      await driver.openService();
      await driver.captureOnText(
        'catalogue:keepReady',
        'service-detail-tamil-nadu',
      );
      await driver.press('catalogue:apply');
      await driver.press('apply:resume.resume');
      await driver.waitForPage(1);
      await context.capture('form-tamil-nadu');
    },
  },
];
