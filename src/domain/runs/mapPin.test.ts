import fc from 'fast-check';
import { formatCoordinates } from './coordinates';
import { parseMapPin } from './mapPin';

const RIVERSIDE_PARK = { coordinates: { lat: 40.801, lng: -73.972 } };

test.each([
  '40.801, -73.972',
  '40.801 -73.972',
  '40.801,-73.972',
  '  (40.801000, -73.972000)\n',
  '+40.801; -73.972',
  '40.801 / -73.972',
  '40.8010, −73.9720',
  '40.801, –73.972',
  '40.801，－73.972',
  '\u200E40.801,\u00A0\u200E-73.972',
  '40.801°, -73.972°',
  'Lat: 40.801, Long: -73.972',
  'Latitude 40.801\nLongitude -73.972',
])('reads the decimal degrees %j', text => {
  expect(parseMapPin(text)).toEqual(RIVERSIDE_PARK);
});

test.each(['40,801 -73,972', '40,801, -73,972', '40,801; -73,972', '40,801,-73,972', '40,80100° N, 73,97200° W'])(
  'reads the decimal commas in %j',
  text => {
    expect(parseMapPin(text)).toEqual(RIVERSIDE_PARK);
  },
);

test.each([
  '40.80100° N, 73.97200° W',
  '40.801N 73.972W',
  '40.801n73.972w',
  'N 40.801 W 73.972',
  'N40.801, W73.972',
  '73.972 W, 40.801 N',
  '40.801° N, -73.972° W',
])('reads the hemispheres in %j', text => {
  expect(parseMapPin(text)).toEqual(RIVERSIDE_PARK);
});

test.each([
  `40°48'03.6"N 73°58'19.2"W`,
  '40°48′03.6″N 73°58′19.2″W',
  '40°48’03.6”N 73°58’19.2”W',
  "40º 48' 03.6'' N, 73º 58' 19.2'' W",
  `40°48'03,6"N 73°58'19,2"W`,
  `40° 48' 03.6" -73° 58' 19.2"`,
  '40 48 3.6 N 73 58 19.2 W',
  "N 40° 48.060' W 073° 58.320'",
])('reads the minutes and seconds in %j', text => {
  expect(parseMapPin(text)).toEqual(RIVERSIDE_PARK);
});

test.each([
  'https://www.google.com/maps/@40.801,-73.972,17z',
  'google.com/maps/@40.801,-73.972,17z',
  'https://www.google.com/maps/place/Riverside+Park/@40.801,-73.972,17z/',
  "https://www.google.com/maps/place/40%C2%B048'03.6%22N+73%C2%B058'19.2%22W",
  'https://www.google.com/maps/search/40.801,+-73.972?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=40.801%2C-73.972',
  'https://maps.google.com/?q=40.801, -73.972',
  'https://maps.google.com/maps?q=loc:40.801+-73.972',
  'https://maps.apple.com/?ll=40.801,-73.972&q=Dropped%20Pin',
  'https://maps.apple.com/place?address=353%20Riverside%20Dr&coordinate=40.801000,-73.972000&name=Court',
  'maps://?ll=40.801,-73.972',
  'https://waze.com/ul?ll=40.801%2C-73.972&navigate=yes',
  'https://www.openstreetmap.org/#map=17/40.801/-73.972',
  'https://www.bing.com/maps?cp=40.801~-73.972&lvl=16',
  'geo:40.801,-73.972',
  'geo:40.801,-73.972,12;u=35',
  'geo:0,0?q=40.801,-73.972(Riverside%20Park)',
  'geo:40.801,-73.972?q=Riverside+Park',
  'Riverside Park\nhttps://maps.google.com/?q=40.801,-73.972 see you there',
  'https://www.google.com/maps/@40.801,-73.972,17z/data=%E2%8',
])('finds the coordinates in the link %j', text => {
  expect(parseMapPin(text)).toEqual(RIVERSIDE_PARK);
});

test.each([
  'https://www.google.com/maps/place/Riverside+Park/@40.79,-74.01,13z/data=!4m6!3m5!8m2!3d40.801!4d-73.972!16z',
  'https://www.google.com/maps/dir/40.7,-74.0/40.801,-73.972/@40.75,-73.99,13z',
  'https://www.google.com/maps/dir/40.7,-74.0/Riverside+Park/@40.75,-73.99,13z/data=!2m2!1d-73.972!2d40.801',
  'https://www.google.com/maps/dir/?api=1&origin=40.7,-74.0&destination=40.801,-73.972',
  'https://maps.apple.com/?saddr=40.7,-74.0&daddr=40.801,-73.972',
  'https://www.openstreetmap.org/?mlat=40.801&mlon=-73.972#map=12/40.75/-73.99',
])('prefers the destination to the origin and the center of the view in %j', text => {
  expect(parseMapPin(text)).toEqual(RIVERSIDE_PARK);
});

test('reads the southern and eastern hemispheres', () => {
  expect(parseMapPin('33.8688° S, 151.2093° E').coordinates).toEqual({ lat: -33.8688, lng: 151.2093 });
});

test('reads decimal commas around a separating comma', () => {
  expect(parseMapPin('48,8566,2,3522').coordinates).toEqual({ lat: 48.8566, lng: 2.3522 });
});

test('keeps the sign of an angle under one degree', () => {
  expect(parseMapPin(`51°30'0" -0°7'30"`).coordinates).toEqual({ lat: 51.5, lng: -0.125 });
});

test.each([
  'https://maps.app.goo.gl/Xk3v9QmT2bLw8ZpA7',
  'maps.app.goo.gl/Xk3v9QmT2bLw8ZpA7?g_st=ic',
  'https://goo.gl/maps/Xk3v9QmT2bL',
  'https://maps.apple/p/Xk3v9QmT2bL',
  'Pier 40, 353 West St\nhttps://maps.app.goo.gl/Xk3v9QmT2bLw8ZpA7',
])('reports the short link %j', text => {
  expect(parseMapPin(text)).toEqual({ error: 'shortLink' });
});

test.each([
  'https://www.google.com/maps/place/Riverside+Park',
  'https://maps.apple.com/?q=Pier+40',
  'geo:0,0?q=Riverside+Park',
])('reports that the link %j has no coordinates', text => {
  expect(parseMapPin(text)).toEqual({ error: 'linkWithoutCoordinates' });
});

test.each(['91, 10', '-118.24, 34.05', '40.801, -181'])('reports that %j is out of range', text => {
  expect(parseMapPin(text)).toEqual({ error: 'outOfRange' });
});

test.each([
  'Riverside Park',
  '40.801',
  '48,85',
  '40.801 N 73.972 S',
  `40°61'00"N 73°58'19"W`,
  '40.8.1, -73.9',
  '40.801, -73.972, 12',
  '353 W 110',
])('does not guess a pin from %j', text => {
  expect(parseMapPin(text)).toEqual({ error: 'unrecognized' });
});

test('reads blank text as no pin', () => {
  expect(parseMapPin('  ')).toEqual({});
});

test('reads back every formatted pin', () => {
  const createDegrees = max => fc.integer({ min: -max * 1e6, max: max * 1e6 }).map(value => value / 1e6);

  fc.assert(
    fc.property(fc.record({ lat: createDegrees(90), lng: createDegrees(180) }), coordinates => {
      expect(parseMapPin(formatCoordinates(coordinates))).toEqual({ coordinates });
    }),
    { seed: 1 },
  );
});
