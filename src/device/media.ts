import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A temporary file in a format that the server decodes. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImagePicker {
  /** Returns null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
}

/** A temporary MP4 file and its JPEG thumbnail. */
export interface RecordedClip {
  videoUri: string;
  thumbnailUri: string;
  durationSec: number;
}

export interface CameraHandle {
  /** Resolves when `stopRecording` is called or `maxDurationSec` has passed. */
  recordClip(maxDurationSec: number): Promise<RecordedClip>;
  stopRecording(): Promise<void>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  style: StyleProp<ViewStyle>;
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface PlaybackProgress {
  positionSec: number;
}

export interface VideoPlayerHandle {
  seekTo(positionSec: number): void;
}

/** The player loops, fits the video inside `style` and draws no controls. */
export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  uri: string;
  isPaused: boolean;
  playbackRate?: number;
  style: StyleProp<ViewStyle>;
  onReady?: () => void;
  onProgress?: (progress: PlaybackProgress) => void;
  onError: (error: Error) => void;
}
