import type { ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

export interface Size {
  width: number;
  height: number;
}

interface ZoomOptions {
  viewportSize: Size;
  /** The size at which the image is drawn, centered in the viewport, before any zoom. */
  imageSize: Size;
  /** Called when the user drags the image down without having zoomed. */
  onDismiss: () => void;
}

/** Limits `offset` so that a zoomed image leaves no gap at the viewport's edge. */
function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (imageLength - viewportLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

/** Returns the offset that keeps the point at `focalPosition` still while the scale changes by `scaleFactor`. */
function scaleOffset(offset: number, focalPosition: number, viewportLength: number, scaleFactor: number): number {
  'worklet';
  const focalOffset = focalPosition - viewportLength / 2;
  return focalOffset - (focalOffset - offset) * scaleFactor;
}

export function useZoomGestures({ viewportSize, imageSize, onDismiss }: ZoomOptions): {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
} {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const canDismiss = useSharedValue(false);

  function animateTo(targetScale: number, targetX: number, targetY: number): void {
    'worklet';
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clampOffset(targetX, imageSize.width * targetScale, viewportSize.width)));
    offsetY.set(withTiming(clampOffset(targetY, imageSize.height * targetScale, viewportSize.height)));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const scaleFactor = newScale / scale.get();
      canDismiss.set(false);
      scale.set(newScale);
      offsetX.set(scaleOffset(offsetX.get(), focalX, viewportSize.width, scaleFactor));
      offsetY.set(scaleOffset(offsetY.get(), focalY, viewportSize.height, scaleFactor));
    },
    onDeactivate: () => {
      'worklet';
      animateTo(scale.get(), offsetX.get(), offsetY.get());
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      canDismiss.set(scale.get() === 1);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    },
    onDeactivate: () => {
      'worklet';
      if (canDismiss.get() && offsetY.get() > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        animateTo(scale.get(), offsetX.get(), offsetY.get());
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 40,
    onActivate: ({ x, y }) => {
      'worklet';
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      animateTo(
        targetScale,
        scaleOffset(0, x, viewportSize.width, targetScale),
        scaleOffset(0, y, viewportSize.height, targetScale),
      );
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
    })),
  };
}
