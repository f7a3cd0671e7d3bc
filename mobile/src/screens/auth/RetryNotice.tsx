import { getErrorMessage, isRefusal } from '../../api/apiError';
import { Notice } from '../../components/base/Notice';
import { TextButton } from '../../components/base/TextButton';

/** Shows a timeout, a lost connection or a server fault. A refusal belongs beside its field instead. */
export function RetryNotice({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): React.JSX.Element | null {
  if (!error || isRefusal(error)) {
    return null;
  }

  return (
    <Notice tone="error" text={getErrorMessage(error)}>
      <TextButton label="Retry" color="error" onPress={onRetry} />
    </Notice>
  );
}
