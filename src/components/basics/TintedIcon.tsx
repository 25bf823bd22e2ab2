import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme, type Tint } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  tint: Tint;
  icon?: IconName;
  /** Two or three letters shown instead of `icon`. */
  text?: string;
  size?: number;
  isRound?: boolean;
}

export function TintedIcon({ tint, icon, text, size = 44, isRound }: Props) {
  const { foreground, background } = useTheme().tints[tint];
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? RADIUS.full : RADIUS.card,
    backgroundColor: background,
  };
  return (
    <View aria-hidden style={[styles.container, shape]}>
      {icon ? (
        <Icon name={icon} size={size / 2} tintColor={foreground} />
      ) : (
        <Text
          variant="bodyStrong"
          allowFontScaling={false}
          style={{ color: foreground }}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
