import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { DateTimePickerProps } from '@device/dateTimePicker';
import type { DeviceServices } from '@device/deviceServices';
import type { CameraViewProps, RecordedClip, VideoPlayerProps } from '@device/media';
import { createFakeHeadlessServices } from './device/fakeHeadlessServices';

const RECORDED_CLIP = { videoUri: 'file:///tmp/clip.mp4', thumbnailUri: 'file:///tmp/clip.jpg', durationSec: 5 };

/** Ready once mounted. A recording lasts until `stopRecording` is called. */
function FakeCameraView({ ref, onReady }: CameraViewProps) {
  const resolveClipRef = useRef<(clip: RecordedClip) => void>(null);
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    reportReady();
  }, []);

  useImperativeHandle(ref, () => ({
    recordClip: () =>
      new Promise(resolve => {
        resolveClipRef.current = resolve;
      }),
    stopRecording: async () => resolveClipRef.current?.(RECORDED_CLIP),
  }));

  return <View testID="camera-view" />;
}

/** Passes its props to a view, where a test reads them or calls `fireEvent(view, 'progress', { positionSec })`. */
function FakeVideoPlayer({ ref, ...props }: VideoPlayerProps) {
  useImperativeHandle(ref, () => ({ seekTo: positionSec => props.onProgress?.({ positionSec }) }));
  return <View testID="video-player" {...props} />;
}

/** A test picks a value with `fireEvent(view, 'change', date)`. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

export function createFakeDeviceServices<Overrides extends Partial<DeviceServices> = object>(
  overrides: Overrides = {} as Overrides,
) {
  return {
    ...createFakeHeadlessServices(),
    CameraView: FakeCameraView,
    VideoPlayer: FakeVideoPlayer,
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}
