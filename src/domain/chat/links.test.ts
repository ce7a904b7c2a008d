import { splitLinks } from './links';

test('separates a link from the text around it', () => {
  expect(splitLinks('Book at https://example.com/courts?id=2, then tell Sam')).toEqual([
    { text: 'Book at ', url: null },
    { text: 'https://example.com/courts?id=2', url: 'https://example.com/courts?id=2' },
    { text: ', then tell Sam', url: null },
  ]);
});

test.each([
  ['www.example.com.', ['https://www.example.com']],
  ['Https://example.com/Map', ['https://example.com/Map']],
  ['(see https://example.com/map)', ['https://example.com/map']],
  ['https://example.com/Ultimate_(sport)!', ['https://example.com/Ultimate_(sport)']],
  ['https://example.com/@40.801,-73.972', ['https://example.com/@40.801,-73.972']],
  ['http://example.com\nrunback://invite/K7QM2XWD', ['http://example.com', 'runback://invite/K7QM2XWD']],
  ['awww.that was close', []],
  ['https://...', []],
  ['javascript:alert(1) file:///photo.jpg', []],
])('finds in %j the links %j', (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(segment => segment.url ?? [])).toEqual(expectedUrls);
});
