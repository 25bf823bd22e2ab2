import type { DailyBalance } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Row, Stack, Text } from '../../../../components';
import { useFormat } from '../../../../i18n';
import { SPACING, useTheme } from '../../../../theme';
import { clampIndex, getAxisMax } from './chartScale';

const HEIGHT = 128;
/** Half a caption's line, so that the axis labels sit on their grid lines. */
const INSET = 9;
const LEGEND_WIDTH = 18;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  days: DailyBalance[];
  seriesKeys: ('received' | 'disposed' | 'closing')[];
}

/** Touching or dragging selects a day. A screen reader steps through the days by swiping. */
export function DailyChart({ days, seriesKeys }: Props) {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const selectedIndex = clampIndex(touchedIndex, days.length);
  const selectedDay = days[selectedIndex];
  const [firstDay] = days;
  if (!selectedDay || !firstDay) {
    return null;
  }

  const series = seriesKeys.map((key, index) => ({
    key,
    text: `${t(`daily.${key}`)} ${format.number(selectedDay[key])}`,
    line: {
      stroke: index === 0 ? colors.text : colors.link,
      strokeDasharray: index === 0 ? undefined : '5 3',
      strokeWidth: 2,
    },
  }));
  const axisMax = getAxisMax(
    Math.max(...days.flatMap(day => seriesKeys.map(key => day[key]))),
  );
  const ticks = [axisMax, axisMax / 2, 0];
  const dayWidth = (width - 2 * INSET) / Math.max(days.length - 1, 1);
  const getX = (index: number) => INSET + index * dayWidth;
  const getY = (value: number) =>
    INSET + (1 - value / axisMax) * (HEIGHT - 2 * INSET);
  const dateText = format.calendarDate(selectedDay.date, 'short');

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent) {
    setTouchedIndex((nativeEvent.locationX - INSET) / dayWidth);
  }

  return (
    <Stack gap="sm">
      <Row gap="sm" isSpread isWrapping>
        <Text variant="captionStrong">{dateText}</Text>
        <Row isWrapping style={styles.legend}>
          {series.map(({ key, text, line }) => (
            <Row key={key} gap="xs">
              <Svg width={LEGEND_WIDTH} height={4}>
                <Line {...line} x1={0} x2={LEGEND_WIDTH} y1={2} y2={2} />
              </Svg>
              <Text variant="captionStrong" style={{ color: line.stroke }}>
                {text}
              </Text>
            </Row>
          ))}
        </Row>
      </Row>
      <View style={styles.chart}>
        <View aria-hidden style={styles.axis}>
          {ticks.map(tick => (
            <Text
              key={tick}
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={1}
            >
              {format.number(tick)}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          <View
            accessible
            role="slider"
            aria-label={t('analytics.chartLabel', {
              series: seriesKeys.map(key => t(`daily.${key}`)).join(', '),
            })}
            aria-valuemin={0}
            aria-valuemax={days.length - 1}
            aria-valuenow={selectedIndex}
            aria-valuetext={`${dateText}: ${series.map(({ text }) => text).join(', ')}`}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              setTouchedIndex(
                selectedIndex +
                  (nativeEvent.actionName === 'increment' ? 1 : -1),
              )
            }
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={selectTouchedDay}
            onResponderMove={selectTouchedDay}
          >
            <Svg width="100%" height={HEIGHT} pointerEvents="none">
              {ticks.map(tick => (
                <Line
                  key={tick}
                  stroke={colors.divider}
                  x1={0}
                  x2={width}
                  y1={getY(tick)}
                  y2={getY(tick)}
                />
              ))}
              <Line
                stroke={colors.placeholder}
                x1={getX(selectedIndex)}
                x2={getX(selectedIndex)}
                y1={getY(axisMax)}
                y2={getY(0)}
              />
              {series.map(({ key, line }) => (
                <Polyline
                  key={key}
                  {...line}
                  fill="none"
                  strokeLinejoin="round"
                  points={days
                    .map((day, index) => `${getX(index)},${getY(day[key])}`)
                    .join(' ')}
                />
              ))}
              {series.map(({ key, line }) => (
                <Circle
                  key={key}
                  cx={getX(selectedIndex)}
                  cy={getY(selectedDay[key])}
                  r={4}
                  fill={line.stroke}
                />
              ))}
            </Svg>
          </View>
          <Row isSpread>
            {[firstDay, days.at(-1) ?? firstDay].map((day, index) => (
              <Text key={index} variant="caption" color="secondaryText">
                {format.calendarDate(day.date, 'short')}
              </Text>
            ))}
          </Row>
        </View>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1 },
  chart: { flexDirection: 'row', gap: SPACING.sm },
  axis: {
    height: HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1 },
});
