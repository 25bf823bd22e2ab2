import { screen } from '@testing-library/react-native';
import { press, resetServer } from './support';
import { completePayment } from './support/completePayment';
import { openPayment } from './support/openPayment';

beforeAll(resetServer);

async function cancelAtGateway() {
  const session = await openPayment();
  await press('Pay ₹69');
  await completePayment(session.app.device, 'cancel');
  await screen.findByText(/You cancelled it/);
  return session;
}

test('after a cancelled payment the tracker shows failed with Retry, and payment is still awaited', async () => {
  const { readApplication } = await cancelAtGateway();

  await press('Back');

  expect(
    await screen.findByRole('button', { name: 'Retry payment' }),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Payment failed')).not.toHaveLength(0);
  expect((await readApplication()).status).toBe('awaiting_payment');
});

test('Retry works at once after a cancellation', async () => {
  const { app } = await cancelAtGateway();

  await press('Retry ₹69');
  await completePayment(app.device);

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});
