import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, ScrollBody } from '../../../components';
import type { Resource } from '../../../hooks';
import { ResourceFallback } from '../../shared/status/ResourceFallback';
import { ResourceMarker } from '../../shared/status/ResourceMarker';

interface Props<Data> {
  resource: Resource<Data>;
  header?: ReactNode;
  onRefresh?(): void;
  children(data: Data): ReactNode;
}

/** A scrolling report with its loading, error and cached states. */
export function ReportBody<Data>({
  resource,
  header,
  onRefresh = resource.refresh,
  children,
}: Props<Data>) {
  const { t } = useTranslation();
  const { data, errorMessage } = resource;
  return (
    <ScrollBody onRefresh={onRefresh}>
      {header}
      {data === undefined ? (
        <ResourceFallback resource={resource} />
      ) : (
        <>
          <ResourceMarker resource={resource} />
          {errorMessage && (
            <Notice
              tone="error"
              message={errorMessage}
              action={{ label: t('retry'), onPress: onRefresh }}
            />
          )}
          {children(data)}
        </>
      )}
    </ScrollBody>
  );
}
