import { useEffect, useRef } from 'react';
import { isRefusal } from '../../api/apiError';
import { useServices } from '../../context/ServicesContext';
import { createFailureMessage } from './failureMessage';

/**
 * Returns a function that runs `sendRequest`, ignores further calls until that settles, and reports its failure.
 * Retry runs the `sendRequest` of the latest render, so it validates and sends the input as it is by then.
 * It is offered only while the caller is mounted, so it cannot send input that was discarded.
 * With `hasInlineFieldErrors`, a refusal that names fields is left to the form.
 */
export function useSubmit<Args extends unknown[]>(
  sendRequest: (...args: Args) => Promise<unknown>,
  { hasInlineFieldErrors = false } = {},
): (...args: Args) => void {
  const { snackbar } = useServices();
  // A mutation's `isPending` changes only with a later render, which a second tap can precede.
  const isPendingRef = useRef(false);
  const sendRequestRef = useRef(sendRequest);
  useEffect(() => {
    sendRequestRef.current = sendRequest;
  });

  const isMountedRef = useRef(false);
  const isRetryOfferedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      if (isRetryOfferedRef.current) {
        snackbar.dismissAction();
      }
    };
  }, [snackbar]);

  function reportFailure(error: unknown, onRetry: () => void): void {
    const message = createFailureMessage(error, onRetry);
    isRetryOfferedRef.current = message.action !== undefined;
    snackbar.showMessage(isMountedRef.current ? message : { text: message.text });
  }

  async function submitInput(...args: Args): Promise<void> {
    if (isPendingRef.current) {
      return;
    }

    isPendingRef.current = true;
    isRetryOfferedRef.current = false;
    try {
      await sendRequestRef.current(...args);
    } catch (error) {
      const isShownInline = hasInlineFieldErrors && isRefusal(error) && error.fieldErrors;
      if (!isShownInline) {
        reportFailure(error, () => void submitInput(...args));
      }
    } finally {
      isPendingRef.current = false;
    }
  }

  return (...args) => void submitInput(...args);
}
