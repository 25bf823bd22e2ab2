import {
  CITIZEN_FEATURES,
  CitizenNavigator,
} from '../navigation/citizen/CitizenNavigator';
import { AppRoot } from './AppRoot';
import type { AppDependencies } from './dependencies';

export function CitizenApp({
  dependencies,
}: {
  dependencies: AppDependencies;
}) {
  return (
    <AppRoot
      dependencies={dependencies}
      features={CITIZEN_FEATURES}
      tenantSource="preferences"
      Navigator={CitizenNavigator}
    />
  );
}
