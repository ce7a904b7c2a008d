import { useState, type RefObject } from 'react';
import { useIsFocused } from '@react-navigation/native';
import type { PlaybackProgress, VideoPlayerHandle } from '@device/media';

const SLOWEST_RATE = 0.25;

type LoadStatus = 'loading' | 'ready' | 'failed';

export interface Playback {
  loadStatus: LoadStatus;
  positionSec: number;
  rate: number;
  isPausedByUser: boolean;
  /** Also true during a scrub, and while another screen covers the player. */
  isPaused: boolean;
  setLoadStatus: (status: LoadStatus) => void;
  togglePause: () => void;
  /** Halves the rate, and returns to normal speed after the slowest rate. */
  cycleRate: () => void;
  seekTo: (positionSec: number) => void;
  setIsScrubbing: (isScrubbing: boolean) => void;
  handleProgress: (progress: PlaybackProgress) => void;
}

/** `videoUri` is null when the file is missing. */
export function usePlayback(playerRef: RefObject<VideoPlayerHandle | null>, videoUri: string | null): Playback {
  const isFocused = useIsFocused();
  // The error of an expired URL can settle after its replacement has started to load.
  const [loadStatusByUri, setLoadStatusByUri] = useState(new Map<string | null, LoadStatus>());
  const [positionSec, setPositionSec] = useState(0);
  const [rate, setRate] = useState(1);
  const [isPausedByUser, setIsPausedByUser] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);

  return {
    loadStatus: videoUri === null ? 'failed' : (loadStatusByUri.get(videoUri) ?? 'loading'),
    positionSec,
    rate,
    isPausedByUser,
    isPaused: isPausedByUser || isScrubbing || !isFocused,
    setLoadStatus: status => setLoadStatusByUri(previous => new Map(previous).set(videoUri, status)),
    togglePause: () => setIsPausedByUser(!isPausedByUser),
    cycleRate: () => setRate(rate === SLOWEST_RATE ? 1 : rate / 2),
    seekTo(newPositionSec) {
      setPositionSec(newPositionSec);
      playerRef.current?.seekTo(newPositionSec);
    },
    setIsScrubbing,
    handleProgress: progress => setPositionSec(progress.positionSec),
  };
}
