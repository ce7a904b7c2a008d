import { parseCoordinates, type Coordinates } from './coordinates';

type MapPinError = 'shortLink' | 'linkWithoutCoordinates' | 'outOfRange' | 'unrecognized';

/** Blank text has neither property. */
interface MapPinResult {
  coordinates?: Coordinates;
  error?: MapPinError;
}

/** A shared place often has its name before the link, and a copied address can lack its scheme. */
const LINK_PATTERN = /(?:\b[a-z]+:\/\/|\bgeo:|\b(?:[a-z0-9-]+\.)+[a-z]{2,}\/)(?:, (?=-?\d)|\S)+/i;

const SHORT_LINK_PATTERN =
  /\b(?:goo\.gl|g\.co|g\.page|share\.google|apple\.co|bit\.ly|tinyurl\.com|osm\.org\/go|maps\.apple(?:\.com)?\/p)\//i;

/**
 * Each pattern captures a pair of angles. A link can hold a place, a route's start and the center of the view, so the
 * patterns are in order of preference. A leading `.*` selects the last occurrence, which is the destination.
 */
const LINK_PAIR_PATTERNS: { pattern: RegExp; isLongitudeFirst?: boolean }[] = [
  // A Google Maps place.
  { pattern: /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/ },
  // A destination or a search in Google Maps, Apple Maps, Waze or a geo: URI.
  { pattern: /[?&](?:coordinate|destination|daddr|to)=(?:ll\.)?([^&#(]+)/ },
  { pattern: /[?&](?:q|query)=(?:loc:)?([^&#(]+)/ },
  { pattern: /[?&]ll=(-?[\d.]+), ?(-?[\d.]+)/ },
  // An OpenStreetMap marker.
  { pattern: /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/ },
  // The last stop of a Google Maps path, as coordinates or as a named place.
  { pattern: /\/(?:place|search|dir)\/(?:[^@?=]*\/)?([^/@?=]+)(?:[/?]|$)/ },
  { pattern: /\/dir\/.*!1d(-?[\d.]+)!2d(-?[\d.]+)/, isLongitudeFirst: true },
  // In a geo: URI, 0,0 stands for no position.
  { pattern: /^geo:(?![0.]+,[0.]+(?:\?|$))(-?[\d.]+), ?(-?[\d.]+)/i },
  // The center of the view in Google Maps, Apple Maps, Bing Maps or OpenStreetMap.
  { pattern: /(?:@|[?&](?:center|cp|viewpoint)=|#map=[\d.]+\/)(-?[\d.]+)[,~/] ?(-?[\d.]+)/ },
];

function decodeLink(link: string): string {
  const spacedLink = link.replace(/\+/g, ' ');
  try {
    return decodeURIComponent(spacedLink);
  } catch {
    // A link that was cut inside a percent escape can still hold coordinates.
    return spacedLink;
  }
}

function findLinkCoordinates(link: string): Coordinates | null {
  for (const { pattern, isLongitudeFirst } of LINK_PAIR_PATTERNS) {
    const captures = pattern.exec(link)?.slice(1) ?? [];
    const coordinates = parseCoordinates((isLongitudeFirst ? captures.reverse() : captures).join(', '));
    if (coordinates) {
      return coordinates;
    }
  }
  return null;
}

/** Reads pasted coordinates, or a maps link that contains them. */
export function parseMapPin(text: string): MapPinResult {
  if (text.trim() === '') {
    return {};
  }
  const link = LINK_PATTERN.exec(text)?.[0];
  const coordinates = link ? findLinkCoordinates(decodeLink(link)) : parseCoordinates(text);
  if (coordinates) {
    return Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180
      ? { coordinates }
      : { error: 'outOfRange' };
  }
  if (link) {
    return { error: SHORT_LINK_PATTERN.test(link) ? 'shortLink' : 'linkWithoutCoordinates' };
  }
  return { error: 'unrecognized' };
}
