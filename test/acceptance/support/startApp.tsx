import { act, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { applyStartOptions } from '../../../dev/app/applyStartOptions';
import { createDevDependencies } from '../../../dev/app/createDevDependencies';
import { PORTS } from '../../../dev/emulators/ports';
import { CitizenApp } from '../../../src/app/CitizenApp';
import { WorkflowApp } from '../../../src/app/WorkflowApp';
import { createFakeDevice } from '../../support/device/createFakeDevice';
import { endFirestoreChannels, resetNetwork, setConnected } from './network';
import { testClock } from './server';

const APPS = { citizen: CitizenApp, workflow: WorkflowApp };

let stopRunningApp = async () => {};

// Firestore logs each lost connection, which these tests cause on purpose.
setLogLevel('silent');

afterEach(async () => {
  await stopRunningApp();
  resetNetwork();
});

async function launchApp(variant, device, startOptions, recordedErrors) {
  await stopRunningApp();
  setConnected(device.controls.isOnline());
  const dependencies = {
    ...createDevDependencies({
      appName: variant,
      device,
      ports: PORTS,
      persistence: getReactNativePersistence(device.storage),
    }),
    clock: testClock,
    crashReporter: {
      record: (error, context) => recordedErrors.push({ error, context }),
    },
  };
  let view;
  stopRunningApp = async () => {
    stopRunningApp = async () => {};
    view?.unmount();
    await deleteApp(dependencies.auth.app);
    await endFirestoreChannels();
  };
  await applyStartOptions(dependencies, startOptions);
  const App = APPS[variant];
  view = render(<App dependencies={dependencies} />);
  return dependencies;
}

/**
 * Renders a real variant against the emulators, and stops the app that was running.
 * With a `login`, `tenant` defaults to Maharashtra; with neither, it is a fresh install.
 */
export async function startApp({
  variant = 'citizen',
  login,
  tenant = login && 'mh',
  language,
  device = createFakeDevice(),
} = {}) {
  async function setOnline(isOnline) {
    setConnected(isOnline);
    await act(async () => app.device.controls.setOnline(isOnline));
  }

  const app = {
    device,
    /** What the `CrashReporter` received. */
    recordedErrors: [],
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    /** Keeps storage, files and connectivity, and replaces `app.device`. */
    async restart(startOptions = {}) {
      app.device = createFakeDevice(app.device);
      app.dependencies = await launchApp(
        variant,
        app.device,
        startOptions,
        app.recordedErrors,
      );
    },
  };
  app.dependencies = await launchApp(
    variant,
    device,
    { login, tenant, language },
    app.recordedErrors,
  );
  return app;
}
