import type { Service } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BannerScreen, Button, EmptyState, List } from '../../../components';
import {
  useAppNavigation,
  useCatalogue,
  useClock,
  useSession,
} from '../../../hooks';
import { useFormat } from '../../../i18n';
import { ResourceMarker } from '../../shared/status/ResourceMarker';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { OperatorShortcut } from '../operator/OperatorShortcut';
import { ActionNeededNotice } from './ActionNeededNotice';
import { DepartmentShortcuts } from './DepartmentShortcuts';
import { ServiceCard } from './ServiceCard';
import { useServiceSearch } from './useServiceSearch';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

function useGreeting(): string {
  const { t } = useTranslation('catalogue');
  const hour = useClock().now().getHours();
  const [name] = useSession().profile?.name.split(' ') ?? [];
  if (hour < AFTERNOON_START_HOUR) {
    return t('greeting.morning', { name });
  }
  return hour < EVENING_START_HOUR
    ? t('greeting.afternoon', { name })
    : t('greeting.evening', { name });
}

function InstanceButton() {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const format = useFormat();
  const { tenant } = useCatalogue();
  if (!tenant) {
    return null;
  }
  const name = format.localize({ en: tenant.name, ...tenant.localizedName });
  return (
    <Button
      variant="link"
      label={name}
      accessibilityLabel={t('switchInstance', { name })}
      trailingIcon="chevron-down"
      onPress={() => navigation.navigate('SwitchInstance')}
    />
  );
}

export function ServicesScreen() {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const greeting = useGreeting();
  const { services, departmentsById } = useCatalogue();
  const [searchText, setSearchText] = useState('');
  const [departmentId, setDepartmentId] = useState<string>();
  const { departments, matchingServices } = useServiceSearch(searchText);

  const isSearching = searchText.trim() !== '';
  // A selection can outlive its department when the instance changes.
  const selectedId = departments.find(({ id }) => id === departmentId)?.id;
  const listedServices =
    selectedId && !isSearching
      ? matchingServices?.filter(service => service.departmentId === selectedId)
      : matchingServices;

  function getSectionTitle(service: Service) {
    return isSearching
      ? t('resultCount', { count: listedServices?.length ?? 0 })
      : format.localize(departmentsById.get(service.departmentId)?.name);
  }

  const header = (
    <>
      <ResourceMarker resource={services} />
      <OperatorShortcut />
      <ActionNeededNotice />
      <DepartmentShortcuts
        departments={departments}
        selectedId={selectedId}
        onSelect={setDepartmentId}
      />
    </>
  );

  return (
    <BannerScreen
      isTabRoot
      title={greeting}
      topContent={<InstanceButton />}
      search={{
        value: searchText,
        onChangeText: setSearchText,
        placeholder: t('searchServices'),
      }}
      banner={<StatusBanner />}
    >
      <List
        {...services.listProps}
        items={listedServices}
        header={isSearching ? undefined : header}
        renderItem={service => <ServiceCard service={service} />}
        getKey={service => service.id}
        getSectionTitle={getSectionTitle}
        empty={
          isSearching ? (
            <EmptyState
              icon="search-outline"
              title={t('noMatches.title')}
              message={t('noMatches.message')}
              action={{
                label: t('noMatches.action'),
                onPress: () => setSearchText(''),
              }}
            />
          ) : (
            <EmptyState
              icon="grid-outline"
              title={t('noServices.title')}
              message={t('noServices.message')}
            />
          )
        }
      />
    </BannerScreen>
  );
}
