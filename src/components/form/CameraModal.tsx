import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import type { CameraHandle } from '../../device/types';
import { useAction, useDevice } from '../../hooks';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Button } from '../basics/Button';
import { InverseSurface } from '../basics/InverseSurface';
import { Text } from '../basics/Text';
import { FieldError } from '../inputs/Field';
import { Screen } from '../templates/Screen';

interface Props {
  title: string;
  onCapture(uri: string): void;
  onUnavailable(): void;
  onClose(): void;
}

export function CameraModal({
  title,
  onCapture,
  onUnavailable,
  onClose,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation('form');
  const { CameraView } = useDevice().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const capture = useAction(async () => {
    if (cameraRef.current) {
      onCapture(await cameraRef.current.takePhoto());
    }
  });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen
        title={title}
        onBack={onClose}
        isScrollable={false}
        footer={
          <>
            <FieldError
              message={capture.error ? t('camera.failed') : undefined}
            />
            <Text variant="small" color="secondaryText" isCentered>
              {t('camera.hint')}
            </Text>
            <Button
              icon="camera"
              label={t('camera.takePhoto')}
              isBusy={capture.isBusy}
              onPress={capture.run}
            />
          </>
        }
      >
        <InverseSurface style={styles.preview}>
          <CameraView ref={cameraRef} onUnavailable={onUnavailable} />
          <View style={styles.pageOutline} />
        </InverseSurface>
      </Screen>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { flex: 1 },
  pageOutline: {
    position: 'absolute',
    inset: SPACING.xl,
    pointerEvents: 'none',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: RADIUS.card,
  },
}));
