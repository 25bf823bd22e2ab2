import { PAYMENT_RETURN_URL } from '@arzi/domain';
import { act, waitFor } from '@testing-library/react-native';

/** Waits for the gateway's page and presses its `answer` button. Returns the payment's id. */
export async function answerGatewayPage(
  device,
  answer,
  { sendsCallback = false } = {},
) {
  const pageUrl = await waitFor(() => device.controls.getWebPageUrl());
  const response = await act(() =>
    fetch(pageUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ answer, skipCallback: !sendsCallback }),
    }),
  );
  expect(response.status).toBe(200);
  return pageUrl.split('paymentId=')[1];
}

/** Answers the gateway's page and returns to the app, which has to ask for the result. */
export async function completePayment(device, answer = 'pay') {
  const paymentId = await answerGatewayPage(device, answer);
  await act(() => device.controls.navigateWebPage(PAYMENT_RETURN_URL));
  return paymentId;
}
