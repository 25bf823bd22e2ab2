import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from '../../theme';

const COLUMN_POSITIONS = [16, 38, 60, 82, 104];

export function BuildingIllustration() {
  const { colors } = useTheme();
  return (
    <Svg width={120} height={102} viewBox="0 0 130 110">
      <Circle cx={102} cy={22} r={22} fill={colors.accent} />
      <Path d="M65 14l61 30v10H4V44z" fill={colors.divider} />
      {COLUMN_POSITIONS.map(x => (
        <Rect
          key={x}
          x={x}
          y={58}
          width={10}
          height={38}
          fill={colors.divider}
        />
      ))}
      <Rect y={99} width={130} height={11} fill={colors.divider} />
    </Svg>
  );
}
