import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { VideoPlayer } from './VideoPlayer';

jest.mock('react-native-video', () => ({ __esModule: true, default: 'Video', ViewType: {} }));

it('reports the position after a seek while paused', () => {
  const ref = createRef();
  const onProgress = jest.fn();
  render(<VideoPlayer ref={ref} uri="file:///clip.mp4" isPaused onProgress={onProgress} onError={jest.fn()} />);

  ref.current.seekTo(2.5);

  expect(onProgress).toHaveBeenCalledWith({ positionSec: 2.5 });
});

it.each([{ errorString: 'not found' }, { localizedDescription: 'not found' }])('reports %j as an Error', error => {
  const onError = jest.fn();
  render(<VideoPlayer uri="file:///clip.mp4" isPaused onError={onError} />);

  fireEvent(screen.root, 'error', { error });

  expect(onError).toHaveBeenCalledWith(new Error('playback failed: not found'));
});
