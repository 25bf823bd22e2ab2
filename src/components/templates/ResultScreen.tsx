import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, type Tone } from '../../theme';
import type { IconName } from '../basics/Icon';
import { IconCircle } from '../basics/IconCircle';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';
import { HeaderBar } from './HeaderBar';
import { ScreenFrame } from './ScreenFrame';
import { ScrollBody } from './ScrollBody';

interface Props extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onBack?: () => void;
  footer?: ReactNode;
}

export function ResultScreen({
  tone,
  icon,
  title,
  message,
  onBack,
  footer,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <ScreenFrame footer={footer}>
      <View style={{ paddingTop: insets.top }}>
        {onBack && <HeaderBar onBack={onBack} />}
      </View>
      <ScrollBody>
        <View style={[styles.summary, !children && styles.centered]}>
          <IconCircle icon={icon} tone={tone} />
          <Text role="heading" variant="display" isCentered>
            {title}
          </Text>
          {message ? (
            <Text color="secondaryText" isCentered>
              {message}
            </Text>
          ) : null}
        </View>
        {children}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingVertical: SPACING.xs },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
