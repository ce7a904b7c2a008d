import { useState, type RefObject } from 'react';
import { useIsFocused } from '@react-navigation/native';
import type { PlaybackProgress, VideoPlayerHandle } from '@device/media';

const SLOWEST_RATE = 0.25;

export interface Playback {
  positionSec: number;
  rate: number;
  isPausedByUser: boolean;
  /** Also true during a scrub, and while another screen covers the player. */
  isPaused: boolean;
  togglePause: () => void;
  /** Halves the rate, and returns to normal speed after the slowest rate. */
  cycleRate: () => void;
  seekTo: (positionSec: number) => void;
  setIsScrubbing: (isScrubbing: boolean) => void;
  handleProgress: (progress: PlaybackProgress) => void;
}

export function usePlayback(playerRef: RefObject<VideoPlayerHandle | null>): Playback {
  const isFocused = useIsFocused();
  const [positionSec, setPositionSec] = useState(0);
  const [rate, setRate] = useState(1);
  const [isPausedByUser, setIsPausedByUser] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);

  return {
    positionSec,
    rate,
    isPausedByUser,
    isPaused: isPausedByUser || isScrubbing || !isFocused,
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
