import { readFile } from 'node:fs/promises';

export const openApiDocument = JSON.parse(await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Follows a reference, which is wrapped in `allOf` where the field is optional or has a default. */
export function resolveSchema(schema) {
  const reference = schema.$ref ?? schema.allOf?.[0].$ref;
  return reference ? openApiDocument.components.schemas[reference.split('/').at(-1)] : schema;
}

export const operations = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    ...operation,
    method,
    path,
    routeName: `${method.toUpperCase()} ${path}`,
    successStatus: Number(Object.keys(operation.responses).find((status) => status.startsWith('2'))),
  })),
);
