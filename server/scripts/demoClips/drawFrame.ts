import {
  drawPolyline,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  getHorizonY,
  interpolateVector,
  projectPoint,
  type Camera,
  type Vector,
} from './camera.ts';
import { COURTS, type Shape } from './courts.ts';
import type { Player, Scene } from './scenes.ts';
import { BALL_SPRITES, drawPlayerSprite } from './sprites.ts';

const GRAVITY = 9.8;

const SHIRT_COLORS = { A: '#38BDF8', B: '#FDE68A' };

/** Layers are drawn from the greatest depth to the smallest. */
interface Layer {
  depth: number;
  markup: string;
}

export function getSceneDuration(scene: Scene): number {
  return scene.ballArcs.reduce((sum, arc) => sum + arc.durationSec, 0);
}

function getBallPosition(scene: Scene, timeSec: number): Vector {
  let start = scene.ballStart;
  let arcTimeSec = Math.max(timeSec, 0);
  for (const { durationSec, end } of scene.ballArcs) {
    if (arcTimeSec <= durationSec) {
      const [x, y, z] = interpolateVector(start, end, arcTimeSec / durationSec);
      return [x, y, z + (GRAVITY / 2) * arcTimeSec * (durationSec - arcTimeSec)];
    }
    start = end;
    arcTimeSec -= durationSec;
  }
  return start;
}

function drawSprite(camera: Camera, position: Vector, sprite: string): string {
  const { x, y, pixelsPerMeter } = projectPoint(camera, position);
  return `<g transform="translate(${x} ${y}) scale(${pixelsPerMeter})">${sprite}</g>`;
}

function drawShadow(camera: Camera, [x, y]: Vector, radius: number): string {
  return drawSprite(camera, [x, y, 0], `<ellipse rx="${radius}" ry="${radius / 4}" fill="#000" opacity=".28"/>`);
}

function drawShapes(camera: Camera, shapes: Shape[]): string {
  return shapes.map(({ vertices, attributes }) => drawPolyline(camera, vertices, attributes)).join('');
}

function createBallLayer(scene: Scene, timeSec: number): Layer {
  const { camera, sport } = scene;
  const position = getBallPosition(scene, timeSec);
  const trail = Array.from({ length: 24 }, (_, index) => getBallPosition(scene, timeSec - index * 0.025));
  const trailLines = [6, 12, 18, 24].map(pointCount =>
    drawPolyline(camera, trail.slice(0, pointCount), 'stroke="#FFF" stroke-opacity=".13" stroke-width="6"'),
  );
  const ball = drawSprite(camera, position, `<g transform="rotate(${timeSec * -240})">${BALL_SPRITES[sport]}</g>`);
  return {
    depth: projectPoint(camera, position).depth,
    markup: drawShadow(camera, position, 0.2) + trailLines.join('') + ball,
  };
}

/** A player moves into the action pose as the ball comes near. */
function createPlayerLayer(scene: Scene, player: Player, timeSec: number): Layer {
  const { camera, sport } = scene;
  const position = interpolateVector(player.start, player.end, timeSec / getSceneDuration(scene));
  const [ballX, ballY] = getBallPosition(scene, timeSec);
  const ballDistance = Math.hypot(ballX - position[0], ballY - position[1]);
  const sprite = drawPlayerSprite(sport, SHIRT_COLORS[player.team], Math.exp(-(ballDistance ** 2) / 9));
  return {
    depth: projectPoint(camera, position).depth,
    markup: drawShadow(camera, position, 0.5) + drawSprite(camera, position, sprite),
  };
}

/** `seed` varies the heights of the buildings. */
function drawSkyline(horizonY: number, seed: number, maxHeight: number, opacity: number): string {
  const buildingWidth = 27;
  const roofs = Array.from({ length: FRAME_WIDTH / buildingWidth }, (_, index) => {
    const height = maxHeight * (0.3 + 0.7 * Math.abs(Math.sin(seed + index ** 2)));
    return `V${Math.round(horizonY - height)}h${buildingWidth}`;
  });
  return `<path d="M0 ${horizonY}${roofs.join('')}V${horizonY}Z" fill="#0B1220" opacity="${opacity}"/>`;
}

function drawBackground({ camera, skyColors, sport }: Scene): string {
  const horizonY = Math.round(getHorizonY(camera));
  const ground = `y="${horizonY}" width="${FRAME_WIDTH}" height="${FRAME_HEIGHT - horizonY}"`;
  return `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${skyColors.top}"/><stop offset="1" stop-color="${skyColors.horizon}"/>
    </linearGradient>
    <linearGradient id="shade" x2="0" y2="1">
      <stop stop-color="#0B1220" stop-opacity=".85"/><stop offset=".4" stop-color="#0B1220" stop-opacity="0"/>
      <stop offset="1" stop-color="#0B1220" stop-opacity=".35"/>
    </linearGradient>
    <rect width="${FRAME_WIDTH}" height="${horizonY}" fill="url(#sky)"/>
    ${drawSkyline(horizonY, camera.position[0], 120, 0.25)}${drawSkyline(horizonY, camera.position[1], 60, 0.7)}
    <rect ${ground} fill="${COURTS[sport].color}"/><rect ${ground} fill="url(#shade)"/>`;
}

/** Returns an SVG document. */
export function drawFrame(scene: Scene, timeSec: number): string {
  const { camera, players, sport } = scene;
  const layers = [
    { depth: projectPoint(camera, [0, -0.4, 0]).depth, markup: drawShapes(camera, COURTS[sport].equipment) },
    createBallLayer(scene, timeSec),
    ...players.map(player => createPlayerLayer(scene, player, timeSec)),
  ].sort((first, second) => second.depth - first.depth);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_WIDTH}" height="${FRAME_HEIGHT}"
    fill="none" stroke-linecap="round" stroke-linejoin="round">
    ${drawBackground(scene)}${drawShapes(camera, COURTS[sport].markings)}${layers.map(layer => layer.markup).join('')}
  </svg>`;
}
