import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CameraViewProps, RecordedClip } from '@device/media';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

async function captureThumbnail(video: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

function recordVideo(recorder: MediaRecorder, maxDurationSec: number): Promise<Omit<RecordedClip, 'thumbnailUri'>> {
  return new Promise((resolve, reject) => {
    const startTimeMs = performance.now();
    const timeoutId = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
    recorder.ondataavailable = event => {
      clearTimeout(timeoutId);
      const durationSec = Math.min((performance.now() - startTimeMs) / 1000, maxDurationSec);
      resolve({ videoUri: URL.createObjectURL(event.data), durationSec });
    };
    recorder.onerror = () => reject(new Error('MediaRecorder failed'));
    recorder.start();
  });
}

function stopStream(stream: MediaStream | undefined): void {
  stream?.getTracks().forEach(track => track.stop());
}

export function CameraView({ ref, facing, style, onReady, onError }: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);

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
      recorderRef.current = new MediaRecorder(video.srcObject, { mimeType: 'video/mp4' });
      const [recording, thumbnailUri] = await Promise.all([
        recordVideo(recorderRef.current, maxDurationSec),
        captureThumbnail(video),
      ]);
      return { ...recording, thumbnailUri };
    },
    stopRecording: () => Promise.resolve(recorderRef.current?.stop()),
  }));

  return (
    <View style={style}>
      <video ref={videoRef} style={VIDEO_STYLE} autoPlay muted playsInline onPlaying={() => onReady()} />
    </View>
  );
}
