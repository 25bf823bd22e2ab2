import {
  applicationSchema,
  createHandoversQuery,
  createOperatorApplicationsQuery,
  createOperatorSearchQuery,
  handoverSchema,
  type OperatorGroup,
} from '@arzi/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, ListCard } from '../../../components';
import { useClock, useLiveQuery, useSession } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { ResourceMarker } from '../../shared/status/ResourceMarker';
import { WalkInCard } from './WalkInCard';

interface Props {
  /** Empty when the operator is not searching. */
  searchText: string;
  header: ReactNode;
}

function NoMatches() {
  const { t } = useTranslation('operator');
  return (
    <EmptyState
      icon="search-outline"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
    />
  );
}

export function WalkInList({
  searchText,
  header,
  group,
}: Props & { group: OperatorGroup | undefined }) {
  const { t } = useTranslation('operator');
  const format = useFormat();
  const now = useClock().now();
  const { uid } = useSession();
  const query = useLiveQuery(
    searchText
      ? createOperatorSearchQuery(uid, searchText)
      : createOperatorApplicationsQuery(uid, group),
    applicationSchema,
  );
  return (
    <List
      {...query.listProps}
      header={
        <>
          <ResourceMarker resource={query} />
          {header}
        </>
      }
      renderItem={application => <WalkInCard application={application} />}
      getKey={application => application.id}
      getSectionTitle={
        searchText
          ? undefined
          : application => format.relativeDay(application.submittedAt, now)
      }
      empty={
        searchText ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="people-outline"
            title={t(`empty.${group ?? 'all'}`)}
            message={t('empty.message')}
          />
        )
      }
    />
  );
}

export function HandoverList({ searchText }: Pick<Props, 'searchText'>) {
  const { t } = useTranslation('operator');
  const format = useFormat();
  const query = useLiveQuery(
    createHandoversQuery(useSession().uid, searchText),
    handoverSchema,
  );
  return (
    <List
      {...query.listProps}
      header={<ResourceMarker resource={query} />}
      renderItem={handover => (
        <ListCard
          icon="checkmark-done-outline"
          tint="green"
          title={handover.beneficiaryName}
          subtitle={t('handover.record', {
            service: format.localize(handover.serviceName),
            name: handover.recipientName,
            time: format.dateTime(handover.at),
          })}
          caption={handover.number}
        />
      )}
      getKey={handover => handover.id}
      empty={
        searchText ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="checkmark-done-outline"
            title={t('empty.handedOver')}
            message={t('empty.handedOverMessage')}
          />
        )
      }
    />
  );
}
