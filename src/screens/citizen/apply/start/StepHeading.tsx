import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../../../components';
import { SPACING } from '../../../../theme';

interface Props {
  title: string;
  message?: string;
}

export function StepHeading({ title, message }: Props) {
  return (
    <Stack gap="xs" style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message && <Text color="secondaryText">{message}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: SPACING.sm } });
