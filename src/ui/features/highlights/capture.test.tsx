import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildEvent, buildGame, buildGuestPlayer, buildPlayer, GAME_ID } from '@testing/builders/games';
import {
  buildHighlightPage,
  buildHighlights,
  buildNewClip,
  buildProUser,
  TEAMMATE,
} from '@testing/builders/highlights';
import { buildCurrentUser } from '@testing/builders/users';
import { createErrorResponse } from '@testing/fakeApi';
import { createFakeDeviceServices } from '@testing/fakeDeviceServices';
import { GET_GAME } from '@testing/gameSync';
import { openTab, pressButton, pressControl, renderApp } from '@testing/renderApp';

const LIST_HIGHLIGHTS = `GET /games/${GAME_ID}/highlights`;
const PAYWALL_REASON = "You've used this game's 3 free highlights.";

/** A test reports the camera's state with `fireEvent(view, 'ready')` or 'error'. */
function createCameraView(recordClip) {
  return function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ recordClip, stopRecording: async () => undefined }));
    return <View testID="camera-view" {...props} />;
  };
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function openLiveGame({ user = buildCurrentUser(), highlightCount = 0, device = undefined } = {}) {
  const players = [buildPlayer(), buildPlayer({ id: 'cleo', user: TEAMMATE }), buildGuestPlayer('Ben')];
  const routes = {
    'GET /me': user,
    [GET_GAME]: buildGame({ players, events: [buildEvent()] }),
    [LIST_HIGHLIGHTS]: buildHighlightPage(buildHighlights(highlightCount)),
  };
  const app = await renderApp({ routes, device, link: `runback://games/${GAME_ID}` });
  await screen.findByRole('button', { name: 'Highlight' });
  await advanceTime(100);
  return app;
}

async function openCamera(options = {}) {
  const app = await openLiveGame(options);
  await pressButton('Highlight');
  return app;
}

async function openReadyCamera(recordClip) {
  const app = await openCamera({ device: createFakeDeviceServices({ CameraView: createCameraView(recordClip) }) });
  fireEvent(screen.getByTestId('camera-view'), 'ready');
  return app;
}

