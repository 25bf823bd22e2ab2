import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../../theme';
import { Button, type ButtonAction } from '../basics/Button';
import type { IconName } from '../basics/Icon';
import { IconCircle } from '../basics/IconCircle';
import { Text } from '../basics/Text';
import { Stack } from '../basics/layout';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone }: Props) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} />
      <Stack gap="xs">
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" isCentered>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.screen,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  action: { alignSelf: 'center', minWidth: '78%', maxWidth: '100%' },
});
