import { createExportsQuery, exportSchema } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  List,
  Notice,
  PickerSheet,
  Screen,
  SectionTitle,
  SelectField,
  Text,
} from '../../../../components';
import { useLiveQuery } from '../../../../hooks';
import { useFormat } from '../../../../i18n';
import type { ScreenProps } from '../../../../navigation/stack';
import { ResourceMarker } from '../../../shared/status/ResourceMarker';
import { StatusBanner } from '../../../shared/status/StatusBanner';
import {
  useAdminDepartmentIds,
  useDepartmentServices,
} from '../useReportScope';
import { ExportCard } from './ExportCard';
import { useStartExport } from './useStartExport';

function CompleteDataCard() {
  const { t } = useTranslation('reports');
  const { localize } = useFormat();
  const services = useDepartmentServices(useAdminDepartmentIds()) ?? [];
  const startExport = useStartExport();
  const [serviceId, setServiceId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = services.map(({ id, name }) => ({
    value: id,
    label: localize(name),
  }));
  return (
    <Card title={t('export.completeTitle')}>
      <Text variant="small" color="secondaryText">
        {t('export.completeHint')}
      </Text>
      <SelectField
        label={t('filter.service')}
        placeholder={t('export.chooseService')}
        value={options.find(option => option.value === serviceId)?.label}
        onPress={() => setIsPickerOpen(true)}
      />
      {startExport.errorMessage && (
        <Notice tone="error" message={startExport.errorMessage} />
      )}
      <Button
        label={t('export.start')}
        isBusy={startExport.isBusy}
        onPress={() =>
          serviceId
            ? startExport.run({ kind: 'complete', serviceId })
            : setIsPickerOpen(true)
        }
      />
      <PickerSheet
        isVisible={isPickerOpen}
        title={t('export.chooseService')}
        options={options}
        selectedValue={serviceId}
        onSelect={setServiceId}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}

export function ExportsScreen({ navigation }: ScreenProps<'Exports'>) {
  const { t } = useTranslation('reports');
  const departmentIds = useAdminDepartmentIds();
  const query = useLiveQuery(
    departmentIds.length > 0 ? createExportsQuery(departmentIds) : null,
    exportSchema,
  );
  return (
    <Screen
      isScrollable={false}
      background="muted"
      title={t('export.listTitle')}
      banner={<StatusBanner />}
      onBack={navigation.goBack}
    >
      <List
        {...query.listProps}
        header={
          <>
            <CompleteDataCard />
            <SectionTitle title={t('export.history')} />
            <ResourceMarker resource={query} />
          </>
        }
        getKey={dataExport => dataExport.id}
        renderItem={dataExport => (
          <ExportCard
            dataExport={dataExport}
            onPress={() =>
              navigation.navigate('Export', { exportId: dataExport.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="archive-outline"
            title={t('export.emptyTitle')}
            message={t('export.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
