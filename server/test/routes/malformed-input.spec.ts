import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { operations, resolveSchema } from './openapi-operations.js';
import { createRouteFixtures, formatPath, prepareRoute } from './route-fixtures.js';
import { ROUTE_TABLE } from './route-table.js';

const RUNS_PER_FIELD = 4;

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  "'",
  '"',
  '\\',
  '%_',
  'a & !b:*',
  '(',
  '<b>',
  'a\r\nb',
  '😀',
  'नौकरी',
  'İ',
  'ﷺ'.repeat(50),
  '\u202e',
  '__proto__',
  'constructor',
  'jobs in',
  'NaN',
  '1e999',
  'x'.repeat(50),
  'x'.repeat(3_000),
];
const EXTREME_NUMBERS = [
  -1,
  0,
  0.001,
  998.999,
  999.999,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53,
  1e21,
  Number.MAX_VALUE,
  Number.MIN_VALUE,
];

const numberArbitrary = fc.oneof(fc.constantFrom(...EXTREME_NUMBERS), fc.double());
const textArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...ODD_TEXTS), weight: 4 },
  fc.string({ unit: 'binary' }),
  fc.string(),
  fc.uuid(),
);
const cursorArbitrary = fc
  .tuple(numberArbitrary, numberArbitrary, fc.uuid())
  .map((sortKey) => Buffer.from(sortKey.join(',')).toString('base64url'));
const anyValueArbitrary = fc.oneof(textArbitrary, numberArbitrary, fc.jsonValue({ maxDepth: 2 }));

const ARBITRARIES_BY_TYPE = {
  integer: numberArbitrary,
  number: numberArbitrary,
  array: fc.array(textArbitrary, { maxLength: 3 }),
};

/** Favours the field's own type, because only such a value can pass validation and reach the database. */
function createFieldArbitrary({ name, schema }) {
  const [type] = [resolveSchema(schema).type].flat();
  const ownTypeArbitrary = name === 'cursor' ? cursorArbitrary : (ARBITRARIES_BY_TYPE[type] ?? textArbitrary);
  return fc.oneof({ arbitrary: ownTypeArbitrary, weight: 2 }, anyValueArbitrary);
}

function listQueryFields({ parameters }) {
  return parameters.filter((parameter) => parameter.in === 'query');
}

function listBodyFields({ requestBody }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return bodySchema
    ? Object.entries(resolveSchema(bodySchema).properties).map(([name, schema]) => ({ name, schema }))
    : [];
}

/** An array repeats the key. */
function formatQuery(name, value) {
  const entries = [value].flat().map((item) => [name, typeof item === 'string' ? item : JSON.stringify(item)]);
  return new URLSearchParams(entries).toString();
}

function createRequest(operation, fixtures, path) {
  const [caller] = ROUTE_TABLE[operation.routeName].callers;
  return fixtures[caller].client[operation.method](path);
}

/** `label` names the input, and fixes the seed: each input gets its own values, and the same ones on every run. */
async function expectNoServerError(label, arbitrary, sendRequest) {
  await fc.assert(
    fc.asyncProperty(arbitrary, async (value) => {
      const { status } = await sendRequest(value);

      expect(status, label).toBeLessThan(500);
    }),
    { seed: createHash('sha256').update(label).digest().readInt32BE(), numRuns: RUNS_PER_FIELD },
  );
}

describe('malformed input causes no 5xx', () => {
  it('in any path parameter', async () => {
    const fixtures = await createRouteFixtures();
    const segmentArbitrary = fc.oneof(
      textArbitrary.map((text) => encodeURIComponent(text.toWellFormed())),
      fc.constantFrom('%', '%E0%A4', '%00', '-1', 'a.b.c'),
      fc.uuid(),
    );

    for (const operation of operations.filter(({ path }) => path.includes('{'))) {
      const { getBody, callers } = ROUTE_TABLE[operation.routeName];
      const body = await getBody?.(fixtures, callers[0]);
      await expectNoServerError(operation.routeName, segmentArbitrary, (segment) =>
        createRequest(operation, fixtures, formatPath(operation, segment)).send(body),
      );
    }
  });

  it('in any query parameter', async () => {
    const fixtures = await createRouteFixtures();

    for (const operation of operations.filter((candidate) => listQueryFields(candidate).length > 0)) {
      const path = await prepareRoute(operation, ROUTE_TABLE[operation.routeName], fixtures);
      for (const field of listQueryFields(operation)) {
        await expectNoServerError(`${operation.routeName} ${field.name}`, createFieldArbitrary(field), (value) =>
          createRequest(operation, fixtures, path).query(formatQuery(field.name, value)),
        );
      }
    }
  });

  it.each(operations.filter((operation) => listBodyFields(operation).length > 0))(
    'in the body of $routeName',
    async (operation) => {
      const route = ROUTE_TABLE[operation.routeName];
      const fixtures = await createRouteFixtures();
      const path = await prepareRoute(operation, route, fixtures);
      const validBody = await route.getBody(fixtures, route.callers[0]);
      const sendJson = (text) => createRequest(operation, fixtures, path).type('json').send(text);

      for (const field of listBodyFields(operation)) {
        await expectNoServerError(`${operation.routeName} ${field.name}`, createFieldArbitrary(field), (value) =>
          sendJson(JSON.stringify({ ...validBody, [field.name]: value })),
        );
      }
      for (const text of ['', '{}', '[]', 'null', '{"name":']) {
        expect((await sendJson(text)).status, text).toBeLessThan(500);
      }
    },
  );

  it('in any upload', async () => {
    const fixtures = await createRouteFixtures();
    const uploadArbitrary = fc.record({
      fieldName: fc.constantFrom('file', 'other'),
      filename: textArbitrary,
      byteCount: fc.nat(100),
    });

    for (const operation of operations.filter(({ routeName }) => ROUTE_TABLE[routeName].file)) {
      const { file } = ROUTE_TABLE[operation.routeName];
      await expectNoServerError(operation.routeName, uploadArbitrary, ({ fieldName, filename, byteCount }) =>
        createRequest(operation, fixtures, operation.path).attach(fieldName, file.subarray(0, byteCount), { filename }),
      );
    }
  });
});
