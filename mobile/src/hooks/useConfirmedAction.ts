import { useServices } from '../context/ServicesContext';
import type { Confirmation } from '../services/services';

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you changed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Returns a function that runs `action` only if the user accepts `confirmation`. */
export function useConfirmedAction(): (confirmation: Confirmation, action: () => void) => void {
  const { dialogs } = useServices();
  return (confirmation, action) => {
    void dialogs.requestConfirmation(confirmation).then((isConfirmed) => isConfirmed && action());
  };
}
