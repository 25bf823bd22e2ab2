import { remoteCommands } from '../../commands/remoteCommands';
import {
  alterQrContent,
  forgeQrContent,
  issueSampleDocument,
} from '../../seed/sampleDocuments';
import type { Scenario, ScenarioContext } from '../scenario';
import { createScreenDriver } from '../screenDriver';

async function scanCode({ page }: ScenarioContext, content: string) {
  await page.getByLabel('QR content').fill(content);
  await page.keyboard.press('Enter');
}

async function captureScanResults(context: ScenarioContext) {
  const app = createScreenDriver(context);
  const document = await issueSampleDocument(remoteCommands, {
    serviceId: 'mh-birth',
  });
  await context.open({ variant: 'citizen', tenant: 'mh' });
  await app.press('account:signIn.verifyDocument');
  await app.captureOnText('verify:hint', 'scan');

  const contentsByStatus = {
    valid: document.qrPayload,
    altered: alterQrContent(document),
    forged: forgeQrContent(document),
    foreign: 'upi://pay?pa=shop@example',
  };
  for (const [status, content] of Object.entries(contentsByStatus)) {
    await scanCode(context, content);
    await app.captureOnText(`verify:status.${status}.title`, `scan-${status}`);
    await app.press('verify:scanAnother');
  }
  await context.page.context().setOffline(true);
  await scanCode(context, document.qrPayload);
  await app.captureOnText('verify:offline.genuineTitle', 'scan-offline');
}

async function captureRedemption(context: ScenarioContext) {
  const app = createScreenDriver(context);
  const ticket = await issueSampleDocument(remoteCommands, {
    serviceId: 'mh-park',
  });
  await context.open({ variant: 'workflow', login: 'mh-gateKeeper' });
  await app.press('common:tabs.scan');
  await scanCode(context, ticket.qrPayload);
  await app.captureOnText('verify:redeem.action', 'desk-scan-ticket');
  await app.press('verify:redeem.action');
  await app.captureOnText('verify:redeem.title', 'desk-scan-admitted');
  await app.press('verify:scanAnother');
  await scanCode(context, ticket.qrPayload);
  await app.captureOnText('verify:status.redeemed.title', 'desk-scan-used');
}

async function captureRevocation(context: ScenarioContext) {
  const app = createScreenDriver(context);
  const { page, t } = context;
  const document = await issueSampleDocument(remoteCommands, {
    serviceId: 'mh-birth',
  });
  await context.open({ variant: 'workflow', login: 'mh-registrar' });
  await app.press('common:tabs.scan');
  await scanCode(context, document.qrPayload);
  await app.press('verify:openApplication');
  await app.press('tasks:detail.viewDocument');
  await app.captureOnText('documents:viewPdf', 'desk-document');
  await app.getButton('verify:revoke.action').scrollIntoViewIfNeeded();
  await context.capture('desk-document-actions');
  await app.press('common:back');
  await app.press('common:back');
  await app.press('verify:revoke.action');
  await page.getByLabel(t('verify:revoke.reason')).fill('Duplicate entry');
  await context.capture('desk-revoke');
  await app.press('verify:revoke.confirm');
  await app.captureOnText('verify:status.revoked.title', 'desk-scan-revoked');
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

export const seedApplicationCount = 0;

export const scenarios: Scenario[] = [
  { name: 'scan-results', run: captureScanResults },
  { name: 'ticket-redemption', run: captureRedemption },
  { name: 'revocation', run: captureRevocation },
  { name: 'verification-page', run: captureVerificationPages },
];
