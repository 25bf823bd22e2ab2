import { AGE_BANDS, type AgeBand, type PendencyCell } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text, Touchable } from '../../../../components';
import { useAppNavigation } from '../../../../hooks';
import { useFormat } from '../../../../i18n';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useTheme,
  type Tone,
} from '../../../../theme';
import { joinDetails } from '../../decision/useTaskLabels';

const BAND_TONES: Record<AgeBand['id'], Tone> = {
  '0-7': 'neutral',
  '8-15': 'neutral',
  '16-30': 'attention',
  'over-30': 'error',
};
/** Four cells must fit a 320-point screen. */
const MAX_CELL_FONT_SCALE = 1.3;
const MIN_LABEL_WIDTH = 80;

function formatBand({ minDays, maxDays }: AgeBand): string {
  return maxDays === null ? `>${minDays - 1}` : `${minDays}–${maxDays}`;
}

export function BandHeader() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.cells}>
      {AGE_BANDS.map(band => (
        <Text
          key={band.id}
          isCentered
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={styles.column}
        >
          {formatBand(band)}
        </Text>
      ))}
    </View>
  );
}

interface Props {
  label: string;
  /** The service that a step belongs to. */
  parentLabel?: string;
  bandCounts: number[];
  row: Omit<PendencyCell, 'bandId'>;
  today: string;
  isTotal?: boolean;
  onPressLabel?(): void;
}

export function BandRow({
  label,
  parentLabel,
  bandCounts,
  row,
  today,
  isTotal,
  onPressLabel,
}: Props) {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const { tones } = useTheme();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const labelStyle = { flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale };

  function renderCell(band: AgeBand, index: number) {
    const count = bandCounts[index] ?? 0;
    const tone = count > 0 ? tones[BAND_TONES[band.id]] : undefined;
    const bandName = t(`band.${band.id}`);
    const name = [parentLabel, label, bandName].filter(Boolean).join(', ');
    return (
      <Touchable
        key={band.id}
        aria-label={`${name}: ${count}`}
        style={[
          styles.column,
          styles.cell,
          { backgroundColor: tone?.background },
        ]}
        onPress={() =>
          navigation.navigate('ReportApplications', {
            title: label,
            subtitle: joinDetails([parentLabel, bandName]),
            cell: { ...row, bandId: band.id },
            today,
          })
        }
      >
        <Text
          adjustsFontSizeToFit
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          variant={tone ? 'smallStrong' : 'small'}
          color="secondaryText"
          style={tone && { color: tone.foreground }}
        >
          {format.number(count)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {onPressLabel ? (
        <Touchable
          aria-label={t('pendency.showSteps', { service: label })}
          style={[labelStyle, styles.link]}
          onPress={onPressLabel}
        >
          <Text variant="captionStrong" color="link">
            {label}
          </Text>
        </Touchable>
      ) : (
        <View style={labelStyle}>
          <Text variant={isTotal ? 'smallStrong' : 'caption'}>{label}</Text>
        </View>
      )}
      <View style={styles.cells}>{AGE_BANDS.map(renderCell)}</View>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  // A label that is too narrow, or enlarged, moves above its cells.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  cells: { flexDirection: 'row', gap: SPACING.xs, marginLeft: 'auto' },
  column: { width: MIN_TOUCH_SIZE },
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
}));
