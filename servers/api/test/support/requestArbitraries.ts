import { INTERESTS } from '@nightpin/core';
import fc from 'fast-check';
import { SMALL_JPEG } from './contentFactories';

const BOUNDARY = 'boundary';

const EDGE_NUMBERS = [
  '0',
  '-0',
  '90',
  '-90',
  '180',
  '-180',
  '360',
  '1e308',
  '-1e308',
  '5e-324',
  '1e999',
  'NaN',
  '0x10',
  '',
];
const EDGE_TEXTS = [
  ...[
    '',
    ' ',
    '\r\n',
    '.',
    '%',
    '_',
    '\\',
    "'",
    '"',
    ':*&|!()',
    '{}',
    '../..',
    '__proto__',
    'constructor',
  ],
  ...[
    'a\0b',
    '\ud83d',
    '\u202e',
    '\u0301',
    'İ',
    'ﷺ'.repeat(100),
    '🌙'.repeat(20),
    'x'.repeat(3000),
  ],
  ...['9223372036854775808', '999999999999999', '9999999999999-999999999999999', '99-0'],
];

const numberText = fc.oneof(
  fc.constantFrom(...EDGE_NUMBERS),
  fc.double({ min: -90, max: 90 }).map(String),
  fc.integer({ min: -90, max: 90 }).map(String),
);
const position = fc.oneof(fc.constant('48.85,2.35'), fc.tuple(numberText, numberText).map(String));
const anyText = fc.oneof(
  fc.constantFrom(...EDGE_TEXTS),
  fc.string({ unit: 'binary', maxLength: 40, size: 'max' }),
  numberText,
);
const appendAnyText = prefix => anyText.map(text => prefix + text);

/** Text fields whose format is checked by the handler instead of the schema. */
const FORMATTED_TEXT = {
  bbox: fc.tuple(position, position).map(String),
  around: position,
  near: position,
  from: position,
  to: position,
  q: fc.oneof(fc.constantFrom('paris', 'lumiere'), appendAnyText('paris, '), anyText),
  interests: fc.subarray([...INTERESTS]).map(String),
  cursor: fc.tuple(fc.nat(), fc.nat()).map(parts => parts.join('-')),
  email: fc.emailAddress(),
  phone: appendAnyText('+447400'),
  body: appendAnyText('A quiet room near the river. '),
};

const anyValue = fc.oneof(anyText, fc.double(), fc.jsonValue({ maxDepth: 2 }));
const anyBytes = fc.uint8Array({ maxLength: 200 }).map(bytes => Buffer.from(bytes));

const truncateBuffer = buffer => fc.nat(buffer.length).map(length => buffer.subarray(0, length));
const mixArbitraries = (usual, occasional) => fc.oneof({ weight: 7, arbitrary: usual }, occasional);
const formatValue = value => (typeof value === 'string' ? value : JSON.stringify(value));

function createConformingValue(schema, existingIds) {
  if (schema.contentMediaType) {
    return fc.oneof(fc.constant(SMALL_JPEG), truncateBuffer(SMALL_JPEG), anyBytes);
  }
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.pattern) {
    const pattern = new RegExp(schema.pattern);
    const matchingIds = existingIds.filter(id => pattern.test(id));
    return fc.oneof(fc.stringMatching(pattern), ...matchingIds.map(id => fc.constant(id)));
  }
  const bounds = { min: schema.minimum, max: schema.maximum };
  if (schema.type === 'integer') {
    return fc.oneof(fc.integer(bounds), fc.constant(schema.minimum ?? 0));
  }
  if (schema.type === 'number') return fc.double(bounds);
  if (schema.type === 'array') {
    return fc.array(createConformingValue(schema.items, existingIds), { maxLength: 3 });
  }
  return mixArbitraries(anyText, fc.constantFrom(...existingIds));
}

/** Most fields conform to the schema, so that many requests pass validation and reach the handler. */
function createFields({ properties, required = [] }, existingIds) {
  const entries = Object.entries(properties).map(([name, schema]) => [
    name,
    mixArbitraries(FORMATTED_TEXT[name] ?? createConformingValue(schema, existingIds), anyValue),
  ]);
  return fc
    .subarray(entries.filter(([name]) => !required.includes(name)))
    .map(optionalEntries => [
      ...entries.filter(([name]) => required.includes(name)),
      ...optionalEntries,
    ])
    .chain(chosenEntries => fc.record(Object.fromEntries(chosenEntries)));
}

function createParameters({ parameters = [] }, location, existingIds) {
  const matching = parameters.filter(parameter => parameter.in === location);
  const properties = Object.fromEntries(matching.map(({ name, schema }) => [name, schema]));
  const required = matching.filter(parameter => parameter.required).map(({ name }) => name);
  return createFields({ properties, required }, existingIds);
}

function formatUrl(pathTemplate, pathParameters, queryParameters) {
  const encodeValue = value => encodeURIComponent(formatValue(value).toWellFormed());
  const path = pathTemplate.replaceAll(/\{(\w+)\}/g, (_, name) =>
    encodeValue(pathParameters[name]),
  );
  const query = Object.entries(queryParameters).flatMap(([name, value]) =>
    [value].flat().map(item => `${name}=${encodeValue(item)}`),
  );
  return `${path}?${query.join('&')}`;
}

function encodeMultipart(fields) {
  const chunks = Object.entries(fields).flatMap(([name, value]) => {
    const isFile = Buffer.isBuffer(value);
    const disposition = `form-data; name="${name}"${isFile ? '; filename="photo.jpg"' : ''}`;
    return [
      `--${BOUNDARY}\r\nContent-Disposition: ${disposition}\r\n\r\n`,
      isFile ? value : formatValue(value),
      '\r\n',
    ];
  });
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map(chunk => Buffer.from(chunk)));
}

function createBody({ requestBody }, existingIds) {
  if (!requestBody) return fc.constant({});
  const [[mediaType, { schema }]] = Object.entries(requestBody.content);
  const isJson = mediaType === 'application/json';
  const payload = createFields(schema, existingIds).map(fields =>
    isJson ? Buffer.from(JSON.stringify(fields)) : encodeMultipart(fields),
  );
  return fc.record({
    contentType: mixArbitraries(
      fc.constant(isJson ? mediaType : `${mediaType}; boundary=${BOUNDARY}`),
      fc.constantFrom(
        'text/plain',
        'application/json',
        'multipart/form-data',
        'multipart/form-data; boundary=other',
        ';',
      ),
    ),
    payload: mixArbitraries(payload, fc.oneof(payload.chain(truncateBuffer), anyBytes, fc.json())),
  });
}

/** Draws valid, odd and malformed requests for one operation of the OpenAPI document. */
export function createRequestArbitrary(pathTemplate, operation, existingIds) {
  const parts = fc.tuple(
    createParameters(operation, 'path', existingIds),
    createParameters(operation, 'query', existingIds),
    createBody(operation, existingIds),
  );
  return parts.map(([path, query, body]) => ({
    url: formatUrl(pathTemplate, path, query),
    ...body,
  }));
}
