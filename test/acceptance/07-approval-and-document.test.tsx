import { act, screen, waitFor } from '@testing-library/react-native';
import { getLogin } from '../../dev/seed/logins';
import { createI18n } from '../../src/i18n';
import { checkPdfSignature, readPdfQrCode } from '../support/inspectPdf';
import {
  press,
  remoteCommands,
  resetServer,
  startApp,
  typeText,
} from './support';
import { JPEG_BYTES } from './support/applySteps';
import {
  createTask,
  readApplication,
  startDesk,
  waitForApplication,
} from './support/desk';
import { enterOtp, requestOtp } from './support/signIn';

beforeEach(resetServer);

async function approveInDesk(application) {
  await startDesk('registrar');
  await press(new RegExp(application.number));
  await press('Approve');
  await screen.findByText('No tasks pending');
  await waitForApplication(application, { status: 'delivered' });
}

async function downloadDocument(app, application, language) {
  const { t } = createI18n(language);
  await screen.findByRole('tab', { name: t('common:tabs.services') });
  act(() =>
    app.device.controls.openLink(`arzi://applications/${application.id}`),
  );
  await press(t('tracking:actions.download'));
  await press(t('common:download'));
  await waitFor(() => expect(app.device.controls.savedFiles).toHaveLength(1));
  return Buffer.from(app.device.controls.savedFiles[0].bytes);
}

/** From the Services tab to the acknowledgement. */
async function applyForBirthCertificateInMarathi(app) {
  const { t } = createI18n('mr');
  const service = await remoteCommands.readDocument('services/mh-birth');
  const { fields } = await remoteCommands.readDocument(
    'services/mh-birth/versions/1',
  );
  const getField = key => fields.find(field => field.key === key);
  const fillField = (key, text) => typeText(getField(key).label.mr, text);
  const chooseOption = key =>
    press(getField(key).optionLabels[getField(key).options[0]].mr, 'radio');
  const reportLabel = getField('hospitalReport').label.mr;

  await press(new RegExp(service.name.mr));
  await press(t('catalogue:apply'));
  await fillField('childName', 'आर्या क्षीरसागर');
  await fillField('dateOfBirth', '०१/०२/२०२२');
  await chooseOption('gender');
  await fillField('placeOfBirth', 'पुणे');
  await press(t('common:continue'));
  await fillField('motherName', 'आशा क्षीरसागर');
  await fillField('address', '१२ स्टेशन रोड');
  await chooseOption('taluka');
  await press(t('common:continue'));
  app.device.controls.queueGalleryPhoto(JPEG_BYTES);
  await press(`${t('form:file.gallery')}: ${reportLabel}`);
  await screen.findByRole('button', {
    name: `${t('common:remove')}: ${reportLabel}`,
  });
  await press(t('common:continue'));
  await press(
    new RegExp(t('apply:review.declaration', { department: '.+' })),
    'checkbox',
  );
  await press(t('apply:review.submit'));
  await screen.findByText(/^MH-BIRTH-\d{4}-0000001$/);
}

test('an approval delivers a downloadable document with a QR and a URL of its own', async () => {
  const application = await createTask('birth', 'Aarav Naik');
  await approveInDesk(application);

  const pdf = await downloadDocument(
    await startApp({ login: 'citizen' }),
    application,
    'en',
  );

  const { documentIds } = await readApplication(application);
  const { url, qrPayload } = await remoteCommands.readDocument(
    `documents/${documentIds.output}`,
  );
  expect(url).toContain(documentIds.output);
  expect(readPdfQrCode(pdf)).toBe(qrPayload);
});

test('a citizen applies in Marathi on a fresh install and gets the signed certificate', async () => {
  const { mobile } = getLogin('citizen');
  const app = await startApp();
  await press(/Maharashtra/, 'radio');
  await press('मराठी');
  await press('पुढे जा');
  await requestOtp(mobile, 'mr');
  await enterOtp(mobile, 'mr');
  await applyForBirthCertificateInMarathi(app);
  const [application] = await remoteCommands.listDocuments({
    collection: 'applications',
  });

  await approveInDesk(application);
  await app.restart();
  const pdf = await downloadDocument(app, application, 'mr');

  expect(application).toMatchObject({
    language: 'mr',
    beneficiary: { name: 'आर्या क्षीरसागर' },
  });
  expect(checkPdfSignature(pdf)).toContain('Signature is Valid');
}, 300_000);
