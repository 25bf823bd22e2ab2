import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { createThemedStyles, SPACING, useTheme } from '../../../theme';

/** Covers its parent with a spinner and what the user is waiting for. */
export function ProgressCover({ label }: { label: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[StyleSheet.absoluteFill, styles.cover]}>
      <ActivityIndicator aria-hidden size="large" color={colors.link} />
      <Text color="secondaryText" isCentered>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.screen,
    backgroundColor: colors.surface,
  },
}));
