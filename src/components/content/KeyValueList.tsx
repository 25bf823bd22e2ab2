import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Text } from '../basics/Text';
import { Divider, Stack } from '../basics/layout';

interface KeyValueRow {
  label: string;
  value: ReactNode;
  isTotal?: boolean;
}

export function KeyValueList({ rows }: { rows: readonly KeyValueRow[] }) {
  return (
    <Stack gap="sm">
      {rows.map(({ label, value, isTotal }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <View style={styles.row}>
            <Text
              variant={isTotal ? 'bodyStrong' : 'small'}
              color={isTotal ? 'text' : 'secondaryText'}
            >
              {label}
            </Text>
            {typeof value === 'string' || typeof value === 'number' ? (
              <Text variant={isTotal ? 'title' : 'smallStrong'}>{value}</Text>
            ) : (
              <View style={styles.value}>{value}</View>
            )}
          </View>
        </Fragment>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingVertical: 2,
  },
  value: { flexShrink: 1 },
});
