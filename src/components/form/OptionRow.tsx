import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

/** A group of radio cards, two to a row where their labels fit. */
export function OptionRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {Children.map(children, child => (
        <View style={styles.option}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
