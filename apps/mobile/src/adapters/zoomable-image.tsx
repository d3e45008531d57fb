import { Image } from 'expo-image';
import type { ImageRef } from 'expo-image-manipulator';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { DocumentViewProps } from '../ports/document-views';
import { LIGHT_COLORS } from '../ui/theme';
import { decodeImage } from './decode-image';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

// At most 64 MiB of pixels. Android crashes when it draws a bitmap of more than 100 MiB.
const MAX_SIDE_PX = 4096;

/** Returns null until `uri` is decoded. */
function useDecodedImage(uri: string, onError: () => void): ImageRef | null {
  const [image, setImage] = useState<ImageRef | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const imagePromise = decodeImage(uri, MAX_SIDE_PX).catch(() => null);

    void imagePromise.then((decodedImage) => {
      if (!isCurrent) return;

      if (decodedImage) setImage(decodedImage);
      else reportError();
    });

    return () => {
      isCurrent = false;
      setImage(null);
      void imagePromise.then((decodedImage) => decodedImage?.release());
    };
  }, [uri]);

  return image;
}

/** Limits a translation so that the scaled content still covers a viewport of `viewportLength`. */
function clampOffset(offset: number, viewportLength: number, scale: number): number {
  'worklet';
  const maxOffset = (viewportLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms on a pinch or a double tap, and pans on a drag. */
export function ZoomableImage({ uri, accessibilityLabel, onError }: DocumentViewProps): ReactNode {
  const image = useDecodedImage(uri, onError);
  const viewport = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);

      // Scaling the offsets too keeps the same point at the centre of the viewport.
      offsetX.set((offsetX.get() * nextScale) / scale.get());
      offsetY.set((offsetY.get() * nextScale) / scale.get());
      scale.set(nextScale);
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, viewport.get().width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, viewport.get().height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), viewport.get().width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), viewport.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport} onLayout={(event) => viewport.set(event.nativeEvent.layout)}>
        <Animated.View style={[styles.content, transformStyle]}>
          {image && (
            <Image
              accessible
              accessibilityLabel={accessibilityLabel}
              source={image}
              contentFit="contain"
              // Zooming needs every decoded pixel, and a cached copy would outlive sign-out.
              allowDownscaling={false}
              cachePolicy="none"
              onError={onError}
              style={styles.content}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Light in both themes, so that black text on a transparent PNG stays legible.
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: LIGHT_COLORS.surfaceMuted },
  content: { flex: 1 },
});
