export const FRAME_WIDTH = 432;
export const FRAME_HEIGHT = 768;

const FOCAL_LENGTH = 820;
const MIN_DEPTH = 1;
const POINTS_PER_SEGMENT = 24;

/** Meters across the court, along it, and above it. */
export type Vector = [x: number, y: number, z: number];

export interface Camera {
  position: Vector;
  /** The point at the center of the frame. */
  target: Vector;
}

interface ProjectedPoint {
  x: number;
  y: number;
  depth: number;
  pixelsPerMeter: number;
}

export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function interpolateVector(start: Vector, end: Vector, fraction: number): Vector {
  return [
    interpolateNumber(start[0], end[0], fraction),
    interpolateNumber(start[1], end[1], fraction),
    interpolateNumber(start[2], end[2], fraction),
  ];
}

/** The camera stays level and shifts its lens toward the target, so vertical lines stay vertical. */
export function getHorizonY({ position, target }: Camera): number {
  const distance = Math.hypot(target[0] - position[0], target[1] - position[1]);
  return FRAME_HEIGHT / 2 + (FOCAL_LENGTH * (target[2] - position[2])) / distance;
}

export function projectPoint(camera: Camera, [x, y, z]: Vector): ProjectedPoint {
  const { position, target } = camera;
  const yaw = Math.atan2(target[0] - position[0], target[1] - position[1]);
  const offsetX = x - position[0];
  const offsetY = y - position[1];
  const depth = offsetX * Math.sin(yaw) + offsetY * Math.cos(yaw);
  const pixelsPerMeter = FOCAL_LENGTH / depth;
  return {
    x: FRAME_WIDTH / 2 + (offsetX * Math.cos(yaw) - offsetY * Math.sin(yaw)) * pixelsPerMeter,
    y: getHorizonY(camera) - (z - position[2]) * pixelsPerMeter,
    depth,
    pixelsPerMeter,
  };
}

/** Subdivides each segment, so that dropping the points behind the camera clips the line. */
export function drawPolyline(camera: Camera, vertices: Vector[], attributes: string): string {
  const points = vertices
    .flatMap((vertex, vertexIndex) =>
      Array.from({ length: POINTS_PER_SEGMENT }, (_, index) =>
        interpolateVector(vertex, vertices[vertexIndex + 1] ?? vertex, index / POINTS_PER_SEGMENT),
      ),
    )
    .map(point => projectPoint(camera, point))
    .filter(point => point.depth > MIN_DEPTH)
    .map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`);
  return `<polyline points="${points.join(' ')}" ${attributes}/>`;
}
