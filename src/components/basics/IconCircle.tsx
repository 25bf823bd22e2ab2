import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
}

export function IconCircle({ icon, tone }: Props) {
  const { colors, tones } = useTheme();
  const { foreground, background } = tone
    ? tones[tone]
    : { foreground: colors.link, background: colors.accentTint };
  return (
    <View style={[styles.circle, { backgroundColor: background }]}>
      <Icon name={icon} size={52} tintColor={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 104,
    height: 104,
    borderRadius: RADIUS.full,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
