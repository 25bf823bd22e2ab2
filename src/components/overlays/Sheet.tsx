import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  RADIUS,
  SCRIM_OPACITY,
  SPACING,
} from '../../theme';
import { IconButton } from '../basics/IconButton';
import { MaxFontScaleContext } from '../basics/PinnedRegion';
import { Text } from '../basics/Text';

interface Props extends PropsWithChildren {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** Fixes the height, for content that changes size while it is open. */
  isFullHeight?: boolean;
}

const FULL_HEIGHT_SNAP_POINTS = ['95%'];

function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, styles.backdrop]}
      opacity={SCRIM_OPACITY}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/**
 * A native `Modal` hosts the sheet. It handles Android's Back, confines screen
 * readers and, unlike the library's portal, keeps the caller's React context.
 */
export function Sheet({
  isVisible,
  onClose,
  title,
  isFullHeight,
  children,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <MaxFontScaleContext value={undefined}>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <GestureHandlerRootView style={styles.container}>
            <BottomSheet
              accessible={false}
              enablePanDownToClose
              enableDynamicSizing={!isFullHeight}
              snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
              topInset={insets.top}
              onClose={onClose}
              backdropComponent={Backdrop}
              backgroundStyle={styles.background}
              handleIndicatorStyle={styles.handle}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                  style={[
                    styles.content,
                    { paddingBottom: insets.bottom + SPACING.lg },
                  ]}
                >
                  <View style={styles.header}>
                    <Text role="heading" variant="heading">
                      {title}
                    </Text>
                    <IconButton
                      icon="close"
                      label={t('close')}
                      onPress={onClose}
                    />
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </GestureHandlerRootView>
        </KeyboardAvoidingView>
      </MaxFontScaleContext>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 40, backgroundColor: colors.divider },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACING.md,
  },
}));
