import { CHANNELS, getChannelAddress, type Channel } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import {
  Button,
  MenuGroup,
  Notice,
  Sheet,
  SwitchRow,
  Text,
  type IconName,
} from '../../../components';
import { useIsOnline, useSession } from '../../../hooks';
import { useNotificationPermission } from '../../../hooks/usePush';
import {
  useSubscription,
  type AlertTarget,
} from '../../../hooks/useSubscription';
import { PushDeniedNotice } from '../../shared/alerts/PushDeniedNotice';
import { formatMobile } from '../../shared/signIn/formatMobile';

const CHANNEL_ICONS: Record<Channel, IconName> = {
  push: 'notifications-outline',
  sms: 'chatbubble-outline',
  email: 'mail-outline',
};

interface Props {
  target: AlertTarget;
  onClose(): void;
}

export function ChannelSheet({ target, onClose }: Props) {
  const { t } = useTranslation(['alerts', 'common']);
  const { profile } = useSession();
  const isOnline = useIsOnline();
  const isPushDenied = useNotificationPermission() === 'denied';
  const { channels, setChannel, isLoaded, errorMessage } =
    useSubscription(target);

  /** Null when the account has no address for `channel`. */
  function describeChannel(channel: Channel): string | null {
    if (channel === 'push') {
      return t('sheet.pushDescription');
    }
    const address = profile && getChannelAddress(profile, channel);
    return address && channel === 'sms' ? formatMobile(address) : address;
  }

  function renderNotice() {
    if (!isOnline) {
      return (
        <Notice
          tone="attention"
          icon="cloud-offline"
          message={t('sheet.offline')}
        />
      );
    }
    if (errorMessage) {
      return <Notice tone="error" message={errorMessage} />;
    }
    return isPushDenied && <PushDeniedNotice />;
  }

  return (
    <Sheet isVisible title={t('common:tabs.alerts')} onClose={onClose}>
      <Text color="secondaryText">
        {t(`sheet.${target.targetType}`, { name: target.targetName })}
      </Text>
      {renderNotice()}
      <MenuGroup>
        {CHANNELS.map(channel => {
          const description = describeChannel(channel);
          const isOn = channels.includes(channel);
          return (
            <SwitchRow
              key={channel}
              icon={CHANNEL_ICONS[channel]}
              label={t(`channel.${channel}`)}
              description={description ?? t('sheet.noAddress')}
              value={isOn}
              onChange={value => setChannel(channel, value)}
              isDisabled={!isOnline || !isLoaded || (!description && !isOn)}
            />
          );
        })}
      </MenuGroup>
      <Button label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}
