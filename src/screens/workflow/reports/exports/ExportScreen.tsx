import {
  exportSchema,
  getExportPath,
  getExportStatus,
  resumeExportContract,
  type DataExport,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  ProgressBar,
  Screen,
  ScrollBody,
  Text,
} from '../../../../components';
import {
  useCall,
  useClock,
  useLiveDocument,
  useSession,
} from '../../../../hooks';
import { useFormat } from '../../../../i18n';
import type { ScreenProps } from '../../../../navigation/stack';
import { ResourceFallback } from '../../../shared/status/ResourceFallback';
import { StatusBanner } from '../../../shared/status/StatusBanner';
import { ExportCard } from './ExportCard';
import { ExportParts } from './ExportParts';
import { usePartActions } from './usePartActions';

const NOTICE_TONES = {
  running: 'info',
  failed: 'error',
  expired: 'neutral',
  otherOwner: 'neutral',
} as const;

function ExportProgress({ dataExport }: { dataExport: DataExport }) {
  const { t } = useTranslation('reports');
  const { number } = useFormat();
  const { readCount, expectedCount } = dataExport;
  // Applications that arrive during the export can take readCount past expectedCount.
  const totalCount = Math.max(readCount, expectedCount);
  if (totalCount === 0) {
    return null;
  }
  const label = t('export.progress', {
    readCount: number(readCount),
    totalCount: number(totalCount),
  });
  return (
    <>
      <ProgressBar progress={readCount / totalCount} label={label} />
      <Text variant="small" aria-live="polite">
        {label}
      </Text>
    </>
  );
}

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>) {
  const { t } = useTranslation('reports');
  const { exportId } = route.params;
  const { uid } = useSession();
  const now = useClock().now();
  const resource = useLiveDocument(getExportPath(exportId), exportSchema);
  const resume = useCall(resumeExportContract);
  const partActions = usePartActions(exportId);
  const dataExport = resource.data;
  const state =
    dataExport &&
    (dataExport.requestedByUid === uid
      ? getExportStatus(dataExport, now)
      : 'otherOwner');
  const errorMessage = resume.errorMessage ?? partActions.errorMessage;

  function renderBody() {
    if (!dataExport || !state) {
      return (
        <ScrollBody>
          <ResourceFallback resource={resource} />
        </ScrollBody>
      );
    }
    if (state === 'done') {
      return <ExportParts dataExport={dataExport} actions={partActions} />;
    }
    return (
      <ScrollBody>
        <ExportCard dataExport={dataExport}>
          {dataExport.status !== 'done' && (
            <ExportProgress dataExport={dataExport} />
          )}
        </ExportCard>
        <Notice
          tone={NOTICE_TONES[state]}
          message={t(`export.notice.${state}`)}
        />
      </ScrollBody>
    );
  }

  const footer = (state === 'done' || state === 'failed') && (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {state === 'done' ? (
        <Button
          icon="download-outline"
          label={t('export.downloadAll', { count: dataExport?.partCount ?? 0 })}
          isBusy={partActions.isBusy}
          onPress={partActions.saveAll}
        />
      ) : (
        <Button
          label={t('export.resume')}
          isBusy={resume.isBusy}
          onPress={() => resume.run({ exportId })}
        />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      background="muted"
      title={t('export.title')}
      banner={<StatusBanner />}
      footer={footer || undefined}
      onBack={navigation.goBack}
    >
      {renderBody()}
    </Screen>
  );
}
