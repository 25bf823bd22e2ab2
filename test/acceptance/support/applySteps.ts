import { publishServiceVersionContract } from '@arzi/domain/src/authoring';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { remoteCommands } from '../../../dev/commands/remoteCommands';
import { SAMPLE_TENANTS } from '../../../dev/seed/catalogue';
import { press, typeText } from './actions';

export const JPEG_BYTES = Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);
export const PDF_BYTES = Uint8Array.from(Buffer.from('%PDF-1.4 sample'));

export async function openApplyScreen(app, serviceId) {
  await screen.findByRole('tab', { name: 'Services' });
  act(() => app.device.controls.openLink(`arzi://services/${serviceId}`));
  await press('Apply');
}

export async function attachPhoto(app, label) {
  app.device.controls.queueGalleryPhoto(JPEG_BYTES);
  await press(`Gallery: ${label}`);
  await screen.findByRole('button', { name: `Remove: ${label}` });
}

export async function fillChildPage(dateOfBirth = '01/02/2022') {
  await typeText("Child's full name", 'Aarav Kulkarni');
  await typeText('Date of birth', dateOfBirth);
  await press('Male', 'radio');
  await typeText('Place of birth', 'Pune');
  await press('Continue');
}

export async function fillParentsPage() {
  await typeText("Mother's full name", 'Asha Kulkarni');
  await typeText('House and street', '12 Station Road');
  await press('Haveli', 'radio');
  await press('Continue');
}

/** Ends on the review. */
export async function fillBirthForm(app) {
  await fillChildPage();
  await fillParentsPage();
  await attachPhoto(app, 'Hospital report');
  await press('Continue');
}

export async function fillAddress() {
  await typeText('House and street', '12 Station Road');
  await typeText('Village or town', 'Wagholi');
  await press('Haveli', 'radio');
  await press('Continue');
}

/** Ends on the identity check. The personal details are prefilled. */
export async function fillIncomeForm(app) {
  await fillAddress();
  await press('Business', 'radio');
  await typeText('Yearly family income', '१,२०,०००');
  await press('Education', 'radio');
  await press('Continue');
  await press('Continue');
  await attachPhoto(app, 'Address proof');
  await attachPhoto(app, 'Income proof');
  await attachPhoto(app, 'Self-declaration');
  await press('Continue');
}

export const acceptDeclaration = () => press(/details are true/, 'checkbox');

export async function submitReview() {
  await acceptDeclaration();
  await press('Submit application');
}

export const listApplications = () =>
  remoteCommands.listDocuments({ collection: 'applications' });

export const listRemoteDrafts = (uid = 'citizen') =>
  remoteCommands.listDocuments({ collection: `users/${uid}/drafts` });

/** Resolves to the account's only remote draft once its values match `expectedValues`. */
export function waitForRemoteDraft(expectedValues) {
  return waitFor(
    async () => {
      const drafts = await listRemoteDrafts();
      expect(drafts).toMatchObject([{ values: expectedValues }]);
      return drafts[0];
    },
    { interval: 500 },
  );
}

/** Publishes the birth certificate again, with a new key for "Place of birth". */
export function publishNewBirthVersion() {
  const definition = SAMPLE_TENANTS[0].definitions.find(
    ({ service }) => service.slug === 'birth',
  );
  const definitionJson = JSON.stringify(definition).replaceAll(
    'placeOfBirth',
    'birthTown',
  );
  return remoteCommands.callAs(
    'mh-designer',
    publishServiceVersionContract.name,
    { idempotencyKey: randomUUID(), definitionJson },
  );
}
