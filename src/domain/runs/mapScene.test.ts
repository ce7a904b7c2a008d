import { regions } from '../../../assets/generated/map.json';
import { placeCityLabels } from './mapLabels';
import { buildMapScene } from './mapScene';
import { formatPath } from './mapViewport';

const SIZE = { width: 358, height: 132 };

function toPoints(...pairs) {
  return pairs.map(([x, y]) => ({ x, y }));
}

/** Applies the even-odd rule to a ray from the center of the view. */
function isCenterInside(path) {
  const [centerX, centerY] = [SIZE.width / 2, SIZE.height / 2];
  const rings = path.split('M').map(ring => toPoints(...ring.split('L').map(pair => pair.split(' ').map(Number))));
  const crossings = rings
    .flatMap(ring => ring.slice(1).map((end, index) => ({ start: ring[index], end })))
    .filter(({ start, end }) => start.y > centerY !== end.y > centerY)
    .filter(({ start, end }) => centerX < start.x + ((end.x - start.x) * (centerY - start.y)) / (end.y - start.y));
  return crossings.length % 2 === 1;
}

test.each([
  ['Denver', 39.74, -104.99],
  ['Nairobi', -1.29, 36.82],
  ['Rovaniemi', 66.5, 25.73],
  ['Chukotka, east of the antimeridian', 66.5, -176],
])('draws land under a pin in %s', (_, lat, lng) => {
  expect(isCenterInside(buildMapScene(regions, { lat, lng }, SIZE).land)).toBe(true);
});

test.each([
  ['the Norwegian Sea', 67, 0],
  ['the North Pole', 90, 0],
])('draws water under a pin at %s', (_, lat, lng) => {
  expect(isCenterInside(buildMapScene(regions, { lat, lng }, SIZE).land)).toBe(false);
});

test('names the city at an inland pin', () => {
  const { cities } = buildMapScene(regions, { lat: 39.74, lng: -104.99 }, SIZE);

  expect(cities.map(city => city.name)).toContain('Denver');
});

test('keeps a line that crosses the view between two points outside it', () => {
  expect(formatPath(toPoints([-50, 10], [400, 10]), SIZE)).toBe('M-50.0 10.0L400.0 10.0');
});

test('omits the inner points of a stretch outside the view', () => {
  expect(formatPath(toPoints([5, 5], [-10, 5], [-20, 6], [-10, 7]), SIZE)).toBe('M5.0 5.0L-10.0 5.0L-10.0 7.0');
});

test('puts the label of a city near the right edge on its left', () => {
  const [label] = placeCityLabels([{ name: 'Boston', x: 350, y: 50 }], SIZE, []);

  expect(label.textAlign).toBe('right');
});

test('omits a label that has no free space', () => {
  expect(placeCityLabels([{ name: 'Boston', x: 100, y: 50 }], SIZE, [{ x: 0, y: 0, ...SIZE }])).toEqual([]);
});
