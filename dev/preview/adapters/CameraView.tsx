import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CameraViewProps, RecordedClip } from '@device/media';

/** A recording that stops at once holds no frame, and the server rejects it. */
const MIN_DURATION_SEC = 1;

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

async function captureThumbnail(video: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

function waitForDuration(durationSec: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationSec * 1000));
}

async function recordVideo(
  stream: MediaStream,
  maxDurationSec: number,
  stopRequest: Promise<void>,
): Promise<Omit<RecordedClip, 'thumbnailUri'>> {
  const recorder = new MediaRecorder(stream, { mimeType: 'video/mp4' });
  const dataEvent = new Promise<BlobEvent>(resolve => recorder.addEventListener('dataavailable', resolve));
  await new Promise((resolve, reject) => {
    recorder.onstart = resolve;
    recorder.onerror = () => reject(new Error('MediaRecorder failed to start'));
    recorder.start();
  });

  const startTimeMs = performance.now();
  await Promise.race([waitForDuration(maxDurationSec), Promise.all([stopRequest, waitForDuration(MIN_DURATION_SEC)])]);
  recorder.stop();
  const durationSec = Math.min((performance.now() - startTimeMs) / 1000, maxDurationSec);
  return { videoUri: URL.createObjectURL((await dataEvent).data), durationSec };
}

function stopStream(stream: MediaStream | undefined): void {
  stream?.getTracks().forEach(track => track.stop());
}

export function CameraView({ ref, facing, style, onReady, onError }: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const requestStopRef = useRef<() => void>(null);

  const startStream = useEffectEvent(async (facingMode: string) => {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video: { facingMode } });
      if (videoRef.current) {
        videoRef.current.srcObject = stream;
      }
      return stream;
    } catch (error) {
      onError(error as Error);
      return undefined;
    }
  });

  useEffect(() => {
    const streamPromise = startStream(facing === 'front' ? 'user' : 'environment');
    return () => void streamPromise.then(stopStream);
  }, [facing]);

  useImperativeHandle(ref, () => ({
    async recordClip(maxDurationSec) {
      const video = videoRef.current;
      if (!(video?.srcObject instanceof MediaStream)) {
        throw new Error('recordClip was called before onReady');
      }
      const stopRequest = new Promise<void>(resolve => {
        requestStopRef.current = resolve;
      });
      const [recording, thumbnailUri] = await Promise.all([
        recordVideo(video.srcObject, maxDurationSec, stopRequest),
        captureThumbnail(video),
      ]);
      return { ...recording, thumbnailUri };
    },
    stopRecording: () => Promise.resolve(requestStopRef.current?.()),
  }));

  return (
    <View style={style}>
      <video ref={videoRef} style={VIDEO_STYLE} autoPlay muted playsInline onPlaying={() => onReady()} />
    </View>
  );
}
