import {
  createSubscriptionsQuery,
  subscriptionSchema,
  type Subscription,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, Screen } from '../../../components';
import { useLiveQuery, useSession } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { ResourceMarker } from '../../shared/status/ResourceMarker';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { ChannelSheet } from './ChannelSheet';
import { SubscriptionCard } from './SubscriptionCard';

export function SubscriptionsScreen({
  navigation,
}: ScreenProps<'Subscriptions'>) {
  const { t } = useTranslation('alerts');
  const { uid } = useSession();
  const subscriptions = useLiveQuery(
    createSubscriptionsQuery(uid),
    subscriptionSchema,
  );
  const [selected, setSelected] = useState<Subscription | null>(null);

  return (
    <Screen
      title={t('subscriptions.title')}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      isScrollable={false}
    >
      <List
        {...subscriptions.listProps}
        header={<ResourceMarker resource={subscriptions} />}
        getKey={subscription => subscription.id}
        getSectionTitle={({ targetType }) => t(`subscriptions.${targetType}`)}
        renderItem={subscription => (
          <SubscriptionCard
            subscription={subscription}
            onPress={() => setSelected(subscription)}
          />
        )}
        empty={
          <EmptyState
            icon="options-outline"
            title={t('subscriptions.emptyTitle')}
            message={t('subscriptions.emptyMessage')}
            action={{
              label: t('subscriptions.findService'),
              onPress: () => navigation.popTo('Home', { screen: 'Services' }),
            }}
          />
        }
      />
      {selected && (
        <ChannelSheet target={selected} onClose={() => setSelected(null)} />
      )}
    </Screen>
  );
}
