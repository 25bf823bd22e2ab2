import { View, type ViewProps } from 'react-native';
import { INVERSE_THEME, ThemeContext, useTheme } from '../../theme';

/** A navy panel whose descendants use the inverse theme. */
export function InverseSurface({ style, children, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[{ backgroundColor: colors.inverseSurface }, style]}
    >
      <ThemeContext value={INVERSE_THEME}>{children}</ThemeContext>
    </View>
  );
}
