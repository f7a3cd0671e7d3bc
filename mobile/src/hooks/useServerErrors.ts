import { mapValues } from 'es-toolkit';
import { useMemo } from 'react';
import type { FieldError } from 'react-hook-form';
import { isRefusal } from '../api/apiError';

/** Converts the server's field messages for the `errors` option of `useForm`, which needs a stable reference. */
export function useServerErrors(error: Error | null): Record<string, FieldError> | undefined {
  const fieldErrors = isRefusal(error) ? error.fieldErrors : undefined;
  return useMemo(
    () => fieldErrors && mapValues(fieldErrors, (message) => ({ type: 'server', message })),
    [fieldErrors],
  );
}
