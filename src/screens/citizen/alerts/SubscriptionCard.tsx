import type { Subscription } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components';
import { useApplication, useCatalogue } from '../../../hooks';
import { useFormat } from '../../../i18n';

interface Props {
  subscription: Subscription;
  onPress(): void;
}

export function SubscriptionCard({ subscription, onPress }: Props) {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const { servicesById, departmentsById } = useCatalogue();
  const { targetType, targetId, targetName, channels } = subscription;
  const application = useApplication(
    targetType === 'application' ? targetId : null,
  ).data;
  // A service of another instance is not in the catalogue.
  const service = servicesById.get(application?.serviceId ?? targetId);
  const channelNames = channels.map(channel => t(`channel.${channel}`));

  return (
    <ListCard
      title={service ? format.localize(service.name) : targetName}
      subtitle={channelNames.join(' · ') || t('subscriptions.inboxOnly')}
      caption={
        application
          ? `${application.beneficiary.name}\n${application.number}`
          : undefined
      }
      icon={`${service?.icon ?? 'document-text'}-outline`}
      tint={service && departmentsById.get(service.departmentId)?.tint}
      onPress={onPress}
    />
  );
}
