import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  InverseSurface,
  Screen,
  ScrollBody,
  Text,
} from '../../../components';
import { useDevice } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { Viewfinder } from './Viewfinder';

type CameraState = 'asking' | 'granted' | 'denied' | 'unavailable';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation(['verify', 'common']);
  const { camera, links, lifecycle } = useDevice();
  const isFocused = useIsFocused();
  const [cameraState, setCameraState] = useState<CameraState>('asking');

  useEffect(() => {
    if (cameraState === 'asking') {
      camera
        .requestPermission()
        .then(setCameraState, () => setCameraState('unavailable'));
    }
  }, [camera, cameraState]);

  // Asks again only on the return from Settings: the permission dialog also changes the lifecycle.
  const [isInSettings, setIsInSettings] = useState(false);
  useEffect(
    () =>
      lifecycle.subscribe(isForeground => {
        if (isForeground && isInSettings) {
          setIsInSettings(false);
          setCameraState('asking');
        }
      }),
    [lifecycle, isInSettings],
  );

  function openSettings() {
    setIsInSettings(true);
    void links.openSettings();
  }

  function openResult(content: string) {
    // The scanner reports every frame; the first report takes the focus away.
    if (navigation.isFocused()) {
      navigation.navigate('ScanResult', { content });
    }
  }

  const isBlocked = cameraState === 'denied' || cameraState === 'unavailable';

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        !isBlocked && (
          <>
            <Text variant="bodyStrong" isCentered>
              {t('hint')}
            </Text>
            <Text variant="small" color="secondaryText" isCentered>
              {t('worksOffline')}
            </Text>
          </>
        )
      }
    >
      {isBlocked ? (
        <ScrollBody>
          <EmptyState
            icon="camera-outline"
            title={t(`${cameraState}.title`)}
            message={t(`${cameraState}.message`)}
            action={
              cameraState === 'denied'
                ? { label: t('denied.action'), onPress: openSettings }
                : {
                    label: t('common:retry'),
                    onPress: () => setCameraState('asking'),
                  }
            }
          />
        </ScrollBody>
      ) : (
        <InverseSurface style={styles.fill}>
          {cameraState === 'granted' && (
            <camera.QrScannerView
              isActive={isFocused}
              onScan={openResult}
              onUnavailable={() => setCameraState('unavailable')}
            />
          )}
          <Viewfinder />
        </InverseSurface>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
