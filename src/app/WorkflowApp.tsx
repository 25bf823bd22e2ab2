import {
  WORKFLOW_FEATURES,
  WorkflowNavigator,
} from '../navigation/workflow/WorkflowNavigator';
import { AppRoot } from './AppRoot';
import type { AppDependencies } from './dependencies';

export function WorkflowApp({
  dependencies,
}: {
  dependencies: AppDependencies;
}) {
  return (
    <AppRoot
      dependencies={dependencies}
      features={WORKFLOW_FEATURES}
      tenantSource="claims"
      Navigator={WorkflowNavigator}
    />
  );
}
