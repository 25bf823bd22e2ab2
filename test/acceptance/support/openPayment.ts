import { act, screen } from '@testing-library/react-native';
import { remoteCommands } from '../../../dev/commands/remoteCommands';
import { press } from './actions';
import { startApp } from './startApp';

/** Submits an application that owes ₹69, and opens its Payment screen from the tracker. */
export async function openPayment(options = {}) {
  const application = await remoteCommands.createApplication({
    serviceId: 'mh-domicile',
    ...options,
  });
  const app = await startApp({ login: application.submittedByUid });
  await screen.findByLabelText('Search services');
  await act(() =>
    app.device.controls.openLink(`arzi://applications/${application.id}`),
  );
  await press('Pay ₹69');
  await screen.findByText('Pay with');
  return {
    app,
    application,
    readApplication: () =>
      remoteCommands.readDocument(`applications/${application.id}`),
  };
}
