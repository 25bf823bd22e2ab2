import type { ApplicationStatus } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import type { IconName } from '../basics/Icon';
import { Badge } from './Badge';

const APPEARANCES: Record<ApplicationStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  submitted: { tone: 'info', icon: 'paper-plane' },
  awaiting_payment: { tone: 'attention', icon: 'card' },
  in_process: { tone: 'info', icon: 'sync' },
  query_raised: { tone: 'attention', icon: 'chatbubble-ellipses' },
  approved: { tone: 'success', icon: 'checkmark' },
  rejected: { tone: 'error', icon: 'close-circle' },
  delivered: { tone: 'success', icon: 'checkmark-circle' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo' },
};

export function StatusBadge({ status }: { status: ApplicationStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} {...APPEARANCES[status]} />;
}
