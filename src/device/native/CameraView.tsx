import { useEffect, useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput, useVideoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../media';
import { createClipRecorder } from './clipRecorder';

/** The longest clip of each plan then takes under half of its `maxClipBytes`. */
const VIDEO_BITS_PER_SEC = 6_000_000;

export function CameraView({ ref, facing, style, onReady, onError }: CameraViewProps): ReactElement {
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    targetBitRate: VIDEO_BITS_PER_SEC,
    enableAudio: true,
    fileType: 'mp4',
  });
  // The thumbnail is a photo, because `takeSnapshot` throws on iOS.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    containerFormat: 'jpeg',
    quality: 0.7,
  });
  const clipRecorder = useMemo(() => createClipRecorder(videoOutput, photoOutput), [videoOutput, photoOutput]);
  const hasStartedRef = useRef(false);

  useImperativeHandle(ref, () => clipRecorder, [clipRecorder]);

  useEffect(() => {
    // iOS fails a recording that is still running when the app reaches the background.
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        void clipRecorder.stopRecording();
      }
    });
    return () => {
      subscription.remove();
      void clipRecorder.stopRecording();
    };
  }, [clipRecorder]);

  function handleStarted(): void {
    hasStartedRef.current = true;
    onReady();
  }

  // A change of `facing` reconfigures the session without restarting it.
  function handleConfigured(): void {
    if (hasStartedRef.current) {
      onReady();
    }
  }

  return (
    <Camera
      isActive
      device={facing}
      outputs={[videoOutput, photoOutput]}
      style={style}
      resizeMode="cover"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      allowHapticsAndSystemSoundsPlayback
      onStarted={handleStarted}
      onConfigured={handleConfigured}
      onError={onError}
    />
  );
}
