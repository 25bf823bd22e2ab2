import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../basics/useAnnouncement';
import { EmptyState } from './EmptyState';

interface Props {
  message: string;
  title?: string;
  onRetry?: () => void;
}

export function ErrorState({ message, title, onRetry }: Props) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('loadFailed')}
      message={message}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
