import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import Video, { ViewType, type VideoRef } from 'react-native-video';
import type { VideoPlayerProps } from '../media';

export function VideoPlayer(props: VideoPlayerProps): ReactElement {
  const { ref, uri, isPaused, playbackRate = 1, style, onReady, onProgress, onError } = props;
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);

  useImperativeHandle(ref, () => ({
    seekTo(positionSec) {
      const toleranceMs = 0;
      videoRef.current?.seek(positionSec, toleranceMs);
      // A paused player emits no progress events.
      onProgress?.({ positionSec });
    },
  }));

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      rate={playbackRate}
      repeat
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      // Android's default surface ignores rounded corners and screen transitions.
      viewType={ViewType.TEXTURE}
      style={style}
      onLoad={() => onReady?.()}
      onProgress={({ currentTime }) => onProgress?.({ positionSec: currentTime })}
      onError={({ error }) => onError(new Error(`playback failed: ${error.errorString ?? error.localizedDescription}`))}
    />
  );
}
