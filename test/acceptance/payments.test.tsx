import { POLLING_DURATION_MS } from '@arzi/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { press, remoteCommands, resetServer, setTime } from './support';
import { answerGatewayPage, completePayment } from './support/completePayment';
import { openPayment } from './support/openPayment';
import { testClock } from './support/server';

const UPI_LINK = 'upi://pay?pa=sandbox@invalid';

beforeAll(resetServer);

async function expectPaid() {
  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
}

async function leavePending() {
  const { app } = await openPayment();
  await press('Pay ₹69');
  const paymentId = await completePayment(app.device, 'stayPending');
  await screen.findByText('Payment pending');
  return paymentId;
}

test("the gateway's signed callback alone ends the payment", async () => {
  const { app } = await openPayment();
  await press('Pay ₹69');
  await answerGatewayPage(app.device, 'pay', { sendsCallback: true });
  await expectPaid();
});

test('closing the page asks for the status', async () => {
  const { app } = await openPayment();
  await press('Pay ₹69');
  await answerGatewayPage(app.device, 'pay');
  await press('Back');
  await expectPaid();
});

test('a page that is closed unanswered reopens with the same order', async () => {
  const { app, readApplication } = await openPayment();
  await press('Pay ₹69');
  await waitFor(() => app.device.controls.getWebPageUrl());
  const { paymentId } = await readApplication();
  await press('Back');
  await press('Continue payment');
  expect(await completePayment(app.device)).toBe(paymentId);
});

test('a UPI link opens outside, and the app asks for the status on return', async () => {
  const { app } = await openPayment();
  const { controls } = app.device;
  await press('Pay ₹69');
  await answerGatewayPage(app.device, 'pay');

  await act(() => controls.navigateWebPage(UPI_LINK));
  await act(() => controls.setForeground(false));
  await act(() => controls.setForeground(true));

  expect(controls.openedUrls).toEqual([UPI_LINK]);
  await expectPaid();
});

test('polling finds the result of a pending payment', async () => {
  await remoteCommands.answerPayment(await leavePending(), 'pay');
  await expectPaid();
});

test('after 15 minutes a pending payment offers Check again', async () => {
  const paymentId = await leavePending();
  expect(screen.queryByText('Check again')).toBeNull();

  await setTime(
    new Date(testClock.now().getTime() + POLLING_DURATION_MS).toISOString(),
  );
  await screen.findByText('Check again');
  await remoteCommands.answerPayment(paymentId, 'pay');
  await press('Check again');

  await expectPaid();
});

test('a pending challan can be dropped for another method', async () => {
  const { app } = await openPayment();
  await press(/State treasury challan/, 'radio');
  await press('Pay ₹69');
  await completePayment(app.device, 'stayPending');
  await screen.findByText('Challan number');

  await press('Pay another way');
  await press('Cancel payment');
  await press('Retry ₹69');
  await completePayment(app.device);

  await expectPaid();
});

test('offline, Pay is queued and starts only on Pay now', async () => {
  const { app, readApplication } = await openPayment();
  await app.goOffline();
  await press('Pay ₹69');
  await screen.findByText('Payment is waiting for a connection');

  await app.goOnline();
  await screen.findByRole('button', { name: 'Pay now' });
  expect((await readApplication()).paymentId).toBeNull();

  await press('Pay now');
  await completePayment(app.device);
  await expectPaid();
});
