import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { usePhotoOutput, useVideoOutput } from 'react-native-vision-camera';
import { LIMITS } from '@domain/generated/catalog';
import { mockAppState } from '@testing/device/appState';
import { CameraView } from './CameraView';
import { deletePath } from './files';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
  useVideoOutput: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { createBlankImageAsync: async () => ({ saveToTemporaryFileAsync: async () => '/tmp/blank.jpg' }) },
}));
jest.mock('./files', () => ({ deletePath: jest.fn() }));
jest.useFakeTimers();

function createFakeRecorder() {
  const recorder = {
    filePath: '/tmp/clip.mp4',
    isRecording: false,
    async startRecording(onFinished, onError) {
      Object.assign(recorder, { isRecording: true, onFinished, onError });
    },
    stopRecording: jest.fn(async () => {
      recorder.isRecording = false;
      recorder.onFinished();
    }),
  };
  return recorder;
}

function renderCamera() {
  const recorder = createFakeRecorder();
  const videoOutput = { setOutputSettings: jest.fn(), createRecorder: jest.fn(async () => recorder) };
  const photoOutput = { capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/photo.jpg' })) };
  useVideoOutput.mockReturnValue(videoOutput);
  usePhotoOutput.mockReturnValue(photoOutput);
  const ref = createRef();
  const onReady = jest.fn();
  render(<CameraView ref={ref} facing="back" onReady={onReady} onError={jest.fn()} />);
  return { camera: ref.current, recorder, videoOutput, photoOutput, onReady };
}

async function recordForDuration(camera, durationMs, maxDurationSec = 15) {
  const clipPromise = camera.recordClip(maxDurationSec);
  await jest.advanceTimersByTimeAsync(durationMs);
  await camera.stopRecording();
  return clipPromise;
}

it('returns the clip with its thumbnail and duration', async () => {
  const { camera } = renderCamera();

  expect(await recordForDuration(camera, 4500)).toEqual({
    videoUri: 'file:///tmp/clip.mp4',
    thumbnailUri: 'file:///tmp/photo.jpg',
    durationSec: 4.5,
  });
});

it('records H.264', async () => {
  const { camera, videoOutput } = renderCamera();

  await recordForDuration(camera, 1000);

  expect(videoOutput.setOutputSettings).toHaveBeenCalledWith({ codec: 'h264' });
});

it.each([
  { maxDuration: 15, maxFileSize: 24 * 1024 * 1024 },
  { maxDuration: 60, maxFileSize: 99 * 1024 * 1024 },
])('limits a $maxDuration s clip to $maxFileSize bytes', async settings => {
  const { camera, videoOutput } = renderCamera();

  await recordForDuration(camera, 1000, settings.maxDuration);

  expect(videoOutput.createRecorder).toHaveBeenCalledWith(settings);
});

it.each(Object.entries(LIMITS.plans))('uses a bit rate at which the longest %s clip fits twice', (_name, plan) => {
  renderCamera();

  const clipBytes = (useVideoOutput.mock.lastCall[0].targetBitRate / 8) * plan.maxClipDurationSec;

  expect(2 * clipBytes).toBeLessThan(plan.maxClipBytes);
});

it('reports no duration above the limit', async () => {
  const { camera } = renderCamera();

  expect(await recordForDuration(camera, 15_400)).toMatchObject({ durationSec: 15 });
});

it('keeps the clip when the photo fails', async () => {
  const { camera, photoOutput } = renderCamera();
  photoOutput.capturePhotoToFile.mockRejectedValue(new Error('capture failed'));

  expect(await recordForDuration(camera, 1000)).toMatchObject({ thumbnailUri: 'file:///tmp/blank.jpg' });
});

it('stops a recording that is still starting', async () => {
  const { camera } = renderCamera();

  const [clip] = await Promise.all([camera.recordClip(15), camera.stopRecording()]);

  expect(clip.durationSec).toBe(0);
});

it('stops the recorder once for two calls', async () => {
  const { camera, recorder } = renderCamera();

  await Promise.all([camera.recordClip(15), camera.stopRecording(), camera.stopRecording()]);

  expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
});

it('ends the clip when the app leaves the foreground', async () => {
  const setAppState = mockAppState('active');
  const clipPromise = renderCamera().camera.recordClip(15);
  await jest.advanceTimersByTimeAsync(3000);

  setAppState('inactive');

  expect(await clipPromise).toMatchObject({ durationSec: 3 });
});

it('ends the clip when the camera is unmounted', async () => {
  const clipPromise = renderCamera().camera.recordClip(15);
  await jest.advanceTimersByTimeAsync(3000);

  screen.unmount();

  expect(await clipPromise).toMatchObject({ durationSec: 3 });
});

describe('a recording that fails', () => {
  async function recordUntilFailure() {
    const { camera, recorder } = renderCamera();
    const clipPromise = camera.recordClip(15);
    await jest.advanceTimersByTimeAsync(1000);
    recorder.onError(new Error('disk full'));
    return clipPromise;
  }

  it("rejects with the recorder's error", async () => {
    await expect(recordUntilFailure()).rejects.toThrow('disk full');
  });

  it('leaves no temporary file', async () => {
    deletePath.mockClear();

    await Promise.allSettled([recordUntilFailure()]);

    expect(deletePath.mock.calls).toEqual([['/tmp/clip.mp4'], ['/tmp/photo.jpg']]);
  });
});

it('is not ready before the session has started', () => {
  const { onReady } = renderCamera();

  fireEvent(screen.root, 'configured');

  expect(onReady).not.toHaveBeenCalled();
});

it('is ready again after a running session is reconfigured', () => {
  const { onReady } = renderCamera();

  fireEvent(screen.root, 'started');
  fireEvent(screen.root, 'configured');

  expect(onReady).toHaveBeenCalledTimes(2);
});
