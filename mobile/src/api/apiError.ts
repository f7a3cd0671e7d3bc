import { AxiosError, HttpStatusCode } from 'axios';
import { z } from 'zod';

const MIN_SERVER_ERROR_STATUS = 500;

const errorBodySchema = z.object({ message: z.string(), fieldErrors: z.record(z.string(), z.string()).optional() });

/** A failed request. Its `message` is written for the user. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly kind: 'unreachable' | 'timeout' | 'server' | 'refused',
    readonly status?: number,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

export function toApiError({ code, response }: AxiosError): ApiError {
  if (code === AxiosError.ETIMEDOUT) {
    return new ApiError('This is taking longer than usual.', 'timeout');
  }
  if (!response?.status) {
    return new ApiError("Couldn't reach Mauka. Check your connection.", 'unreachable');
  }

  const { data: body } = errorBodySchema.safeParse(response.data);
  const kind = response.status >= MIN_SERVER_ERROR_STATUS ? 'server' : 'refused';
  return new ApiError(body?.message ?? 'Something went wrong on our side.', kind, response.status, body?.fieldErrors);
}

/** True for a 4xx, which the same request would get again. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.kind === 'refused';
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.some((status) => status === error.status);
}

/** Keeps the technical text of any other error off the screen. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong.';
}

/** True when the server says that the resource is gone or forbidden, in which case a cached copy is not shown. */
export function isResourceUnavailable(error: Error | null): boolean {
  return hasStatus(error, HttpStatusCode.NotFound, HttpStatusCode.Forbidden);
}
