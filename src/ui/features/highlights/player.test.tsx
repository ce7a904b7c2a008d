import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildHighlight,
  buildHighlightPage,
  buildHighlights,
  buildNewClip,
  buildProUser,
  TEAMMATE,
} from '@testing/builders/highlights';
import { buildCurrentUser, USER_ID } from '@testing/builders/users';
import { createErrorResponse } from '@testing/fakeApi';
import { openTab, pressButton, renderApp } from '@testing/renderApp';

const LIST_REEL = `GET /users/${USER_ID}/highlights`;
const PIN = 'PUT /highlights/dunk/pin';
const TILE_LABEL = /^Basketball highlight/;

async function openReel(highlights, routes = {}) {
  const app = await renderApp({ routes: { [LIST_REEL]: buildHighlightPage(highlights), ...routes } });
  await openTab('Profile');
  return app;
}

async function playFirstTile() {
  const [tile] = await screen.findAllByLabelText(TILE_LABEL);
  await act(async () => fireEvent.press(tile));
}

async function openPlayer(highlights = [buildHighlight()], routes = {}) {
  const app = await openReel(highlights, routes);
  await playFirstTile();
  return app;
}

function getVideo() {
  return screen.getByTestId('video-player');
}

describe('the reel', () => {
  test('shows at most 12 tiles', async () => {
    await openReel(buildHighlights(13));

    expect(await screen.findAllByLabelText(TILE_LABEL)).toHaveLength(12);
  });

  test('opens the paywall when the server denies the Film Room to a cached Pro user', async () => {
    const { api } = await openReel([], {
      'GET /me': buildProUser(),
      'GET /film-room': createErrorResponse(403, 'pro_required'),
    });
    api.routes['GET /me'] = buildCurrentUser();

    await pressButton('Film Room');

    expect(await screen.findByText('The Film Room comes with Pro.')).toBeOnTheScreen();
  });
});

describe('playback', () => {
  test('pauses', async () => {
    await openPlayer();

    await pressButton('Pause');

    expect(getVideo()).toHaveProp('isPaused', true);
  });

  test('slows to half speed', async () => {
    await openPlayer();

    await pressButton('Slow motion, 1×');

    expect(getVideo()).toHaveProp('playbackRate', 0.5);
  });

  test('seeks one second forward with a screen reader', async () => {
    await openPlayer();
    fireEvent(getVideo(), 'progress', { positionSec: 2 });

    fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByLabelText('Playback position')).toHaveAccessibilityValue({ text: '0:03 of 0:05' });
  });

  test('continues into the next page', async () => {
    const pagesByCursor = {
      first: buildHighlightPage([buildHighlight()], 'second'),
      second: buildHighlightPage([buildHighlight({ id: 'layup' })]),
    };
    await openPlayer([], { [LIST_REEL]: ({ query: { cursor = 'first' } }) => pagesByCursor[cursor] });
    await screen.findByText('1 of 2');

    await pressButton('Next highlight');

    expect(getVideo()).toHaveProp('uri', 'https://media.runback.test/layup.mp4');
  });

  test('refetches an expired URL', async () => {
    const { api } = await openPlayer();
    api.routes[LIST_REEL] = buildHighlightPage([buildHighlight({ videoUrl: 'https://media.runback.test/fresh.mp4' })]);

    fireEvent(getVideo(), 'error', new Error('403'));

    await waitFor(() => expect(getVideo()).toHaveProp('uri', 'https://media.runback.test/fresh.mp4'));
  });

  test('shows an error when the refetched URL is the same', async () => {
    await openPlayer();

    fireEvent(getVideo(), 'error', new Error('decoding failed'));

    expect(await screen.findByText("This clip won't play.")).toBeOnTheScreen();
  });

  test('disables Play after an error', async () => {
    await openPlayer();

    fireEvent(getVideo(), 'error', new Error('decoding failed'));

    expect(await screen.findByLabelText('Play')).toBeDisabled();
  });
});

describe('pinning', () => {
  test('shows the pin before the server answers', async () => {
    const pinResponse = {};
    await openPlayer([buildHighlight()], { [PIN]: () => new Promise(resolve => (pinResponse.send = resolve)) });

    await pressButton('Pin to reel');

    expect(await screen.findByLabelText('Unpin from reel')).toBeOnTheScreen();
    await act(async () => pinResponse.send());
  });

  test('opens the paywall when a free user has no pin left', async () => {
    await openPlayer([buildHighlight()], { [PIN]: createErrorResponse(409, 'pin_limit_reached') });

    await pressButton('Pin to reel');

    expect(await screen.findByText("You've used your 3 free pins.")).toBeOnTheScreen();
  });

  test('tells a Pro user who has no pin left', async () => {
    await openPlayer([buildHighlight()], {
      'GET /me': buildProUser(),
      [PIN]: createErrorResponse(409, 'pin_limit_reached'),
    });

    await pressButton('Pin to reel');

    expect(await screen.findByText("You've used all your pins. Unpin a highlight first.")).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('passes an uploaded clip to the share sheet', async () => {
    const { device } = await openPlayer();

    await pressButton('Share clip');

    expect(device.sharing.shareFile).toHaveBeenCalledWith('https://media.runback.test/dunk.mp4', 'video/mp4');
  });

  test('is not offered for a clip that the user neither recorded nor is tagged in', async () => {
    await openPlayer([buildHighlight({ uploader: TEAMMATE })]);

    expect(screen.queryByLabelText('Share clip')).toBeNull();
  });
});

describe('deleting', () => {
  test('continues with the next highlight', async () => {
    const layup = buildHighlight({ id: 'layup' });
    const { api } = await openPlayer([buildHighlight(), layup], { 'DELETE /highlights/dunk': undefined });
    api.routes[LIST_REEL] = buildHighlightPage([layup]);
    await pressButton('More options');
    await pressButton('Delete highlight');

    await pressButton('Delete');

    await waitFor(() => expect(getVideo()).toHaveProp('uri', 'https://media.runback.test/layup.mp4'));
  });

  test("is not offered for another user's highlight", async () => {
    await openPlayer([buildHighlight({ uploader: TEAMMATE })]);

    await pressButton('More options');

    await screen.findByText('Report highlight');
    expect(screen.queryByText('Delete highlight')).toBeNull();
  });
});

describe('a clip whose game was deleted', () => {
  async function openRejectedClip() {
    const app = await openReel([], { 'POST /highlights': createErrorResponse(410, 'game_deleted') });
    await act(() => app.session.clips.addClip(buildNewClip()));
    await playFirstTile();
    return app;
  }

  test('shows the reason', async () => {
    await openRejectedClip();

    expect(await screen.findByText(/^This game was deleted\./)).toBeOnTheScreen();
  });

  test('is saved through the share sheet', async () => {
    const { device } = await openRejectedClip();

    await pressButton('Share clip');

    expect(device.sharing.shareFile).toHaveBeenCalledWith('file:///documents/clip-dunk.mp4', 'video/mp4');
  });
});
