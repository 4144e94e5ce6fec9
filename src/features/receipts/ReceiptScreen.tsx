import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Caption } from '@/components/Text';
import { useRouteParams } from '@/navigation/hooks';
import { SPACING } from '@/theme/metrics';

const MAX_SCALE = 6;
const ZOOM_STEP = 2;

/** Keeps the scaled image covering a viewport of length `length`. `offset` is in unscaled points. */
function clampOffset(offset: number, scale: number, length: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / (2 * scale);
  return clamp(offset, -limit, limit);
}

export function ReceiptScreen(): ReactElement {
  const { imageUri } = useRouteParams<'Receipt'>();
  const [{ width, height }, setViewport] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: clampOffset(offsetX.get(), scale.get(), width) },
      { translateY: clampOffset(offsetY.get(), scale.get(), height) },
    ],
  }));

  function zoomBy(factor: number): void {
    'worklet';
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        offsetX.set(clampOffset(offsetX.get() + changeX / scale.get(), scale.get(), width));
        offsetY.set(clampOffset(offsetY.get() + changeY / scale.get(), scale.get(), height));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => {
        if (scale.get() > 1) return zoomBy(0);
        offsetX.set(width / 2 - x);
        offsetY.set(height / 2 - y);
        zoomBy(ZOOM_STEP);
      }),
  );

  const footer = (
    <View style={styles.controls}>
      <IconButton
        icon="remove"
        label="Zoom out"
        variant="secondary"
        isRound
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <Caption align="center" style={styles.fill}>
        Pinch or double-tap to zoom
      </Caption>
      <IconButton icon="add" label="Zoom in" variant="secondary" isRound onPress={() => zoomBy(ZOOM_STEP)} />
    </View>
  );
  return (
    <Screen title="Receipt" isModal isScrollable={false} footer={footer}>
      <GestureDetector gesture={gesture}>
        <View
          style={styles.viewport}
          collapsable={false}
          onLayout={(event) => setViewport(event.nativeEvent.layout)}
        >
          <Animated.View style={[styles.fill, imageStyle]}>
            <Image
              source={imageUri}
              accessible
              accessibilityLabel="Receipt photo"
              contentFit="contain"
              allowDownscaling={false}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
