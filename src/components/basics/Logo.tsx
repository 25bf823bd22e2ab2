import { Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from '../../theme';
import { Text } from './Text';
import { Row } from './layout';

interface Props {
  name?: string;
  size?: number;
}

export function Logo({ name, size = 40 }: Props) {
  const { colors } = useTheme();
  return (
    <Row>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Rect width={40} height={40} rx={10} fill={colors.accent} />
        <Path
          d="M14 9h9l6 6v13a3 3 0 0 1-3 3H14a3 3 0 0 1-3-3V12a3 3 0 0 1 3-3z"
          fill={colors.onAccent}
        />
        <Path
          d="M15.5 21.5l3.2 3.2 6-6.7"
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {name ? <Text variant="title">{name}</Text> : null}
    </Row>
  );
}
