/** Returns the innermost `cause`. Drizzle and flydrive wrap the errors of their drivers. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause !== undefined ? getRootCause(error.cause) : error;
}

/** Returns the SQLSTATE or system error code of the root cause. */
export function getErrorCode(error: unknown): string | undefined {
  const cause = getRootCause(error);
  return cause instanceof Error && 'code' in cause && typeof cause.code === 'string' ? cause.code : undefined;
}

/** Formats `error` for a log. A driver's message can quote personal data, so its code is logged instead. */
export function formatErrorForLog(error: unknown): string {
  const cause = getRootCause(error);
  if (!(cause instanceof Error)) {
    return String(cause);
  }

  const stackFrames = cause.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  return [`${cause.name}: ${getErrorCode(cause) ?? cause.message}`, ...stackFrames].join('\n');
}
