import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { Icon } from '../basics/Icon';
import { InverseSurface } from '../basics/InverseSurface';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { useAnnouncement } from '../basics/useAnnouncement';

interface Props {
  message?: string;
  onPress?: () => void;
}

export function OfflineBanner({ message, onPress }: Props) {
  const { t } = useTranslation();
  useAnnouncement(t('offline'));
  const banner = (
    <InverseSurface style={styles.banner}>
      <Icon name="cloud-offline-outline" color="accent" />
      <Text variant="small" style={styles.text}>
        <Text variant="smallStrong">{t('offline')}</Text>
        {message ? ` ${message}` : null}
      </Text>
      {onPress && <Icon name="chevron-forward" size={20} />}
    </InverseSurface>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{banner}</Touchable>
  ) : (
    banner
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
