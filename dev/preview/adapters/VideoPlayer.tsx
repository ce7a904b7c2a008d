import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { VideoPlayerProps } from '@device/media';
import { toProxiedUrl } from './proxy';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;

function startPlayback(video: HTMLVideoElement): void {
  // A browser plays sound only after the user has interacted with the page.
  video.muted = !navigator.userActivation.hasBeenActive;
  // play() rejects when pause() interrupts it, and for a load error, which the `error` event reports.
  video.play().catch(() => undefined);
}

export function VideoPlayer(props: VideoPlayerProps): ReactElement {
  const { ref, uri, isPaused, playbackRate = 1, style, onReady, onProgress, onError } = props;
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = videoRef.current;
    if (!video) {
      return;
    }
    video.playbackRate = playbackRate;
    if (isPaused) {
      video.pause();
    } else {
      startPlayback(video);
    }
  }, [uri, isPaused, playbackRate]);

  useImperativeHandle(ref, () => ({
    seekTo(positionSec) {
      if (videoRef.current) {
        videoRef.current.currentTime = positionSec;
      }
    },
  }));

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={toProxiedUrl(uri)}
        style={VIDEO_STYLE}
        loop
        playsInline
        onLoadedData={() => onReady?.()}
        onTimeUpdate={event => onProgress?.({ positionSec: event.currentTarget.currentTime })}
        onError={event => onError(new Error(`playback failed: ${event.currentTarget.error?.message}`))}
      />
    </View>
  );
}
