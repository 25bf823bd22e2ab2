import type { Audience } from '@arzi/domain';
import { usePushMessages, usePushRegistration } from '../../../hooks/usePush';

export function PushReceiver({ audience }: { audience: Audience }) {
  usePushRegistration();
  usePushMessages(audience);
  return null;
}
