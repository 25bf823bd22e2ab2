import { act, screen } from '@testing-library/react-native';
import { startApp } from './startApp';

/** Starts the citizen variant as the applicant and follows a link to the tracker. */
export async function openTracker(applicationId) {
  const app = await startApp({ login: 'citizen' });
  await screen.findByLabelText('Search services');
  await act(async () =>
    app.device.controls.openLink(`arzi://applications/${applicationId}`),
  );
  await screen.findByRole('heading', { name: 'Progress' });
  return app;
}
