import { create as createQrCode } from 'qrcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { QR_COLORS, RADIUS } from '../../theme';

// ISO/IEC 18004 requires a light margin of four modules.
const QUIET_ZONE_MODULES = 4;

interface Props {
  value: string;
  label: string;
  size?: number;
}

function createQrPath(value: string) {
  const { modules } = createQrCode(value, { errorCorrectionLevel: 'M' });
  let path = '';
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) {
        path += `M${column + QUIET_ZONE_MODULES} ${row + QUIET_ZONE_MODULES}h1v1h-1z`;
      }
    }
  }
  return { path, moduleCount: modules.size + 2 * QUIET_ZONE_MODULES };
}

export function QrCode({ value, label, size = 220 }: Props) {
  const { path, moduleCount } = useMemo(() => createQrPath(value), [value]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${moduleCount} ${moduleCount}`}
      >
        <Path d={path} fill={QR_COLORS.foreground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: QR_COLORS.background,
  },
});
