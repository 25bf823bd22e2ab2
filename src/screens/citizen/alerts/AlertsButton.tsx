import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { SystemTheme } from '../../../components/basics/SystemTheme';
import {
  useSubscription,
  type AlertTarget,
} from '../../../hooks/useSubscription';
import { ChannelSheet } from './ChannelSheet';

/** A bell that is filled while any channel is on, and opens the channel toggles. */
export function AlertsButton(target: AlertTarget) {
  const { t } = useTranslation('alerts');
  const isOn = useSubscription(target).channels.length > 0;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={isOn ? 'notifications' : 'notifications-outline'}
        label={t(isOn ? 'bell.change' : 'bell.subscribe')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SystemTheme>
          <ChannelSheet target={target} onClose={() => setIsOpen(false)} />
        </SystemTheme>
      )}
    </>
  );
}
