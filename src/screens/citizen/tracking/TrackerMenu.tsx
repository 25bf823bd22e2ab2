import { canChangeStatus, type Application } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { WithdrawRow } from './WithdrawRow';

export function TrackerMenu({ application }: { application: Application }) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  const { id: applicationId, appeal, appealOf, status } = application;
  const slipId = application.documentIds.ack;
  const linkedId = appealOf?.applicationId ?? appeal?.applicationId;
  return (
    <MenuGroup>
      {linkedId && (
        <MenuRow
          icon={appealOf ? 'document-text-outline' : 'flag-outline'}
          label={t(appealOf ? 'appeal.viewOriginal' : 'appeal.viewAppeal')}
          onPress={() =>
            navigation.push('Tracker', { applicationId: linkedId })
          }
        />
      )}
      <MenuRow
        icon="list-outline"
        label={t('answers')}
        onPress={() => navigation.navigate('Answers', { applicationId })}
      />
      {slipId && (
        <MenuRow
          icon="reader-outline"
          label={t('actions.slip')}
          onPress={() =>
            navigation.navigate('Document', { documentId: slipId })
          }
        />
      )}
      {canChangeStatus(status, 'withdrawn') && (
        <WithdrawRow application={application} />
      )}
    </MenuGroup>
  );
}
