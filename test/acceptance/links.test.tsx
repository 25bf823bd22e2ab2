import { act, screen } from '@testing-library/react-native';
import { getLogin } from '../../dev/seed/logins';
import { createFakeDevice } from '../support/device/createFakeDevice';
import { resetServer, startApp } from './support';
import { enterOtp, requestOtp } from './support/signIn';

beforeAll(resetServer);

it('opens the link that started the app once the user has signed in', async () => {
  const { mobile } = getLogin('citizen');
  const device = createFakeDevice();
  device.controls.setInitialLink({
    kind: 'url',
    url: 'arzi://services/mh-birth',
  });
  await startApp({ tenant: 'mh', device });
  await requestOtp(mobile);
  await enterOtp(mobile);
  expect(
    await screen.findByRole('button', { name: 'Apply' }),
  ).toBeOnTheScreen();
});

it.each([
  'arzi://unknown/page',
  'arzi://services/a%2Fb',
  'arzi://services/%E0%A4',
])('ignores %s', async url => {
  const app = await startApp({ login: 'citizen' });
  await screen.findByText('Birth certificate');
  act(() => app.device.controls.openLink(url));
  expect(screen.getByRole('tab', { name: 'Services' })).toBeOnTheScreen();
});
