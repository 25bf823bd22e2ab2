import {
  createExportPartsQuery,
  exportPartSchema,
  type DataExport,
  type ExportPart,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  Card,
  IconButton,
  List,
  Row,
  Stack,
  Text,
  TintedIcon,
} from '../../../../components';
import { useLiveQuery } from '../../../../hooks';
import { useFormat } from '../../../../i18n';
import { SPACING, useTheme } from '../../../../theme';
import { joinDetails } from '../../decision/useTaskLabels';
import { ExportCard } from './ExportCard';
import type { PartActions } from './usePartActions';

function PartCard({
  part,
  actions,
}: {
  part: ExportPart;
  actions: PartActions;
}) {
  const { t } = useTranslation(['reports', 'common']);
  const { colors } = useTheme();
  const format = useFormat();
  const isSaved = actions.savedPartIds.includes(part.id);
  return (
    <Card>
      <Row gap="sm">
        <TintedIcon
          size={36}
          icon={isSaved ? 'checkmark' : 'document-text'}
          tint={isSaved ? 'green' : 'blue'}
        />
        <Stack gap="xs" style={styles.text}>
          <Text variant="smallStrong">{part.name}</Text>
          <Text variant="caption" color="secondaryText">
            {joinDetails([
              format.fileSize(part.size),
              isSaved && t('export.saved'),
            ])}
          </Text>
        </Stack>
        {actions.activePartId === part.id ? (
          <ActivityIndicator
            aria-label={t('common:loading')}
            color={colors.link}
          />
        ) : (
          <View style={styles.buttons}>
            <IconButton
              icon="share-social-outline"
              label={`${t('common:share')}: ${part.name}`}
              isDisabled={actions.isBusy}
              onPress={() => actions.share(part)}
            />
            <IconButton
              icon="download-outline"
              label={`${t('common:download')}: ${part.name}`}
              isDisabled={actions.isBusy}
              onPress={() => actions.save(part)}
            />
          </View>
        )}
      </Row>
    </Card>
  );
}

interface Props {
  dataExport: DataExport;
  actions: PartActions;
}

export function ExportParts({ dataExport, actions }: Props) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const query = useLiveQuery(
    createExportPartsQuery(dataExport.id),
    exportPartSchema,
  );
  return (
    <List
      {...query.listProps}
      header={
        <ExportCard dataExport={dataExport}>
          <Text variant="small">
            {t('export.fileCount', {
              count: dataExport.partCount,
              size: format.fileSize(dataExport.byteCount),
            })}
          </Text>
        </ExportCard>
      }
      getKey={part => part.id}
      renderItem={part => <PartCard part={part} actions={actions} />}
      empty={null}
    />
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  buttons: { flexDirection: 'row', marginRight: -SPACING.md },
});
