import { APPLICATION_GROUPS, type ApplicationGroup } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  List,
  Screen,
  SearchField,
  Tabs,
  type IconName,
} from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { ResourceMarker } from '../../shared/status/ResourceMarker';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { DraftCard } from '../apply/DraftCard';
import { ApplicationCard } from './ApplicationCard';
import { useApplicationList } from './useApplicationList';

const EMPTY_ICONS: Record<ApplicationGroup, IconName> = {
  all: 'document-text-outline',
  needsYou: 'checkmark-done-outline',
  inProgress: 'hourglass-outline',
  finished: 'ribbon-outline',
};

export function ApplicationsScreen() {
  const { t } = useTranslation(['tracking', 'common']);
  const navigation = useAppNavigation();
  const [group, setGroup] = useState<ApplicationGroup>('all');
  // Null while the search field is closed.
  const [searchInput, setSearchInput] = useState<string | null>(null);
  const searchText = searchInput?.trim() ?? '';
  const { resource, listProps } = useApplicationList(group, searchText);

  function renderEmptyState() {
    if (searchText !== '') {
      return (
        <EmptyState
          icon="search-outline"
          title={t('list.noMatches.title')}
          message={t('list.noMatches.message')}
        />
      );
    }
    const browseAction = {
      label: t('list.browse'),
      onPress: () => navigation.navigate('Home', { screen: 'Services' }),
    };
    return (
      <EmptyState
        icon={EMPTY_ICONS[group]}
        title={t(`list.empty.${group}.title`)}
        message={t(`list.empty.${group}.message`)}
        action={group === 'all' ? browseAction : undefined}
      />
    );
  }

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      background="muted"
      title={t('common:tabs.applications')}
      banner={<StatusBanner />}
      actions={
        <IconButton
          icon={searchInput === null ? 'search' : 'close'}
          label={t(searchInput === null ? 'common:search' : 'list.closeSearch')}
          onPress={() => setSearchInput(searchInput === null ? '' : null)}
        />
      }
      headerContent={
        <>
          {searchInput !== null && (
            <SearchField
              autoFocus
              value={searchInput}
              onChangeText={setSearchInput}
              placeholder={t('list.search')}
            />
          )}
          <Tabs
            tabs={APPLICATION_GROUPS.map(key => ({
              key,
              label: t(`list.groups.${key}`),
            }))}
            selectedKey={group}
            onSelect={setGroup}
          />
        </>
      }
    >
      <List
        {...listProps}
        header={<ResourceMarker resource={resource} />}
        renderItem={item =>
          'draft' in item ? (
            <DraftCard draft={item.draft} />
          ) : (
            <ApplicationCard application={item.application} />
          )
        }
        getKey={item => item.key}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
