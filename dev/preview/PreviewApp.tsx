import { browserLocalPersistence } from 'firebase/auth';
import { Suspense, use } from 'react';
import { CitizenApp } from '../../src/app/CitizenApp';
import type { AppDependencies } from '../../src/app/dependencies';
import { WorkflowApp } from '../../src/app/WorkflowApp';
import { applyStartOptions } from '../app/applyStartOptions';
import { createDevDependencies } from '../app/createDevDependencies';
import { createBrowserDevice } from '../device/createBrowserDevice';
import { PORTS } from '../emulators/ports';
import { applyDeviceFault } from './applyDeviceFault';
import type { PreviewOptions } from './previewOptions';

const APPS = { citizen: CitizenApp, workflow: WorkflowApp };

// A page runs one app, and hot reloading must not connect it a second time.
let dependenciesPromise: Promise<AppDependencies> | undefined;

async function prepareDependencies(options: PreviewOptions) {
  const dependencies = createDevDependencies({
    appName: options.variant,
    device: applyDeviceFault(
      createBrowserDevice(options.variant),
      options.fault,
    ),
    ports: PORTS,
    persistence: browserLocalPersistence,
  });
  await applyStartOptions(dependencies, options);
  return dependencies;
}

function PreparedApp({ options }: { options: PreviewOptions }) {
  dependenciesPromise ??= prepareDependencies(options);
  const App = APPS[options.variant];
  return <App dependencies={use(dependenciesPromise)} />;
}

export function PreviewApp({ options }: { options: PreviewOptions }) {
  return (
    <Suspense>
      <PreparedApp options={options} />
    </Suspense>
  );
}
