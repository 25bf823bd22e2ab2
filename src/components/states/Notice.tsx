import { StyleSheet, View } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useTheme,
  type Tone,
} from '../../theme';
import type { ButtonAction } from '../basics/Button';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { useAnnouncement } from '../basics/useAnnouncement';
import { TONE_ICONS } from './toneIcons';

interface Props {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: ButtonAction;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
}: Props) {
  const { colors, tones } = useTheme();
  const { foreground, background } = tones[tone];
  const isError = tone === 'error';
  const fill = tone === 'attention' ? colors.accentTint : background;
  useAnnouncement(isError ? (message ?? title) : undefined);

  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: fill, borderColor: background },
      ]}
    >
      <Icon name={icon} size={24} tintColor={foreground} />
      <View style={styles.content}>
        <View
          accessible
          role={isError ? 'alert' : undefined}
          style={styles.text}
        >
          {title ? (
            <Text variant="smallStrong" style={{ color: foreground }}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="small" style={{ color: foreground }}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && (
          <Touchable
            aria-label={action.accessibilityLabel}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text
              variant="smallStrong"
              style={[styles.actionLabel, { color: foreground }]}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    marginVertical: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
