import path from 'node:path';
import { revokeDocumentContract } from '@arzi/domain';
import { remoteCommands } from '../../commands/remoteCommands';
import {
  alterQrContent,
  forgeQrContent,
  issueSampleDocument,
} from '../../seed/sampleDocuments';
import type { Scenario, ScenarioContext } from '../scenario';

function pressButton({ page, t }: ScenarioContext, key: string) {
  return page.getByRole('button', { name: t(key), exact: true }).click();
}

async function captureWhenShown(
  context: ScenarioContext,
  key: string,
  name: string,
) {
  await context.page.getByText(context.t(key), { exact: true }).waitFor();
  await context.capture(name);
}

async function openMyDocuments(context: ScenarioContext, login: string) {
  await context.open({ variant: 'citizen', login, tenant: 'mh' });
  await context.page
    .getByRole('tab', { name: context.t('common:tabs.profile') })
    .click();
  await pressButton(context, 'documents:myDocuments');
}

async function scanCode({ page }: ScenarioContext, content: string) {
  await page.getByLabel('QR content').fill(content);
  await page.keyboard.press('Enter');
}

async function captureHolderScreens(context: ScenarioContext) {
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
  await captureWhenShown(context, 'documents:savedOffline', 'document');
  await pressButton(context, 'documents:viewPdf');
  await page.locator('iframe').waitFor();
  await context.capture('file-viewer');

  await remoteCommands.callAs('mh-admin', revokeDocumentContract.name, {
    documentId: income.id,
    reason: 'The field report was filed for another household.',
  });
  await pressButton(context, 'common:back');
  await page.getByText('The field report was filed').hover();
  await page.mouse.wheel(0, -1000);
  await context.capture('document-revoked');

  await pressButton(context, 'common:back');
  await page.getByRole('button', { name: birth.applicationNumber }).click();
  const download = page.waitForEvent('download');
  await pressButton(context, 'common:download');
  await (await download).saveAs(path.join(outputDirectory, 'certificate.pdf'));
}

async function captureScanResults(context: ScenarioContext) {
  const document = await issueSampleDocument(remoteCommands, {
    serviceId: 'mh-birth',
  });
  await context.open({ variant: 'citizen', tenant: 'mh' });
  await pressButton(context, 'account:signIn.verifyDocument');
  await captureWhenShown(context, 'verify:hint', 'scan');

  const contentsByStatus = {
    valid: document.qrPayload,
    altered: alterQrContent(document),
    forged: forgeQrContent(document),
    foreign: 'upi://pay?pa=shop@example',
  };
  for (const [status, content] of Object.entries(contentsByStatus)) {
    await scanCode(context, content);
    await captureWhenShown(
      context,
      `verify:status.${status}.title`,
      `scan-${status}`,
    );
    await pressButton(context, 'verify:scanAnother');
  }
  await context.page.context().setOffline(true);
  await scanCode(context, document.qrPayload);
  await captureWhenShown(
    context,
    'verify:offline.genuineTitle',
    'scan-offline',
  );
}

async function captureRedemption(context: ScenarioContext) {
  const ticket = await issueSampleDocument(remoteCommands, {
    serviceId: 'mh-park',
  });
  await context.open({ variant: 'workflow', login: 'mh-gateKeeper' });
  await pressButton(context, 'common:tabs.scan');
  await scanCode(context, ticket.qrPayload);
  await captureWhenShown(context, 'verify:redeem.action', 'desk-scan-ticket');
  await pressButton(context, 'verify:redeem.action');
  await captureWhenShown(context, 'verify:redeem.title', 'desk-scan-admitted');
  await pressButton(context, 'verify:scanAnother');
  await scanCode(context, ticket.qrPayload);
  await captureWhenShown(
    context,
    'verify:status.redeemed.title',
    'desk-scan-used',
  );
}

async function captureRevocation(context: ScenarioContext) {
  const { page, t } = context;
  const document = await issueSampleDocument(remoteCommands, {
    serviceId: 'mh-birth',
  });
  await context.open({ variant: 'workflow', login: 'mh-registrar' });
  await pressButton(context, 'common:tabs.scan');
  await scanCode(context, document.qrPayload);
  await pressButton(context, 'verify:revoke.action');
  await page.getByLabel(t('verify:revoke.reason')).fill('Duplicate entry');
  await context.capture('desk-revoke');
  await pressButton(context, 'verify:revoke.confirm');
  await captureWhenShown(
    context,
    'verify:status.revoked.title',
    'desk-scan-revoked',
  );
}

async function captureVerificationPages({
  page,
  language,
  capture,
}: ScenarioContext) {
  const document = await issueSampleDocument(remoteCommands, {
    serviceId: 'mh-income',
  });
  await page.goto(`${document.qrPayload}?lang=${language}`);
  await page.evaluate('document.fonts.ready');
  await capture('web-verification-valid');
  await page.goto(`${alterQrContent(document)}?lang=${language}`);
  await capture('web-verification-altered');
}

export const scenarios: Scenario[] = [
  {
    name: 'my-documents-empty',
    async run(context) {
      await openMyDocuments(context, 'mh-designer');
      await captureWhenShown(
        context,
        'documents:empty.title',
        'my-documents-empty',
      );
    },
  },
  { name: 'issued-document', run: captureHolderScreens },
  { name: 'scan-results', run: captureScanResults },
  { name: 'ticket-redemption', run: captureRedemption },
  { name: 'revocation', run: captureRevocation },
  { name: 'verification-page', run: captureVerificationPages },
];
