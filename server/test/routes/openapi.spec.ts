import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { describe, expect, it } from 'vitest';
import { application } from '../support/test-server.js';
import { openApiDocument, operations, resolveSchema } from './openapi-operations.js';
import { ROUTE_TABLE } from './route-table.js';

const PAGE_PARAMETERS = ['cursor', 'limit'];
const RANGE_PARAMETERS = ['minExpYears', 'maxExpYears'];
const JOB_FILTER_PARAMETERS = [
  'keyword',
  'cities[]',
  'remote',
  'domains[]',
  'skills[]',
  'companyName',
  'minSalaryLpa',
  ...RANGE_PARAMETERS,
];
const APPLICANT_FILTER_PARAMETERS = ['status', 'skills[]', 'cities[]', 'maxNoticePeriodDays', ...RANGE_PARAMETERS];

/** The name of an array of strings ends in `[]`. */
function listParameterNames({ parameters }, location) {
  return parameters
    .filter((parameter) => parameter.in === location)
    .map(({ name, schema }) => (schema.items && resolveSchema(schema.items).type === 'string' ? `${name}[]` : name));
}

function listMethodsByPath({ paths }) {
  return Object.fromEntries(Object.entries(paths).map(([path, methods]) => [path, Object.keys(methods).toSorted()]));
}

describe('openapi.json', () => {
  it('has exactly the routes that the application serves', () => {
    const servedDocument = SwaggerModule.createDocument(application, new DocumentBuilder().build());

    expect(listMethodsByPath(openApiDocument)).toEqual(listMethodsByPath(servedDocument));
  });

  it('gives each route its own operationId', () => {
    expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(operations.length);
  });

  it('declares each path parameter', () => {
    for (const operation of operations) {
      expect(listParameterNames(operation, 'path'), operation.routeName).toEqual(
        operation.path.match(/(?<=\{)\w+/g) ?? [],
      );
    }
  });

  it('requires a bearer token exactly where the route needs a session', () => {
    for (const { routeName, security } of operations) {
      expect(security === undefined, routeName).toBe(ROUTE_TABLE[routeName].callers.includes('noSession'));
    }
  });

  it('documents the error format of each route that needs a session', () => {
    for (const { routeName, responses } of operations.filter(({ security }) => security)) {
      expect(responses.default?.content['application/json'].schema, routeName).toEqual({
        $ref: '#/components/schemas/ErrorResponse',
      });
    }
  });

  it('documents a JSON or multipart body exactly where the route takes one', () => {
    for (const { routeName, requestBody } of operations) {
      const content = requestBody?.content ?? {};

      expect('application/json' in content, routeName).toBe('getBody' in ROUTE_TABLE[routeName]);
      expect('multipart/form-data' in content, routeName).toBe('file' in ROUTE_TABLE[routeName]);
    }
  });

  it.each([
    ['/feed', [...JOB_FILTER_PARAMETERS, ...PAGE_PARAMETERS, 'excludeApplied']],
    ['/jobs', [...JOB_FILTER_PARAMETERS, ...PAGE_PARAMETERS, 'companyId', 'postedWithinDays', 'sortBy']],
    ['/jobs/{id}/applicants', [...APPLICANT_FILTER_PARAMETERS, ...PAGE_PARAMETERS]],
    ['/jobs/{id}/applicants.csv', APPLICANT_FILTER_PARAMETERS],
    ['/applications', [...PAGE_PARAMETERS, 'stage']],
    ['/saved-jobs', PAGE_PARAMETERS],
    ['/alerts', PAGE_PARAMETERS],
    ['/notifications', PAGE_PARAMETERS],
    ['/company/jobs', [...PAGE_PARAMETERS, 'status']],
    ['/admin/companies', [...PAGE_PARAMETERS, 'query']],
    ['/admin/jobs', [...PAGE_PARAMETERS, 'query', 'companyId']],
    ['/skills', ['query', 'limit']],
  ])('documents the query parameters of GET %s', (path, expectedNames) => {
    expect(listParameterNames(openApiDocument.paths[path].get, 'query')).toEqual(expect.arrayContaining(expectedNames));
  });
});
