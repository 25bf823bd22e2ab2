import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      <View>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? (
          <Text variant="small" color="secondaryText">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={20} color="error" />
      <Text variant="smallStrong" color="error">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingBottom: SPACING.xs },
  error: { flexDirection: 'row', gap: SPACING.xs },
});
