import { StyleSheet } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { FileViewerProps } from '../types';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

export function ZoomableImage({
  uri,
  accessibilityLabel,
  onError,
}: FileViewerProps) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Clamps the scale, and the offset so that the image covers its frame. */
  function setTransform(requestedScale: number, x: number, y: number) {
    'worklet';
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const maxX = (frame.value.width * (scale - 1)) / 2;
    const maxY = (frame.value.height * (scale - 1)) / 2;
    transform.value = {
      scale,
      x: clamp(x, -maxX, maxX),
      y: clamp(y, -maxY, maxY),
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const { scale, x, y } = transform.value;
    setTransform(scale * scaleChange, x, y);
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.value;
      setTransform(scale, x + changeX, y + changeY);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      setTransform(transform.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE, 0, 0);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.value;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // Gestures inside an Android modal need their own root view.
  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <Animated.View
          style={styles.frame}
          onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
        >
          <Animated.Image
            accessible
            accessibilityRole="image"
            accessibilityLabel={accessibilityLabel}
            source={{ uri }}
            resizeMode="contain"
            // Android would otherwise decode at the unzoomed size.
            resizeMethod="scale"
            style={[styles.image, animatedStyle]}
            onError={({ nativeEvent }) =>
              onError(new Error(`image load failed: ${nativeEvent.error}`))
            }
          />
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
