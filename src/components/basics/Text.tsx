import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import {
  useTheme,
  useTypography,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  const typography = useTypography(variant);
  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        typography,
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Lets text wrap inside a row instead of overflowing it.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
