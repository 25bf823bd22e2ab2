import type { ExportSubject } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, Notice, Sheet, Text } from '../../../../components';
import { useAppNavigation } from '../../../../hooks';
import { useStartExport } from './useStartExport';

interface Props {
  isVisible: boolean;
  /** The report on screen, if there is one. */
  subject: ExportSubject | undefined;
  onClose(): void;
}

export function ExportSheet({ isVisible, subject, onClose }: Props) {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const startExport = useStartExport(onClose);

  function closeSheet() {
    startExport.clearError();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('export.action')}
      onClose={closeSheet}
    >
      <Text variant="small" color="secondaryText">
        {t(subject ? 'export.csvHint' : 'export.openReportHint')}
      </Text>
      {startExport.errorMessage && (
        <Notice tone="error" message={startExport.errorMessage} />
      )}
      {subject && (
        <Button
          icon="download-outline"
          label={t('export.csv')}
          isBusy={startExport.isBusy}
          onPress={() => startExport.run(subject)}
        />
      )}
      <ListCard
        icon="archive"
        tint="blue"
        title={t('export.listLink')}
        subtitle={t('export.listHint')}
        onPress={() => {
          closeSheet();
          navigation.navigate('Exports');
        }}
      />
    </Sheet>
  );
}
