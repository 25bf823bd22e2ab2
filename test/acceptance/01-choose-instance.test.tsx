import { screen } from '@testing-library/react-native';
import { getLogin } from '../../dev/seed/logins';
import { press, remoteCommands, resetServer, startApp } from './support';
import { enterOtp, requestOtp } from './support/signIn';

beforeAll(resetServer);

it('shows Services in the language chosen on a fresh install', async () => {
  const { mobile } = getLogin('citizen');
  const service = await remoteCommands.readDocument('services/mh-birth');
  await startApp();

  await press(/Maharashtra/, 'radio');
  await press('मराठी');
  await press('पुढे जा');
  await requestOtp(mobile, 'mr');
  await enterOtp(mobile, 'mr');

  expect(await screen.findByText(service.name.mr)).toBeOnTheScreen();
});

it("offers only the chosen tenant's languages", async () => {
  await startApp();
  await press(/Tamil Nadu/, 'radio');
  expect(screen.getByText('தமிழ்')).toBeOnTheScreen();
  expect(screen.queryByText('मराठी')).toBeNull();
});

it('remembers the choice after a restart', async () => {
  const app = await startApp();
  await press(/Maharashtra/, 'radio');
  await press('मराठी');
  await press('पुढे जा');
  await screen.findByLabelText('मोबाइल क्रमांक');

  await app.restart();

  expect(await screen.findByLabelText('मोबाइल क्रमांक')).toBeOnTheScreen();
});
