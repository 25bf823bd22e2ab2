import { normalizeSearchText, type Tenant } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BannerScreen,
  Button,
  EmptyState,
  IconButton,
  List,
  Logo,
  SelectableCard,
  Stack,
  TintedIcon,
} from '../../../components';
import { useCatalogue, usePreferences } from '../../../hooks';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/stack';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { LanguageChips } from './LanguageChips';

const TENANT_TINTS = ['amber', 'blue', 'green', 'purple'] as const;

function matchesSearch(tenant: Tenant, searchText: string) {
  const names = [
    tenant.name,
    tenant.code,
    ...Object.values(tenant.localizedName),
  ];
  return normalizeSearchText(names.join(' ')).includes(
    normalizeSearchText(searchText),
  );
}

/** States first, then central bodies. */
function compareTenants(first: Tenant, second: Tenant) {
  return (
    second.kind.localeCompare(first.kind) ||
    first.name.localeCompare(second.name)
  );
}

export function InstancePickerScreen({
  route,
  navigation,
}: ScreenProps<'ChooseInstance' | 'SwitchInstance'>) {
  const { t } = useTranslation(['account', 'common']);
  const format = useFormat();
  const { tenants } = useCatalogue();
  const { tenantId, language, savePreferences } = usePreferences();
  const [selectedId, setSelectedId] = useState(tenantId);
  const [searchText, setSearchText] = useState('');
  const isSwitching = route.name === 'SwitchInstance';
  const selectedTenant = tenants.data?.find(tenant => tenant.id === selectedId);

  function selectTenant({ id, languages }: Tenant) {
    setSelectedId(id);
    if (!languages.includes(language)) {
      void savePreferences({
        language: languages.includes('en') ? 'en' : languages[0],
      });
    }
  }

  function confirmSelection() {
    void savePreferences({ tenantId: selectedId });
    if (isSwitching) {
      navigation.goBack();
    }
  }

  function renderTenant(tenant: Tenant, index: number) {
    const names = { en: tenant.name, ...tenant.localizedName };
    const name = format.localize(names);
    const otherName = tenant.languages
      .map(code => tenant.localizedName[code])
      .find(text => text && text !== name);
    const serviceCount = t('instance.serviceCount', {
      count: tenant.activeServiceCount,
    });
    return (
      <Stack>
        <SelectableCard
          title={name}
          subtitle={`${otherName ?? t(`instance.${tenant.kind}`)} · ${serviceCount}`}
          leading={
            <TintedIcon
              text={tenant.code}
              tint={TENANT_TINTS[index % TENANT_TINTS.length] ?? 'amber'}
            />
          }
          isSelected={tenant.id === selectedId}
          onPress={() => selectTenant(tenant)}
        />
        {tenant.id === selectedId && (
          <LanguageChips languages={tenant.languages} />
        )}
      </Stack>
    );
  }

  return (
    <BannerScreen
      title={t('instance.title')}
      topContent={
        isSwitching ? (
          <IconButton
            icon="arrow-back"
            label={t('common:back')}
            onPress={navigation.goBack}
          />
        ) : (
          <Logo name="Arzi" />
        )
      }
      search={{
        value: searchText,
        onChangeText: setSearchText,
        placeholder: t('instance.search'),
      }}
      banner={<StatusBanner />}
      footer={
        <Button
          label={t('common:continue')}
          isDisabled={!selectedTenant}
          onPress={confirmSelection}
        />
      }
    >
      <List
        {...tenants.listProps}
        items={tenants.data
          ?.filter(tenant => matchesSearch(tenant, searchText))
          .sort(compareTenants)}
        getKey={tenant => tenant.id}
        renderItem={renderTenant}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('instance.emptyTitle')}
            message={t(
              searchText ? 'common:noMatches' : 'instance.emptyMessage',
            )}
          />
        }
      />
    </BannerScreen>
  );
}
