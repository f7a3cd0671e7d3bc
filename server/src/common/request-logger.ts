import type { Writable } from 'node:stream';
import type { Request, RequestHandler, Response } from 'express';
import { pinoHttp } from 'pino-http';
import { z } from 'zod';

const routeSchema = z.object({ path: z.string() });

/** Logs the route pattern of each request. URLs and headers contain tokens and search text, so they are left out. */
export function createRequestLogger(destination: Writable): RequestHandler {
  return pinoHttp<Request, Response>(
    {
      serializers: { req: () => undefined },
      customSuccessObject: createLogEntry,
      customErrorObject: (request, response, _error, timing: RequestTiming) =>
        createLogEntry(request, response, timing),
    },
    destination,
  );
}

interface RequestTiming {
  responseTime: number;
}

function createLogEntry(request: Request, response: Response, { responseTime }: RequestTiming): object {
  return {
    method: request.method,
    route: routeSchema.safeParse(request.route).data?.path,
    statusCode: response.statusCode,
    durationMs: responseTime,
  };
}
