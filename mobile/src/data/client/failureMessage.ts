import { getErrorMessage, isRefusal } from '../../api/apiError';
import type { SnackbarMessage } from '../../services/services';

/** A refusal gives the server's message. Any other failure gives `text` and offers Retry. */
export function createFailureMessage(
  error: unknown,
  onRetry: () => void,
  text = getErrorMessage(error),
): SnackbarMessage {
  return isRefusal(error) ? { text: error.message } : { text, action: { label: 'Retry', onPress: onRetry } };
}
