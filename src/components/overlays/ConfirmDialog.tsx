import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import {
  createThemedStyles,
  RADIUS,
  SCRIM_OPACITY,
  SPACING,
  useTheme,
} from '../../theme';
import { Button } from '../basics/Button';
import { MaxFontScaleContext } from '../basics/PinnedRegion';
import { Text } from '../basics/Text';
import { Stack } from '../basics/layout';

interface Props extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isBusy,
  children,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const onDismiss = isBusy ? undefined : onCancel;
  // Unmounting skips the exit animation, during which iOS cannot present the next modal.
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      isVisible
      avoidKeyboard
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      animationIn="fadeIn"
      animationInTiming={150}
      backdropColor={colors.scrim}
      backdropOpacity={SCRIM_OPACITY}
      deviceWidth={width}
      deviceHeight={height}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
    >
      <View style={styles.dialog}>
        <MaxFontScaleContext value={undefined}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="secondaryText">{message}</Text> : null}
            {children}
            <Stack gap="sm" style={styles.buttons}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                isBusy={isBusy}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel ?? t('cancel')}
                variant="secondary"
                isDisabled={isBusy}
                onPress={onCancel}
              />
            </Stack>
          </ScrollView>
        </MaxFontScaleContext>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    maxHeight: '85%',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
  buttons: { marginTop: SPACING.sm },
}));
