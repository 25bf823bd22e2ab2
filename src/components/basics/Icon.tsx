import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps } from 'react';
import { useTheme, type ColorName } from '../../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A value from the theme's `tones` or `tints`; overrides `color`. */
  tintColor?: string;
}

/** Decorative: the adjacent text or the enclosing control carries the label. */
export function Icon({ name, size = 22, color = 'text', tintColor }: Props) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tintColor ?? colors[color]}
    />
  );
}
