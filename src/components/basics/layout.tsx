import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, SPACING, type SpacingName } from '../../theme';

interface StackProps extends PropsWithChildren {
  gap?: SpacingName;
  style?: StyleProp<ViewStyle>;
}

interface RowProps extends StackProps {
  isSpread?: boolean;
  isWrapping?: boolean;
}

export function Stack({ gap = 'md', style, children }: StackProps) {
  return <View style={[{ gap: SPACING[gap] }, style]}>{children}</View>;
}

export function Row({
  gap = 'md',
  isSpread,
  isWrapping,
  style,
  children,
}: RowProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        { gap: SPACING[gap] },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
    >
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.divider },
}));
