import type { Application, ServiceVersion } from '@arzi/domain';
import type { ReactNode } from 'react';
import { Screen } from '../../../components';
import {
  useAppNavigation,
  useApplication,
  useApplicationVersion,
  type Resource,
} from '../../../hooks';
import { ResourceFallback } from '../../shared/status/ResourceFallback';
import { StatusBanner } from '../../shared/status/StatusBanner';

export interface LoadedApplication {
  application: Application;
  serviceVersion: ServiceVersion;
}

interface Props {
  applicationId: string;
  /** The title while the application is loading or unavailable. */
  title: string;
  children(loaded: LoadedApplication, resource: Resource<unknown>): ReactNode;
}

/** Renders `children` once the application and its version are known. */
export function ApplicationLoader({ applicationId, title, children }: Props) {
  const navigation = useAppNavigation();
  const application = useApplication(applicationId);
  const serviceVersion = useApplicationVersion(application.data);
  if (application.data && serviceVersion.data) {
    return children(
      { application: application.data, serviceVersion: serviceVersion.data },
      application,
    );
  }
  return (
    <Screen title={title} onBack={navigation.goBack} banner={<StatusBanner />}>
      <ResourceFallback
        resource={application.data ? serviceVersion : application}
      />
    </Screen>
  );
}
