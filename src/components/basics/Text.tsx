import { use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import {
  useTheme,
  useTypography,
  type ColorName,
  type TextVariant,
} from '../../theme';
import { MaxFontScaleContext } from './PinnedRegion';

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
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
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
