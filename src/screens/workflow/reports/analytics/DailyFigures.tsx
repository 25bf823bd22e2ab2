import type { DailyBalance } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider, Stack, Text } from '../../../../components';
import { useFormat } from '../../../../i18n';
import { SPACING } from '../../../../theme';

const COLUMN_KEYS = ['received', 'disposed', 'closing'] as const;
const INITIAL_DAY_COUNT = 7;
const ADDED_DAY_COUNT = 31;

/** The charts' figures as text, latest day first. */
export function DailyFigures({ days }: { days: DailyBalance[] }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const [dayCount, setDayCount] = useState(INITIAL_DAY_COUNT);

  function renderDay(day: DailyBalance) {
    const dateText = format.calendarDate(day.date, 'short');
    const figures = COLUMN_KEYS.map(key => `${t(`daily.${key}`)} ${day[key]}`);
    return (
      <Stack key={day.date} gap="sm">
        <Divider />
        <View
          accessible
          role="group"
          aria-label={`${dateText}: ${figures.join(', ')}`}
          style={styles.row}
        >
          <Text variant="caption" style={styles.date}>
            {dateText}
          </Text>
          {COLUMN_KEYS.map(key => (
            <Text key={key} variant="smallStrong" style={styles.figure}>
              {format.number(day[key])}
            </Text>
          ))}
        </View>
      </Stack>
    );
  }

  return (
    <Card title={t('analytics.tableTitle')}>
      <Stack gap="sm">
        <View aria-hidden style={styles.row}>
          <View style={styles.date} />
          {COLUMN_KEYS.map(key => (
            <Text
              key={key}
              variant="caption"
              color="secondaryText"
              style={styles.figure}
            >
              {t(`daily.${key}`)}
            </Text>
          ))}
        </View>
        {days.slice(-dayCount).reverse().map(renderDay)}
      </Stack>
      {dayCount < days.length && (
        <Button
          variant="link"
          label={t('analytics.earlierDays')}
          onPress={() => setDayCount(dayCount + ADDED_DAY_COUNT)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  date: { flex: 1.2 },
  figure: { flex: 1, textAlign: 'right' },
});
