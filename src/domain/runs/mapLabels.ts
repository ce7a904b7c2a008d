import type { MapCity } from './mapScene';
import type { Point, Size } from './mapViewport';

const LABEL_HEIGHT = 16;
/** An upper estimate for the label font. */
const CHARACTER_WIDTH = 7;
/** The distance from a city's dot to its label. */
const LABEL_OFFSET = 5;

export type Rectangle = Point & Size;

interface LabelPlacement {
  frame: Rectangle;
  textAlign: 'left' | 'right' | 'center';
}

type CityLabel = LabelPlacement & { city: MapCity };

/** Right of the dot, left of it, then under it. */
function listPlacements({ x, y, name }: MapCity): LabelPlacement[] {
  const size = { width: (name.length + 1) * CHARACTER_WIDTH, height: LABEL_HEIGHT };
  const top = y - LABEL_HEIGHT / 2;
  return [
    { textAlign: 'left', frame: { ...size, x: x + LABEL_OFFSET, y: top } },
    { textAlign: 'right', frame: { ...size, x: x - LABEL_OFFSET - size.width, y: top } },
    { textAlign: 'center', frame: { ...size, x: x - size.width / 2, y: y + LABEL_OFFSET } },
    // This one clears the pin when the pin covers the dot.
    { textAlign: 'left', frame: { ...size, x: x + 4 * LABEL_OFFSET, y: top } },
  ];
}

function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function isInsideView({ x, y, width, height }: Rectangle, view: Size): boolean {
  return x >= 0 && y >= 0 && x + width <= view.width && y + height <= view.height;
}

/** Labels `cities` in order, and omits a city whose label would leave the view or cover an obstacle or another label. */
export function placeCityLabels(cities: MapCity[], view: Size, obstacles: Rectangle[]): CityLabel[] {
  const labels: CityLabel[] = [];
  for (const city of cities) {
    const occupiedFrames = [...obstacles, ...labels.map(label => label.frame)];
    const placement = listPlacements(city).find(
      ({ frame }) => isInsideView(frame, view) && !occupiedFrames.some(occupied => hasOverlap(frame, occupied)),
    );
    if (placement) {
      labels.push({ ...placement, city });
    }
  }
  return labels;
}
