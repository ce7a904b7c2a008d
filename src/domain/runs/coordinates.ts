export interface Coordinates {
  lat: number;
  lng: number;
}

interface Angle {
  degrees: number;
  /** Undefined without a hemisphere letter. */
  axis: keyof Coordinates | undefined;
}

/** Six decimals locate a point to about 10 cm. */
const DECIMAL_COUNT = 6;
const MAX_PAIR_LENGTH = 100;

const AXIS_BY_HEMISPHERE: Record<string, keyof Coordinates> = { N: 'lat', S: 'lat', E: 'lng', W: 'lng' };

/** Applied in order, to uppercase text. */
const NORMALIZATIONS: [pattern: RegExp, replacement: string][] = [
  [/[\u200B-\u200F\u202A-\u202E\u2066-\u2069()[\]]/g, ''],
  [/[\u2010-\u2015−－]/g, '-'],
  [/[º˚]/g, '°'],
  [/[′‘’´`]/g, "'"],
  [/[″“”]|''/g, '"'],
  [/[，、،]/g, ','],
  [/^\s*LAT(ITUDE)?\s*[:=]?/, ''],
  [/(?!^)(LONGITUDE|LONG|LON|LNG)\s*[:=]?/, ''],
];

/** The first pattern that matches gives the two angles. */
const PAIR_PATTERNS = [
  // 40.801 N 73.972 W
  /^([^NSEW]+[NSEW])[\s,;/]*([^NSEW]+[NSEW])$/,
  // N 40.801 W 73.972
  /^([NSEW][^NSEW,;/]+)[\s,;/]*([NSEW].+)$/,
  // 40.801, -73.972
  /^(.+)[,;/](.+)$/,
  // 40.801 -73.972
  /^(\S+)\s+(\S+)$/,
  // 40° 48' 03.6" -73° 58' 19.2"
  /^([^°]+°[^°]*)\s([+-]?\d+\s*°[^°]*)$/,
];

/** A sign, then degrees with optional minutes and seconds. */
const ANGLE_PATTERN = /^([+-]?)\s*([\d.]+)(?:[°:\s]+([\d.]+)(?:[':\s]+([\d.]+))?)?[°'"\s]*$/;

function normalizePair(text: string): string {
  const pair = NORMALIZATIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.trim().toUpperCase(),
  );
  // Without a decimal point, a comma between digits is a decimal comma.
  return (pair.includes('.') ? pair : pair.replace(/(\d+),(\d+)/g, '$1.$2')).trim();
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(DECIMAL_COUNT));
}

function parseAngle(text: string): Angle | null {
  const hemisphere = /^[NSEW]|[NSEW]$/.exec(text.trim())?.[0] ?? '';
  const match = ANGLE_PATTERN.exec(text.replace(hemisphere, '').trim());
  const [, sign, degreesText, minutesText = '0', secondsText = '0'] = match ?? [];
  const minutes = Number(minutesText);
  const seconds = Number(secondsText);
  const magnitude = Number(degreesText) + minutes / 60 + seconds / 3600;
  if (Number.isNaN(magnitude) || minutes >= 60 || seconds > 60) {
    return null;
  }
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return { degrees: roundDegrees(isNegative ? -magnitude : magnitude), axis: AXIS_BY_HEMISPHERE[hemisphere] };
}

/** Reads two angles, latitude first unless their hemispheres say otherwise. Does not check their range. */
export function parseCoordinates(text: string): Coordinates | null {
  const pair = normalizePair(text);
  if (pair.length > MAX_PAIR_LENGTH) {
    return null;
  }
  const match = PAIR_PATTERNS.find(pattern => pattern.test(pair))?.exec(pair);
  const [first, second] = match?.slice(1).map(parseAngle) ?? [];
  if (!first || !second || (first.axis && first.axis === second.axis)) {
    return null;
  }
  const isLongitudeFirst = first.axis === 'lng' || second.axis === 'lat';
  return isLongitudeFirst ? { lat: second.degrees, lng: first.degrees } : { lat: first.degrees, lng: second.degrees };
}

export function findCoordinates({ lat, lng }: { lat: number | null; lng: number | null }): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** "40.801, -73.972", which `parseCoordinates` reads back. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${roundDegrees(lat)}, ${roundDegrees(lng)}`;
}
