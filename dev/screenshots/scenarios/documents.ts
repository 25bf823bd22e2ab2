import path from 'node:path';
import { fileRefSchema, revokeDocumentContract } from '@arzi/domain';
import { remoteCommands } from '../../commands/remoteCommands';
import { issueSampleDocument } from '../../seed/sampleDocuments';
import { createApplyDriver } from '../applyDriver';
import type { Scenario, ScenarioContext } from '../scenario';
import { createScreenDriver } from '../screenDriver';

async function openMyDocuments(context: ScenarioContext, login: string) {
  const app = createScreenDriver(context);
  await context.open({ variant: 'citizen', login, tenant: 'mh' });
  await app.openTab('profile');
  await app.press('account:profile.documents');
}

async function captureHolderScreens(context: ScenarioContext) {
  const app = createScreenDriver(context);
  const { page, language, outputDirectory } = context;
  await issueSampleDocument(remoteCommands, { serviceId: 'mh-park' });
  const income = await issueSampleDocument(remoteCommands, {
    serviceId: 'mh-income',
    language,
  });
  const birth = await issueSampleDocument(remoteCommands, {
    serviceId: 'mh-birth',
    language: 'mr',
    values: {
      childName: 'अन्वी क्षीरसागर',
      motherName: 'आशा क्षीरसागर',
      fatherName: 'नीलेश क्षीरसागर',
      placeOfBirth: 'ग्रामीण रुग्णालय, वाघोली',
      address: '12, शिवाजी चौक, वाघोली',
    },
  });

  await openMyDocuments(context, 'citizen');
  await page.getByRole('button', { name: birth.applicationNumber }).waitFor();
  await page.getByRole('button', { name: income.applicationNumber }).waitFor();
  await context.capture('my-documents');
  await page.getByRole('button', { name: income.applicationNumber }).click();
  await app.captureOnText('documents:savedOffline', 'document');
  await app.waitForPdf(() => app.press('documents:viewPdf'));
  await context.capture('file-viewer');

  await remoteCommands.callAs('mh-admin', revokeDocumentContract.name, {
    documentId: income.id,
    reason: 'The field report was filed for another household.',
  });
  await app.press('common:back');
  await page.getByText('The field report was filed').hover();
  await page.mouse.wheel(0, -1000);
  await context.capture('document-revoked');

  await app.press('common:back');
  await page.getByRole('button', { name: birth.applicationNumber }).click();
  const download = page.waitForEvent('download');
  await app.press('common:download');
  await (await download).saveAs(path.join(outputDirectory, 'certificate.pdf'));
}

async function capturePhotoViewer(context: ScenarioContext) {
  const { page, t } = context;
  const driver = await createApplyDriver(context, 'mh-birth');
  const answers = Object.entries(driver.values).filter(
    ([, value]) => !fileRefSchema.safeParse(value).success,
  );
  await driver.storeDraft({ values: Object.fromEntries(answers) });
  await driver.openApp();
  await driver.openDraft();
  for (const pageNumber of [1, 2]) {
    await driver.waitForPage(pageNumber);
    await driver.press('common:continue');
  }
  await page
    .getByRole('button', { name: `${t('form:file.camera')}:` })
    .first()
    .click();
  await driver.press('form:camera.takePhoto');
  await page.getByText('.jpg').click();
  await page.locator('img[src^="blob:"]').waitFor();
  await context.capture('file-viewer-photo');
}

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  {
    name: 'my-documents-empty',
    async run(context) {
      const app = createScreenDriver(context);
      await openMyDocuments(context, 'mh-designer');
      await app.captureOnText('documents:empty.title', 'my-documents-empty');
    },
  },
  { name: 'issued-document', run: captureHolderScreens },
  { name: 'photo-viewer', run: capturePhotoViewer },
];
