import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';
import { useHashLocation } from 'wouter/use-hash-location';
import type { FirebaseClient } from '../../../src/services/firebaseClient';
import { ToastRegion } from '../components/Toast';
import { createServices } from '../services/createServices';
import { SignInLayout } from '../signIn/SignInLayout';
import '../styles/index.css';
import { App } from './App';
import { applyTheme } from './applyTheme';
import { ServicesContext } from './contexts';
import { ErrorBoundary } from './ErrorBoundary';

/** `client` is null in a build without Firebase settings. */
export function renderStudio(client: FirebaseClient | null): void {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('index.html has no element with id "root"');
  }
  applyTheme();
  createRoot(container).render(
    client === null ? (
      <SignInLayout title="Studio is not set up">
        <p>
          It was built without app-settings.json. Ask whoever deploys Arzi to
          add that file and deploy again.
        </p>
      </SignInLayout>
    ) : (
      <ErrorBoundary>
        <ServicesContext value={createServices(client)}>
          {/* Routes live in the URL's fragment, so they work under any path prefix. */}
          <Router hook={useHashLocation}>
            <App />
          </Router>
        </ServicesContext>
        <ToastRegion />
      </ErrorBoundary>
    ),
  );
}
