import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, SPACING } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

const MARKERS = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'radio-button-on', color: 'link' },
  upcoming: { name: 'ellipse-outline', color: 'placeholder' },
  failed: { name: 'close-circle', color: 'error' },
} as const;

export interface TimelineItem {
  key: string;
  title: string;
  description?: string;
  state: keyof typeof MARKERS;
  content?: ReactNode;
}

export function Timeline({ items }: { items: readonly TimelineItem[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View>
      {items.map(({ key, title, description, state, content }, index) => {
        const isLast = index === items.length - 1;
        return (
          <View key={key} style={styles.item}>
            <View
              accessible
              role="img"
              aria-label={t(`timeline.${state}`)}
              style={styles.rail}
            >
              <Icon size={24} {...MARKERS[state]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.content, !isLast && styles.spaced]}>
              <Text variant="bodyStrong">{title}</Text>
              {description ? (
                <Text variant="small" color="secondaryText">
                  {description}
                </Text>
              ) : null}
              {content}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  content: { flex: 1 },
  spaced: { paddingBottom: SPACING.lg },
}));
