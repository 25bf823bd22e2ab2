import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../components';
import { SPACING } from '../../../theme';

export function FilterRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      <ChipRow isScrollable>{children}</ChipRow>
    </View>
  );
}

// Cancels the padding that a scrollable row has for use in a header.
const styles = StyleSheet.create({ row: { marginBottom: -SPACING.md } });
