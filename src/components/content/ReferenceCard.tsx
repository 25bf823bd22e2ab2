import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { IconButton } from '../basics/IconButton';
import { InverseSurface } from '../basics/InverseSurface';
import { Text } from '../basics/Text';

interface Props extends PropsWithChildren {
  label: string;
  reference: string;
  onCopy?: () => void;
}

export function ReferenceCard({ label, reference, onCopy, children }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <InverseSurface style={styles.header}>
        <Text variant="small" color="secondaryText" isCentered>
          {label}
        </Text>
        <View style={styles.reference}>
          <Text variant="heading" color="accent" isCentered selectable>
            {reference}
          </Text>
          {onCopy && (
            <View style={styles.copy}>
              <IconButton
                icon="copy-outline"
                label={t('copy')}
                onPress={onCopy}
              />
            </View>
          )}
        </View>
      </InverseSurface>
      {children ? <View style={styles.body}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: RADIUS.card },
  header: { alignItems: 'center', gap: 2, padding: SPACING.lg },
  reference: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  copy: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
  body: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
