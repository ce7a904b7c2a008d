import type { Coordinates } from './coordinates';

/** About 1.3 km a pixel. The bundled outlines are too coarse for a closer view. */
const PIXELS_PER_LATITUDE_DEGREE = 85;

/** A degree of longitude has no width at a pole, so the scale stops shrinking at this latitude. */
const MAX_SCALE_LATITUDE = 80;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Viewport extends Size, Record<'west' | 'south' | 'east' | 'north', number> {
  projectPoint: (lat: number, lng: number) => Point;
}

/** An equirectangular projection whose scale is true at `center`. */
export function createViewport(center: Coordinates, { width, height }: Size): Viewport {
  const scaleLatitude = Math.min(Math.abs(center.lat), MAX_SCALE_LATITUDE);
  const scaleY = PIXELS_PER_LATITUDE_DEGREE;
  const scaleX = scaleY * Math.cos((scaleLatitude * Math.PI) / 180);
  const west = center.lng - width / 2 / scaleX;
  const north = center.lat + height / 2 / scaleY;
  return {
    width,
    height,
    west,
    north,
    east: west + width / scaleX,
    south: north - height / scaleY,
    projectPoint: (lat, lng) => ({ x: (lng - west) * scaleX, y: (north - lat) * scaleY }),
  };
}

/** The Cohen–Sutherland outcode: one bit for each edge of the view that the point lies beyond. */
function getOutcode({ x, y }: Point, { width, height }: Size): number {
  return (x < 0 ? 1 : 0) | (x > width ? 2 : 0) | (y < 0 ? 4 : 0) | (y > height ? 8 : 0);
}

/** Returns SVG path data for a line or a closed ring, without the points that cannot affect a view of `size`. */
export function formatPath(points: Point[], size: Size): string {
  const outcodes = points.map(point => getOutcode(point, size));
  const isBeyondOneEdge = outcodes.reduce((commonBits, outcode) => commonBits & outcode, 0b1111) !== 0;
  if (isBeyondOneEdge) {
    return '';
  }
  const relevantPoints = points.filter((_, index) => {
    const outcode = outcodes[index];
    return outcode === 0 || outcode !== outcodes[index - 1] || outcode !== outcodes[index + 1];
  });
  return `M${relevantPoints.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
