import type { Camera, Vector } from './camera.ts';
import type { DemoSport } from './courts.ts';

export interface Player {
  team: 'A' | 'B';
  start: Vector;
  end: Vector;
}

export interface Scene {
  sport: DemoSport;
  skyColors: { top: string; horizon: string };
  camera: Camera;
  thumbnailTimeSec: number;
  players: Player[];
  ballStart: Vector;
  /** Consecutive ballistic arcs. The clip ends with the last one. */
  ballArcs: { durationSec: number; end: Vector }[];
}

const NIGHT = { top: '#060A14', horizon: '#1E3A6E' };
const DUSK = { top: '#1E1B4B', horizon: '#DB5A7B' };
const DAWN = { top: '#3B4FA8', horizon: '#FDBA8C' };
const NOON = { top: '#0369A1', horizon: '#BAE6FD' };

const ARCS_THROUGH_HOOP: Scene['ballArcs'] = [
  { durationSec: 1.4, end: [0, -0.4, 3.1] },
  { durationSec: 0.65, end: [0, -0.4, 0.2] },
  { durationSec: 0.9, end: [0.3, -1, 0.2] },
];

export const SCENES: Record<string, Scene> = {
  'three-pointer': {
    sport: 'basketball',
    skyColors: DUSK,
    camera: { position: [2.6, -13.5, 3.6], target: [0, -4, 2.1] },
    thumbnailTimeSec: 1.4,
    players: [
      { team: 'A', start: [0, -7.3, 0], end: [-0.1, -7.4, 0] },
      { team: 'B', start: [1.7, -4.2, 0], end: [0.9, -5.4, 0] },
    ],
    ballStart: [-4, -5, 1.4],
    ballArcs: [
      { durationSec: 0.5, end: [-1.8, -6.4, 0.2] },
      { durationSec: 0.6, end: [0, -7.3, 2.5] },
      ...ARCS_THROUGH_HOOP,
    ],
  },
  'corner-shot': {
    sport: 'basketball',
    skyColors: NIGHT,
    camera: { position: [-10.5, -6.5, 3.4], target: [-2, -1, 2.2] },
    thumbnailTimeSec: 2.95,
    players: [
      { team: 'A', start: [-5, -2, 0], end: [-5.2, -2.1, 0] },
      { team: 'B', start: [-1.6, -3, 0], end: [-3, -2.4, 0] },
    ],
    ballStart: [-4.7, -2.4, 1],
    ballArcs: [
      { durationSec: 0.4, end: [-4.7, -2.4, 0.2] },
      { durationSec: 0.8, end: [-4.7, -2.5, 0.2] },
      { durationSec: 0.8, end: [-4.8, -2.4, 0.2] },
      { durationSec: 0.6, end: [-5.1, -2, 2.5] },
      ...ARCS_THROUGH_HOOP,
    ],
  },
  'give-and-go': {
    sport: 'basketball',
    skyColors: NOON,
    camera: { position: [7, -13, 4.8], target: [0.3, -3, 1.9] },
    thumbnailTimeSec: 2.25,
    players: [
      { team: 'A', start: [3, -7, 0], end: [0.4, -1.4, 0] },
      { team: 'A', start: [-0.9, -4.8, 0], end: [-1.1, -4.4, 0] },
      { team: 'B', start: [1.6, -0.4, 0], end: [2.2, -1.6, 0] },
    ],
    ballStart: [3, -7, 1.8],
    ballArcs: [
      { durationSec: 0.9, end: [-0.9, -4.8, 2.4] },
      { durationSec: 0.6, end: [0.6, -4.6, 0.2] },
      { durationSec: 0.6, end: [1.9, -4.7, 2.5] },
      ...ARCS_THROUGH_HOOP,
    ],
  },
  'free-throw': {
    sport: 'basketball',
    skyColors: DAWN,
    camera: { position: [-2.2, -10, 1.9], target: [0, -2, 2.3] },
    thumbnailTimeSec: 0.8,
    players: [{ team: 'B', start: [0, -4.8, 0], end: [0, -4.8, 0] }],
    ballStart: [0.3, -4.8, 0.2],
    ballArcs: [{ durationSec: 0.6, end: [0, -4.8, 2.5] }, ...ARCS_THROUGH_HOOP],
  },
  'free-kick': {
    sport: 'soccer',
    skyColors: NIGHT,
    camera: { position: [-1.5, -16, 3.2], target: [0, -3, 1] },
    thumbnailTimeSec: 1.4,
    players: [
      { team: 'A', start: [-1.9, -9.4, 0], end: [-1.3, -8.4, 0] },
      { team: 'B', start: [0.6, -4.5, 0], end: [0.5, -4.5, 0] },
      { team: 'B', start: [1.5, -4.5, 0], end: [1.7, -4.4, 0] },
      { team: 'B', start: [-1.2, -0.4, 0], end: [0, -0.4, 0] },
    ],
    ballStart: [1.5, -9.5, 0.2],
    ballArcs: [
      { durationSec: 0.6, end: [0, -9.3, 0.2] },
      { durationSec: 0.5, end: [-1.1, -9.1, 0.3] },
      { durationSec: 1.35, end: [1.8, 0.2, 1.7] },
      { durationSec: 0.55, end: [1.7, 0.8, 0.2] },
      { durationSec: 0.6, end: [1.4, 0.6, 0.2] },
    ],
  },
  volley: {
    sport: 'soccer',
    skyColors: NOON,
    camera: { position: [8, -12.5, 3.8], target: [0.8, -1.5, 1] },
    thumbnailTimeSec: 2.55,
    players: [
      { team: 'B', start: [3.4, -7.2, 0], end: [2, -5, 0] },
      { team: 'A', start: [3.8, -2.6, 0], end: [3.2, -3.4, 0] },
      { team: 'A', start: [1.2, -0.5, 0], end: [-0.4, -0.5, 0] },
    ],
    ballStart: [-6, -3, 0.2],
    ballArcs: [
      { durationSec: 1.5, end: [1, -5.2, 0.2] },
      { durationSec: 0.9, end: [3.2, -5.8, 0.6] },
      { durationSec: 0.75, end: [-1.7, 0.3, 1.5] },
      { durationSec: 0.55, end: [-1.7, 0.8, 0.2] },
      { durationSec: 0.6, end: [-1.4, 0.6, 0.2] },
      { durationSec: 0.4, end: [-1.2, 0.5, 0.2] },
    ],
  },
  'long-rally': {
    sport: 'pickleball',
    skyColors: DAWN,
    camera: { position: [0.4, -12, 3.8], target: [0, 0, 1] },
    thumbnailTimeSec: 3.4,
    players: [
      { team: 'A', start: [-1.2, -4.6, 0], end: [-0.8, -3.2, 0] },
      { team: 'B', start: [0.8, 4.4, 0], end: [1.2, 3.2, 0] },
      { team: 'B', start: [-2, 3.6, 0], end: [-1.6, 2.6, 0] },
    ],
    ballStart: [-0.4, -4.6, 1.7],
    ballArcs: [
      { durationSec: 1.1, end: [1.2, 2.6, 0.1] },
      { durationSec: 0.5, end: [1.7, 4.1, 1.6] },
      { durationSec: 1.1, end: [0.2, -2.2, 0.1] },
      { durationSec: 0.5, end: [-0.2, -3.8, 1.7] },
      { durationSec: 1.7, end: [-0.4, 6.2, 0.1] },
      { durationSec: 1, end: [-0.5, 9.5, 0.1] },
    ],
  },
  'net-winner': {
    sport: 'pickleball',
    skyColors: DUSK,
    camera: { position: [-6, -10, 3.2], target: [0, 0, 1.2] },
    thumbnailTimeSec: 1.05,
    players: [
      { team: 'B', start: [-2.6, -2.8, 0], end: [-2.2, -2.4, 0] },
      { team: 'A', start: [2.2, 2.4, 0], end: [1.8, 2.6, 0] },
    ],
    ballStart: [2.9, 2.1, 1.7],
    ballArcs: [
      { durationSec: 1.3, end: [-1.8, -3, 1.8] },
      { durationSec: 0.7, end: [-0.6, 3, 0.1] },
      { durationSec: 0.9, end: [0.4, 8, 0.1] },
    ],
  },
};
