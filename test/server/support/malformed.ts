import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {cloneDeep, set} from 'lodash';

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  '\ud83c',
  '__proto__',
  'constructor',
  "O'Brien \\ %",
  'x'.repeat(5001),
  '0000-01-01',
  '2025-02-30',
  '9999-12-31',
  '1900-01-01T00:00:00+23:59',
  '9998-12-31T23:59:59.999999-23:59',
];
const EDGE_NUMBERS = [-1, 0, 1e-9, 0.1 + 0.2, 2 ** 31, 1e308];
const PATH_SEGMENTS = ['absent', '%00', '%', '%ff', '%2F', 'a%20b', '__proto__', 'x'.repeat(300)];
const QUERY_NAMES = ['since', 'horizon', 'projectId', 'size', '__proto__'];

const HEADERS = [
  {'Content-Type': 'text/plain'},
  {'Content-Type': ';'},
  {'Content-Type': 'multipart/form-data'},
  {'Content-Type': 'multipart/form-data; boundary=x'},
  {'Content-Encoding': 'gzip'},
  {'Content-Encoding': 'compress'},
  {'Accept-Encoding': 'unknown;q=x, *;q=0'},
  {Authorization: 'Bearer'},
  {Authorization: `Bearer ${'ÿ'.repeat(4000)}`},
  {'Idempotency-Key': 'x'.repeat(4000)},
  {'X-Forwarded-For': 'unknown, ,'},
];

const FILE_HEADER = '--x\r\nContent-Disposition: form-data; name="file"; filename=';

const RAW_BODIES = [
  '',
  '{"a":',
  '{"__proto__":{"role":"admin"}}',
  '['.repeat(20_000) + ']'.repeat(20_000),
  gzipSync('{"calls":[]}').subarray(0, -6),
  `${FILE_HEADER}"a.pdf"\r\n\r\n%PDF-1.4 with no closing boundary`,
  `${FILE_HEADER}"a.${'x'.repeat(500)}"\r\n\r\ntext\r\n--x--\r\n`,
  '--x\r\nnot a header\r\n\r\n--x--\r\n',
];

const edgeString = fc.constantFrom(...EDGE_STRINGS);

const fieldValue = fc.oneof(
  edgeString,
  fc.constantFrom(undefined, null, ...EDGE_NUMBERS),
  fc.jsonValue({maxDepth: 2}),
);

/** Returns the path of every nested field, such as `entries.0.hours`. */
function listFieldPaths(value): string[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    key,
    ...listFieldPaths(child).map(path => `${key}.${path}`),
  ]);
}

/** Generates variants of `validRequest` with a malformed path, query, header, body or field. */
export function buildMalformedRequests(validRequest) {
  const {method, path, headers, fields} = validRequest;
  const mutations = [
    fc
      .constantFrom(...PATH_SEGMENTS)
      .map(segment => ({path: path.replace(/^(\/[^/]+)\/[^/]+/, `$1/${segment}`)})),
    fc
      .array(fc.tuple(fc.constantFrom(...QUERY_NAMES), edgeString), {minLength: 1, maxLength: 2})
      .map(query => ({path: `${path}?${new URLSearchParams(query)}`})),
    fc.constantFrom(...HEADERS).map(header => ({headers: {...headers, ...header}})),
  ];
  if (method !== 'GET') {
    mutations.push(fc.record({body: fc.oneof(fc.constantFrom(...RAW_BODIES), fc.uint8Array())}));
  }
  if (fields) {
    const fieldMutation = fc
      .tuple(fc.constantFrom(...listFieldPaths(fields)), fieldValue)
      .map(([fieldPath, value]) => ({
        body: JSON.stringify(set(cloneDeep(fields), fieldPath, value)),
      }));
    mutations.push({arbitrary: fieldMutation, weight: 4});
  }
  return fc
    .oneof(...mutations)
    .map(mutation => ({method, path, headers, body: JSON.stringify(fields), ...mutation}));
}