async function openReview() {
  const app = await openCamera();
  await pressButton('Record');
  await pressButton('Stop recording');
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe('the Highlight button', () => {
  test('opens the paywall when uploaded and unsent clips reach the free limit', async () => {
    const { session } = await openLiveGame({ highlightCount: 2 });
    await act(() => session.clips.addClip(buildNewClip()));

    await pressButton('Highlight');

    expect(screen.getByText(PAYWALL_REASON)).toBeOnTheScreen();
  });

  test('tells a Pro user that the limit is reached', async () => {
    await openCamera({ user: buildProUser(), highlightCount: 10 });

    expect(screen.getByText("You've recorded all 10 of your highlights for this game.")).toBeOnTheScreen();
  });

  test('names the microphone when only it is denied', async () => {
    const { device } = await openLiveGame();
    device.permissions.requestPermission.mockImplementation(async name => name === 'camera');

    await pressButton('Highlight');

    expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
  });
});

describe('the viewfinder', () => {
  test('shows the live score', async () => {
    await openCamera();

    expect(screen.getByLabelText('Team A 2, Team B 0')).toBeOnTheScreen();
  });

  test('gives a Pro user the Pro limits', async () => {
    await openCamera({ user: buildProUser(), highlightCount: 3 });

    expect(screen.getByText('Highlight 4 of 10 · up to 60 s')).toBeOnTheScreen();
  });

  test('gives the free limits once a cached Pro plan has expired', async () => {
    await openCamera({ user: buildProUser({ proExpiresAt: '2020-01-01T00:00:00.000Z' }) });

    expect(screen.getByText('Highlight 1 of 3 · up to 15 s')).toBeOnTheScreen();
  });

  test('counts down to the limit', async () => {
    await openCamera();
    await pressButton('Record');

    await advanceTime(4000);

    expect(screen.getByText('0:11 left')).toBeOnTheScreen();
  });

  test('does not record when the limit is reached after it has opened', async () => {
    const { api, session } = await openCamera();
    api.routes[LIST_HIGHLIGHTS] = buildHighlightPage(buildHighlights(3));
    await act(() => session.queryClient.invalidateQueries({ queryKey: ['highlights'] }));
    await advanceTime(100);

    await pressButton('Record');

    expect(screen.getByText(PAYWALL_REASON)).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  function openFailingCamera() {
    return openReadyCamera(() => Promise.reject(new Error('the disk is full')));
  }

  test('flips to the front', async () => {
    await openFailingCamera();

    await pressButton('Flip camera');

    expect(screen.getByTestId('camera-view')).toHaveProp('facing', 'front');
  });

  test('starts again after an error', async () => {
    await openFailingCamera();
    fireEvent(screen.getByTestId('camera-view'), 'error', new Error('in use'));

    await pressButton('Retry');

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  test('reports a failed recording', async () => {
    await openFailingCamera();

    await pressButton('Record');

    expect(screen.getByText(/^That didn't record/)).toBeOnTheScreen();
  });
});

describe('the review', () => {
  test('saves the clip with its tags', async () => {
    const { session } = await openReview();
    await pressControl('checkbox', 'Cleo Diaz');

    await pressButton('Save highlight');

    expect(Object.values(session.clips.records.getState())).toMatchObject([{ taggedUsers: [TEAMMATE] }]);
  });

  test('stays open when the clip cannot be stored', async () => {
    const { device } = await openCamera();
    jest.spyOn(device.files, 'storeFile').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Record');
    await pressButton('Stop recording');

    await pressButton('Save highlight');

    expect(screen.getByText(/^Couldn't save to this phone/)).toBeOnTheScreen();
    expect(screen.getByTestId('video-player')).toHaveProp('uri', 'file:///tmp/clip.mp4');
  });

  test('asks before closing', async () => {
    await openReview();

    await pressButton('Close');

    expect(await screen.findByText('Discard this clip?')).toBeOnTheScreen();
  });

  test('returns to the camera after a confirmed retake', async () => {
    await openReview();
    await pressButton('Retake');

    await pressButton('Discard and retake');

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });
});

describe('a recording leaves no file', () => {
  test.each([
    ['Retake', 'Discard and retake'],
    ['Close', 'Discard'],
  ])('after %s in its review', async (buttonLabel, confirmLabel) => {
    const { device } = await openReview();
    await pressButton(buttonLabel);

    await pressButton(confirmLabel);

    expect([...device.files.fileNames]).toEqual([]);
  });

  test('when it ends after it was discarded', async () => {
    const recording = {};
    const { device } = await openReadyCamera(() => new Promise(resolve => (recording.finish = resolve)));
    await pressButton('Record');
    await pressButton('Close');
    await pressButton('Discard');

    await act(async () => recording.finish(buildNewClip().recording));

    expect([...device.files.fileNames]).toEqual([]);
  });
});

describe('a draft', () => {
  test('is stored with its tags during the review', async () => {
    const { session } = await openReview();

    await pressControl('checkbox', 'Cleo Diaz');

    expect(session.clips.drafts.listDrafts()).toMatchObject([{ taggedUsers: [TEAMMATE] }]);
  });

  test("opens from its game's Highlight button", async () => {
    const { session } = await openLiveGame();
    await act(() => session.clips.drafts.createDraft(buildNewClip()));

    await pressButton('Highlight');

    expect(screen.getByTestId('video-player')).toHaveProp('uri', 'file:///documents/clip-dunk.mp4');
  });

  test('opens from the reel when its game was deleted', async () => {
    const { session } = await renderApp({ routes: { [GET_GAME]: createErrorResponse(410, 'game_deleted') } });
    await act(() => session.clips.drafts.createDraft(buildNewClip()));
    await openTab('Profile');

    await pressButton(/^Unsaved highlight/);

    expect(screen.getByTestId('video-player')).toHaveProp('uri', 'file:///documents/clip-dunk.mp4');
  });
});
