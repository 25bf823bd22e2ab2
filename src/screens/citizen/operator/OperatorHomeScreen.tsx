import { MAX_NAME_LENGTH } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, SearchField, Tabs } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../../navigation/stack';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { HandoverList, WalkInList } from './operatorLists';
import { WalletCard } from './WalletCard';

const TABS = ['all', 'needsAction', 'ready', 'handedOver'] as const;
/** A search covers every status, so only these tabs apply to it. */
const SEARCH_TABS = ['all', 'handedOver'] as const;
type Tab = (typeof TABS)[number];

export function OperatorHomeScreen({
  navigation,
}: ScreenProps<'OperatorHome'>) {
  const { t } = useTranslation('operator');
  const [chosenTab, setChosenTab] = useState<Tab>('all');
  const [searchInput, setSearchInput] = useState('');
  const searchText = useDebouncedValue(
    searchInput.trim().slice(0, MAX_NAME_LENGTH),
  );
  const tabs: readonly Tab[] = searchText ? SEARCH_TABS : TABS;
  const tab = tabs.includes(chosenTab) ? chosenTab : 'all';

  function renderHeader() {
    if (tab === 'ready') {
      return (
        <Button
          variant="secondary"
          icon="key-outline"
          label={t('collection.open')}
          onPress={() => navigation.navigate('KioskCollection')}
        />
      );
    }
    return tab === 'all' && !searchText && <WalletCard />;
  }

  return (
    <Screen
      title={t('title')}
      background="muted"
      onBack={navigation.goBack}
      isScrollable={false}
      banner={<StatusBanner />}
      headerContent={
        <>
          <SearchField
            value={searchInput}
            onChangeText={setSearchInput}
            placeholder={t('search')}
          />
          <Tabs
            tabs={tabs.map(key => ({ key, label: t(`tabs.${key}`) }))}
            selectedKey={tab}
            onSelect={setChosenTab}
          />
        </>
      }
      footer={
        <Button
          icon="person-add-outline"
          label={t('nextApplicant')}
          onPress={() => navigation.popTo('Home', { screen: 'Services' })}
        />
      }
    >
      {tab === 'handedOver' ? (
        <HandoverList searchText={searchText} />
      ) : (
        <WalkInList
          searchText={searchText}
          group={tab === 'all' ? undefined : tab}
          header={renderHeader()}
        />
      )}
    </Screen>
  );
}
