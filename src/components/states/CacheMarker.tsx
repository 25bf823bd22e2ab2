import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Row } from '../basics/layout';

const MINUTES_PER_HOUR = 60;

interface Props {
  /** When the cached data was fetched, as an ISO 8601 string. */
  savedAt?: string;
  isUpdating: boolean;
}

export function CacheMarker({ savedAt, isUpdating }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  function formatAge(instant: string) {
    const count = differenceInMinutes(new Date(), new Date(instant));
    if (count < 1) {
      return t('cache.savedNow');
    }
    return count < MINUTES_PER_HOUR
      ? t('cache.savedMinutesAgo', { count })
      : t('cache.savedAt', { dateTime: format.dateTime(instant) });
  }

  const text = isUpdating ? t('cache.updating') : savedAt && formatAge(savedAt);
  if (!text) {
    return null;
  }
  return (
    <Row gap="xs">
      <Icon
        name={isUpdating ? 'sync-outline' : 'time-outline'}
        size={14}
        color="secondaryText"
      />
      <Text variant="caption" color="secondaryText">
        {text}
      </Text>
    </Row>
  );
}
