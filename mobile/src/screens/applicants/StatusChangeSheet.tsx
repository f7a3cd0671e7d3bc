import type { UseMutationResult } from '@tanstack/react-query';
import type { StatusChangeRequest } from '../../api/generated';
import { MessageSheet } from '../../components/forms/MessageSheet';
import type { StatusAction } from './applicantLabels';

interface StatusChangeSheetProps {
  action: StatusAction;
  /** A name, or a count such as "3 applicants". */
  recipient: string;
  mutation: Pick<UseMutationResult, 'isPending' | 'error'>;
  onSubmit: (change: StatusChangeRequest) => Promise<unknown>;
  onClose: () => void;
}

export function StatusChangeSheet({
  action,
  recipient,
  mutation,
  onSubmit,
  onClose,
}: StatusChangeSheetProps): React.JSX.Element {
  return (
    <MessageSheet
      title={`${action.label}?`}
      description={`${recipient} will be told at once. This cannot be undone.`}
      label="Message"
      placeholder={action.messagePlaceholder}
      submitLabel={`Yes, ${action.label.toLowerCase()}`}
      submitVariant={action.status === 'rejected' ? 'destructive' : 'primary'}
      mutation={mutation}
      onSubmit={(message) => onSubmit({ status: action.status, message })}
      onClose={onClose}
    />
  );
}
