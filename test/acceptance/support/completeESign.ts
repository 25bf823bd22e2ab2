import { E_SIGN_RETURN_URL } from '@arzi/domain';
import { act, waitFor } from '@testing-library/react-native';
import { remoteCommands } from '../../../dev/commands/remoteCommands';

/** Waits for the provider's page, answers it with `status`, and returns to the app. */
export async function completeESign(device, status = 'signed') {
  const pageUrl = await waitFor(() => device.controls.getWebPageUrl());
  await remoteCommands.answerESignPage(pageUrl, status);
  await act(() => device.controls.navigateWebPage(E_SIGN_RETURN_URL));
}
