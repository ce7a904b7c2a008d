const UTC_TIMESTAMP_PATTERN = /^([\d-]{10})[ T]([\d:]{8})\.?(\d{0,3})\d*\+00(:00)?$/;

/**
 * Converts PostgreSQL's text or JSON form of a UTC timestamp to the form of `Date.toISOString`.
 * A conversion through Date took a tenth of Node's time on a page of 50 rows.
 */
export function toIsoTimestamp(text: string): string {
  const match = UTC_TIMESTAMP_PATTERN.exec(text);
  if (!match) {
    throw new Error(`expected a timestamp in UTC, received ${text}`);
  }
  const [, date, time, fraction = ''] = match;
  return `${date}T${time}.${fraction.padEnd(3, '0')}Z`;
}
