import { useCallback, useEffect, useState, type RefObject } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import type { CameraHandle, RecordedClip } from '@device/media';
import { showErrorToast, showToast } from '@ui/shared/toast/toastStore';

const TICK_INTERVAL_MS = 100;

export interface RecorderCallbacks {
  onStart: () => void;
  /** `recording` is null when the recording failed. */
  onFinish: (recording: RecordedClip | null) => Promise<void>;
}

interface Recorder {
  isRecording: boolean;
  elapsedSec: number;
  startRecording: (maxDurationSec: number) => void;
  stopRecording: () => void;
}

/** Also stops the recording when another screen opens, such as from a notification. */
export function useRecorder(
  cameraRef: RefObject<CameraHandle | null>,
  { onStart, onFinish }: RecorderCallbacks,
): Recorder {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const [isRecording, setIsRecording] = useState(false);
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    if (!isRecording) {
      return;
    }
    const startTimeMs = Date.now();
    const readElapsedSec = (): number => Math.max(Date.now() - startTimeMs, 0) / 1000;
    const interval = setInterval(() => setElapsedSec(readElapsedSec()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRecording]);

  async function recordClip(camera: CameraHandle, maxDurationSec: number): Promise<void> {
    setElapsedSec(0);
    setIsRecording(true);
    haptics.playHaptic('impact');
    onStart();
    try {
      await onFinish(await camera.recordClip(maxDurationSec));
      haptics.playHaptic('impact');
    } catch {
      await onFinish(null);
      // The camera is unmounted when the user has discarded the recording, which can also fail it.
      if (cameraRef.current) {
        showToast({ tone: 'error', message: t('highlights.capture.failed') });
      }
    }
    setIsRecording(false);
  }

  function startRecording(maxDurationSec: number): void {
    if (cameraRef.current) {
      void recordClip(cameraRef.current, maxDurationSec);
    }
  }

  const stopRecording = useCallback(() => void cameraRef.current?.stopRecording().catch(showErrorToast), [cameraRef]);

  useFocusEffect(useCallback(() => stopRecording, [stopRecording]));

  return { isRecording, elapsedSec, startRecording, stopRecording };
}
