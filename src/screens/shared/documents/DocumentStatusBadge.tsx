import {
  getDocumentStatus,
  VERIFICATION_TONES,
  type DocumentStatus,
  type IssuedDocument,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Badge, type IconName } from '../../../components';
import { useClock } from '../../../hooks';

export const DOCUMENT_STATUS_ICONS: Record<DocumentStatus, IconName> = {
  valid: 'shield-checkmark',
  upcoming: 'calendar',
  expired: 'time',
  revoked: 'ban',
  redeemed: 'ticket',
  superseded: 'swap-horizontal',
};

export function DocumentStatusBadge({
  document,
}: {
  document: IssuedDocument;
}) {
  const { t } = useTranslation('documents');
  const status = getDocumentStatus(document, useClock().now());
  return (
    <Badge
      label={t(`status.${status}`)}
      tone={VERIFICATION_TONES[status]}
      icon={DOCUMENT_STATUS_ICONS[status]}
    />
  );
}
