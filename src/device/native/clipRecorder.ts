import { Images } from 'react-native-nitro-image';
import type { CameraPhotoOutput, CameraVideoOutput, Recorder } from 'react-native-vision-camera';
import { LIMITS } from '@domain/generated/catalog';
import type { CameraHandle, RecordedClip } from '../media';
import { deletePath } from './files';
import { toFileUri } from './fileUri';

interface Recording {
  recorder: Recorder;
  startTimeMs: number;
  /** Resolves when the file is complete. */
  completion: Promise<void>;
}

/** Leaves room for the index that the recorder writes after it reaches `maxFileSize`. */
const FILE_SIZE_MARGIN_BYTES = 1024 * 1024;

const BLANK_THUMBNAIL_SIDE_PIXELS = 360;

function getMaxFileSize(maxDurationSec: number): number {
  const { free, pro } = LIMITS.plans;
  const plan = maxDurationSec <= free.maxClipDurationSec ? free : pro;
  return plan.maxClipBytes - FILE_SIZE_MARGIN_BYTES;
}

async function startRecording(videoOutput: CameraVideoOutput, maxDurationSec: number): Promise<Recording> {
  // iOS defaults to HEVC, which some Android phones cannot play. Android ignores the setting.
  await videoOutput.setOutputSettings({ codec: 'h264' });
  const recorder = await videoOutput.createRecorder({
    maxDuration: maxDurationSec,
    maxFileSize: getMaxFileSize(maxDurationSec),
  });

  let resolveCompletion: () => void;
  let rejectCompletion: (error: Error) => void;
  const completion = new Promise<void>((resolve, reject) => {
    resolveCompletion = resolve;
    rejectCompletion = reject;
  });
  await recorder.startRecording(
    () => resolveCompletion(),
    error => rejectCompletion(error),
  );
  return { recorder, startTimeMs: Date.now(), completion };
}

async function measureDurationSec({ startTimeMs, completion }: Recording): Promise<number> {
  await completion;
  // `recorder.recordedDuration` is 0 once the recording has stopped.
  return Math.max(Date.now() - startTimeMs, 0) / 1000;
}

/** Falls back to a blank image, because the server needs a thumbnail and a failed photo must not lose the clip. */
async function captureThumbnail(photoOutput: CameraPhotoOutput): Promise<string> {
  try {
    const photo = await photoOutput.capturePhotoToFile({ flashMode: 'off', enableShutterSound: false }, {});
    return photo.filePath;
  } catch {
    const black = { r: 0, g: 0, b: 0 };
    const image = await Images.createBlankImageAsync(
      BLANK_THUMBNAIL_SIDE_PIXELS,
      BLANK_THUMBNAIL_SIDE_PIXELS,
      false,
      black,
    );
    return image.saveToTemporaryFileAsync('jpg');
  }
}

/** Deletes the partial video and the thumbnail of a recording that fails. */
async function waitForClip(
  recording: Recording,
  photoOutput: CameraPhotoOutput,
  maxDurationSec: number,
): Promise<RecordedClip> {
  const thumbnailCapture = captureThumbnail(photoOutput);
  try {
    const [durationSec, thumbnailPath] = await Promise.all([measureDurationSec(recording), thumbnailCapture]);
    return {
      videoUri: toFileUri(recording.recorder.filePath),
      thumbnailUri: toFileUri(thumbnailPath),
      durationSec: Math.min(durationSec, maxDurationSec),
    };
  } catch (error) {
    await Promise.allSettled([deletePath(recording.recorder.filePath), thumbnailCapture.then(deletePath)]);
    throw error;
  }
}

export function createClipRecorder(videoOutput: CameraVideoOutput, photoOutput: CameraPhotoOutput): CameraHandle {
  let activeRecording: Promise<Recording> | null = null;

  return {
    async recordClip(maxDurationSec) {
      activeRecording = startRecording(videoOutput, maxDurationSec);
      return waitForClip(await activeRecording, photoOutput, maxDurationSec);
    },
    async stopRecording() {
      const startingRecording = activeRecording;
      activeRecording = null;
      // `recordClip` reports a failure to start.
      const recording = await startingRecording?.catch(() => null);
      if (recording?.recorder.isRecording) {
        await recording.recorder.stopRecording();
      }
    },
  };
}
