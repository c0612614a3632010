import { encodeCursor } from '../../../src/db/pagination';
import type { RouteRequest } from './routeRow';

/** Replaces the value at `path` of a request, such as `['body', 'poll', 'options', '0']`. */
export interface Malformation {
  path: string[];
  value: unknown;
}

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const NESTING_DEPTH = 100_000;

const WRONG_TYPES = [undefined, null, true, 1.5, 'text', ['a', 'b'], { toString: 1 }];
const EXTREME_NUMBERS = [-1, 0, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const EXTREME_MONTHS = ['0000-01', '0001-01', '9999-12'];
const EXTREME_DATES = ['0000-01-01', '0001-01-01', '9999-12-31', '2025-02-30'];
const EXTREME_TIMES = ['0000-01-01T00:00:00+23:59', '0001-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'];
const UNUSUAL_TEXTS = ['', 'a\0b', `'"\\%_:*&|!(<{$1}>);--`, '\u0301\u200d', 'x'.repeat(11_000)];
const LONE_SURROGATE = '\ud83d';
// A NUL, invalid UTF-8, a lone surrogate and a parent directory, each percent-encoded.
const MALFORMED_SEGMENTS = [
  'not-an-id',
  '%00',
  '%E0%A4',
  '%ED%A0%BD',
  '..%2F..',
  'x'.repeat(4000),
  UNKNOWN_ID,
];
const MALFORMED_JSON = ['{"text": "', '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)];

/** The shape of every list's cursor, with extreme values. */
const FORGED_CURSORS = [
  null,
  ...EXTREME_DATES,
  ...EXTREME_TIMES.flatMap((time) => [
    [time, UNKNOWN_ID],
    [0, time, UNKNOWN_ID],
  ]),
  ...[-(2 ** 31), Number.MAX_SAFE_INTEGER].flatMap((number) => [number, [number, 'a'], [UNKNOWN_ID, number]]),
  [0, `\0${LONE_SURROGATE}`],
].map(encodeCursor);

/** Values that have the type and format of `validValue`, so that some of them pass validation. */
function listExtremeValues(validValue: unknown): unknown[] {
  if (typeof validValue === 'number') return EXTREME_NUMBERS;
  if (typeof validValue !== 'string') return [];
  if (/^\d{4}-\d\d$/.test(validValue)) return EXTREME_MONTHS;
  if (/^\d{4}-\d\d-\d\d$/.test(validValue)) return EXTREME_DATES;
  if (/^\d{4}-\d\d-\d\dT/.test(validValue)) return EXTREME_TIMES;
  if (/^[\da-f-]{36}$/.test(validValue)) return [UNKNOWN_ID];
  return UNUSUAL_TEXTS;
}

function createMalformations(path: string[], values: unknown[]): Malformation[] {
  return values.map((value) => ({ path, value }));
}

function listJsonMalformations(path: string[], validValue: unknown): Malformation[] {
  const children = typeof validValue === 'object' ? Object.entries(validValue ?? {}) : [];
  return [
    ...createMalformations(path, [...WRONG_TYPES, LONE_SURROGATE, ...listExtremeValues(validValue)]),
    ...children.flatMap(([key, child]) => listJsonMalformations([...path, key], child)),
  ];
}

/** Every way in which the route test breaks one parameter, query value or body field of `request`. */
export function listMalformations({ params = {}, query = {}, body }: RouteRequest): Malformation[] {
  return [
    ...Object.entries(params).flatMap(([name, value]) =>
      createMalformations(
        ['params', name],
        [...MALFORMED_SEGMENTS, ...listExtremeValues(value).map(String).map(encodeURIComponent)],
      ),
    ),
    ...Object.entries(query).flatMap(([name, value]) =>
      createMalformations(['query', name], [...WRONG_TYPES, ...listExtremeValues(value)]),
    ),
    ...('limit' in query
      ? createMalformations(['query', 'cursor'], [...FORGED_CURSORS, ...EXTREME_NUMBERS])
      : []),
    ...(body === undefined || Buffer.isBuffer(body) ? [] : listJsonMalformations(['body'], body)),
    ...(body === undefined
      ? []
      : createMalformations(
          ['body'],
          MALFORMED_JSON.map((json) => Buffer.from(json)),
        )),
  ];
}

/** Returns a copy of `container`. */
export function applyMalformation<Container extends object>(
  container: Container,
  { path, value }: Malformation,
): Container {
  const [key = '', ...childPath] = path;
  const child =
    childPath.length === 0
      ? value
      : applyMalformation(Reflect.get(container, key) as object, { path: childPath, value });
  return Object.assign(Array.isArray(container) ? [] : {}, container, { [key]: child });
}
