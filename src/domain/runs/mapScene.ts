import { decode } from '@googlemaps/polyline-codec';
import type { Coordinates } from './coordinates';
import { createViewport, formatPath, type Point, type Size, type Viewport } from './mapViewport';

const ARCMINUTES_PER_DEGREE = 60;

/** A view near the antimeridian also shows the regions on its other side. */
const LONGITUDE_OFFSETS = [0, -360, 360];

type Layer = 'land' | 'lakes' | 'rivers' | 'borders';

/** A layer holds encoded polylines in whole arcminutes, separated by spaces. The bounds are in degrees. */
export interface MapRegion extends Record<Layer, string>, Record<'west' | 'south' | 'east' | 'north', number> {
  cityPositions: string;
  cityNames: string[];
}

export interface MapCity extends Point {
  name: string;
}

/** Each layer is SVG path data. `grid` has a line at each whole degree. */
export type MapScene = Record<Layer | 'grid', string> & { cities: MapCity[] };

function isRegionVisible({ west, south, east, north }: MapRegion, viewport: Viewport): boolean {
  return west <= viewport.east && east >= viewport.west && south <= viewport.north && north >= viewport.south;
}

function decodePoints(polyline: string, viewport: Viewport): Point[] {
  return decode(polyline, 0).map(([lat, lng]) =>
    viewport.projectPoint(lat / ARCMINUTES_PER_DEGREE, lng / ARCMINUTES_PER_DEGREE),
  );
}

function listVisibleCities(region: MapRegion, viewport: Viewport): MapCity[] {
  return decodePoints(region.cityPositions, viewport)
    .map((point, index) => ({ ...point, name: region.cityNames[index] ?? '' }))
    .filter(({ x, y }) => x > 0 && x < viewport.width && y > 0 && y < viewport.height);
}

function listIntegers(min: number, max: number): number[] {
  return Array.from({ length: Math.floor(max) - Math.ceil(min) + 1 }, (_, index) => Math.ceil(min) + index);
}

function formatGrid({ west, south, east, north, width, height, projectPoint }: Viewport): string {
  const meridians = listIntegers(west, east).map(lng => `M${projectPoint(north, lng).x.toFixed(1)} 0V${height}`);
  const parallels = listIntegers(south, north).map(lat => `M0 ${projectPoint(lat, west).y.toFixed(1)}H${width}`);
  return [...meridians, ...parallels].join('');
}

export function buildMapScene(regions: MapRegion[], center: Coordinates, size: Size): MapScene {
  const visibleRegions = LONGITUDE_OFFSETS.flatMap(offset => {
    const viewport = createViewport({ lat: center.lat, lng: center.lng + offset }, size);
    return regions.filter(region => isRegionVisible(region, viewport)).map(region => ({ region, viewport }));
  });

  function formatLayer(layer: Layer): string {
    return visibleRegions
      .flatMap(({ region, viewport }) =>
        region[layer].split(' ').map(polyline => formatPath(decodePoints(polyline, viewport), size)),
      )
      .join('');
  }

  return {
    land: formatLayer('land'),
    lakes: formatLayer('lakes'),
    rivers: formatLayer('rivers'),
    borders: formatLayer('borders'),
    grid: formatGrid(createViewport(center, size)),
    cities: visibleRegions.flatMap(({ region, viewport }) => listVisibleCities(region, viewport)),
  };
}
