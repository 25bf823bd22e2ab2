import { screen } from '@testing-library/react-native';
import { press, remoteCommands, resetServer } from '../support';
import { openTracker } from '../support/openTracker';

beforeAll(resetServer);

it('withdraws an undecided application after confirmation', async () => {
  const { id } = await remoteCommands.createApplication({
    serviceId: 'mh-birth',
  });
  await openTracker(id);
  await press('Withdraw application');
  await press('Withdraw');
  expect(
    await screen.findByText('This application is withdrawn'),
  ).toBeVisible();
  expect(await remoteCommands.readDocument(`applications/${id}`)).toMatchObject(
    {
      status: 'withdrawn',
      queueKey: null,
    },
  );
});

it('warns that a paid fee is not refunded', async () => {
  const { id } = await remoteCommands.createApplication({
    serviceId: 'mh-domicile',
    until: 'scrutiny',
  });
  await openTracker(id);
  await press('Withdraw application');
  // The dialog fades in on the native driver, so its opacity stays 0 under Jest.
  expect(await screen.findByText(/does not refund the fee/)).toBeOnTheScreen();
});

it('offers no withdrawal after a decision', async () => {
  const { id } = await remoteCommands.createApplication({
    serviceId: 'mh-birth',
    until: 'decided',
  });
  await openTracker(id);
  expect(screen.getByRole('button', { name: 'Your answers' })).toBeVisible();
  expect(screen.queryByText('Withdraw application')).toBeNull();
});
