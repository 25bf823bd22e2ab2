import { screen } from '@testing-library/react-native';
import {
  press,
  remoteCommands,
  resetServer,
  setTime,
  typeText,
} from '../support';
import { openTracker } from '../support/openTracker';

const REASON = 'The residence proof covers only four years.';
const GROUNDS = 'My school records cover the other years.';
let application;

beforeEach(async () => {
  await resetServer();
  await setTime('2027-03-01T06:00:00Z');
  application = await remoteCommands.createApplication({
    serviceId: 'mh-domicile',
    until: 'decision',
  });
});

function rejectApplication() {
  return remoteCommands.actOnApplication(application.id, {
    action: 'reject',
    comment: REASON,
  });
}

async function fileAppeal() {
  await press('Appeal');
  await typeText('Why are you appealing?', GROUNDS);
  await press('File appeal');
  await screen.findByText('Your appeal is being heard');
  const { appeal } = await remoteCommands.readDocument(
    `applications/${application.id}`,
  );
  return remoteCommands.readDocument(`applications/${appeal.applicationId}`);
}

it('fills in the case and the last date after a rejection', async () => {
  await rejectApplication();
  await openTracker(application.id);
  await press('Appeal');
  expect(await screen.findByText('31 March 2027')).toBeVisible();
  expect(screen.getByText(application.number)).toBeVisible();
  expect(screen.getByText(REASON)).toBeVisible();
});

it('asks for the grounds before filing', async () => {
  await rejectApplication();
  await openTracker(application.id);
  await press('Appeal');
  await press('File appeal');
  expect(await screen.findByText('Write why you are appealing.')).toBeVisible();
});

it('sends an appeal against a missed deadline to the appellate role', async () => {
  await setTime('2027-03-20T06:00:00Z');
  await openTracker(application.id);
  expect(await fileAppeal()).toMatchObject({
    assigneeRole: 'subDivisionalOfficer',
    appealOf: { reason: 'delay' },
    data: { grounds: GROUNDS },
  });
});

it('reopens the rejected application when the appeal is allowed', async () => {
  await rejectApplication();
  await openTracker(application.id);
  const appeal = await fileAppeal();
  await remoteCommands.actOnApplication(appeal.id, { action: 'approve' });
  await remoteCommands.runJobs();
  await screen.findByText('Your appeal was allowed');
  await press('Original application');
  expect(await screen.findByText('Reopened on appeal')).toBeVisible();
  expect(await screen.findByText('The office is working on it')).toBeVisible();
});

it('offers no appeal 31 days after the rejection', async () => {
  await rejectApplication();
  await setTime('2027-04-01T06:00:00Z');
  await openTracker(application.id);
  expect(screen.getByText('Your application was rejected')).toBeVisible();
  expect(screen.queryByText('You can appeal')).toBeNull();
});
