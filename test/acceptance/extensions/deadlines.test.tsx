import { screen } from '@testing-library/react-native';
import { remoteCommands, resetServer, setTime } from '../support';
import { openTracker } from '../support/openTracker';

let application;

beforeEach(async () => {
  await resetServer();
  await setTime('2027-03-01T06:00:00Z');
  application = await remoteCommands.createApplication({
    serviceId: 'mh-domicile',
    until: 'scrutiny',
  });
});

async function escalateAt(instant) {
  await setTime(instant);
  await remoteCommands.runScheduledTasks('escalateOverdueTasks');
}

it('shows the due date, and no escalation up to that day', async () => {
  await escalateAt('2027-03-16T06:00:00Z');
  await openTracker(application.id);
  expect(screen.getByText(/A decision is due by 16 March 2027/)).toBeVisible();
  expect(screen.queryByText(/can now act on it/)).toBeNull();
});

it('tells the applicant who can act on an escalated application', async () => {
  await escalateAt('2027-03-17T06:00:00Z');
  await openTracker(application.id);
  expect(screen.getByText('The decision is overdue')).toBeVisible();
  expect(
    await screen.findByText(/the Sub-Divisional Officer can now act on it/),
  ).toBeVisible();
});
