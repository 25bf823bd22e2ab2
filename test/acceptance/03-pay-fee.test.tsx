import { screen } from '@testing-library/react-native';
import { press, remoteCommands, resetServer } from './support';
import { completePayment } from './support/completePayment';
import { openPayment } from './support/openPayment';

beforeAll(resetServer);

test('a payment that succeeds in the sandbox puts the application in process', async () => {
  const { app, readApplication } = await openPayment();

  await press('Pay ₹69');
  const paymentId = await completePayment(app.device);

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  expect((await readApplication()).status).toBe('in_process');
  expect(
    await remoteCommands.readDocument(`payments/${paymentId}`),
  ).toMatchObject({ status: 'success', amountPaise: 6900 });
});
