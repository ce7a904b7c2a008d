import fc from 'fast-check';

const VALUES_PER_FIELD = Number(process.env.FAULT_VALUE_COUNT ?? 8);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const NESTING_DEPTH = 2500;

/** Stands for JSON that `JSON.stringify` cannot produce. */
const JSON_BY_PLACEHOLDER = {
  '<infinity>': '1e999',
  '<nested arrays>': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '<nested objects>': '{"a":'.repeat(NESTING_DEPTH) + '0' + '}'.repeat(NESTING_DEPTH),
  '<prototype key>': '{"__proto__":{"isPro":true}}',
};

const WRONG_TYPES = [undefined, null, true, 0, '', 'text', [], [null], {}, ...Object.keys(JSON_BY_PLACEHOLDER)];
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 15, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e21, 1e308, -1e308];
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const UUIDS = [NIL_UUID, 'ffffffff-ffff-ffff-ffff-ffffffffffff', `${NIL_UUID}\0`, NIL_UUID.replaceAll('-', ''), 'me'];
const DATES = ['2027-02-29', '2027-13-01', '0000-01-01', '1900-01-01', '2999-12-31', '9999-12-31', 'infinity'];
const TIMESTAMPS = [
  ...DATES.map(date => `${date}T00:00:00Z`),
  ...['24:00:00Z', '23:59:60Z', '18:00:00', '18:00:00+23:59', '18:00:00.123456789Z'].map(time => `2027-01-08T${time}`),
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
];
const TEXTS = [
  ...['\0', 'ab\0c', '\ud800', 'ab\udc00c', ' ', '\u200b\u202e', 'a\r\nb', '🏀'.repeat(20), 'İ'.repeat(20)],
  ...['%_', 'ab\\', `a'b"c`, '{a,b}', '$1', '../..', 'constructor', 'a'.repeat(5000)],
  ...['Etc/GMT+12', 'Pacific/Kiritimati', 'Mars/Olympus', '+25:00'],
];

/** PostgreSQL rejects these, so every run sends them, whatever its seed. */
const REQUIRED_VALUES_BY_TYPE = { string: ['ab\0c'], integer: [2 ** 31], number: [0.5, 1e21] };

function createNumberArbitrary({ minimum = 0, maximum = 0 }) {
  return fc.oneof(
    fc.constantFrom(minimum - 1, minimum, maximum, maximum + 1),
    fc.constantFrom(...NUMBERS),
    fc.double({ noNaN: true }),
  );
}

function createStringArbitrary({ path, schema: { format, maxLength = 1 } }) {
  const arbitrariesByFormat = {
    uuid: fc.oneof(
      fc.constantFrom(...UUIDS),
      fc.uuid().map(id => id.toUpperCase()),
    ),
    date: fc.constantFrom(...DATES),
    'date-time': fc.constantFrom(...TIMESTAMPS),
    cursor: fc.constantFrom('\0', '_', ...TIMESTAMPS.map(timestamp => `${timestamp}_${NIL_UUID}`)),
  };
  return (
    arbitrariesByFormat[format ?? path.at(-1)] ??
    fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...TEXTS, 'a'.repeat(maxLength), '🏀'.repeat(maxLength)) },
      { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
    )
  );
}

/** Values of the field's own type, which validation is the least likely to stop. */
function createTypedArbitrary(field) {
  const { schema, validValue = [] } = field;
  if (schema.enum) {
    return fc.constantFrom(...schema.enum, '\0', 'constructor');
  }
  switch (schema.type) {
    case 'integer':
    case 'number':
      return createNumberArbitrary(schema);
    case 'string':
      return createStringArbitrary(field);
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.constantFrom(2, schema.maxItems ?? 1000).map(length => Array(length).fill(validValue[0]));
    default:
      return fc.jsonValue();
  }
}

/** Returns `{ path, value }` for each field's required values and FAULT_VALUE_COUNT more, which FAULT_SEED selects. */
export function generateMutations(fields, seedText) {
  return fields.flatMap(field => {
    const arbitrary = fc.oneof(
      { weight: 3, arbitrary: createTypedArbitrary(field) },
      { weight: 1, arbitrary: fc.constantFrom(...WRONG_TYPES) },
    );
    const seed = fc.hash(`${SEED} ${seedText} ${field.path}`);
    const values = fc.sample(arbitrary, { seed, numRuns: VALUES_PER_FIELD, unbiased: true });
    const requiredValues = REQUIRED_VALUES_BY_TYPE[field.schema.type] ?? [];
    return [...new Set([...requiredValues, ...values])].map(value => ({ path: field.path, value }));
  });
}

export function serializeJson(value) {
  return Object.entries(JSON_BY_PLACEHOLDER).reduce(
    (text, [placeholder, json]) => text.replace(`"${placeholder}"`, json),
    JSON.stringify(value) ?? '',
  );
}

export function describeMutation({ path, value }) {
  return `${path.join('.')} = ${fc.stringify(value).slice(0, 80)}`;
}
