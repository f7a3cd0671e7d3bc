import type { Confirmation } from '../../services/services';

export const SIGN_OUT_CONFIRMATION: Confirmation = {
  title: 'Sign out?',
  message: 'Your data will be removed from this phone. It stays in your account.',
  confirmLabel: 'Sign out',
};

const DELETION_MESSAGES = {
  seeker:
    'Your profile, résumé, photo, saved jobs, notes and alerts will be erased. Companies keep only an anonymous record of each application. Any membership ends now, and its remaining days are lost.',
  recruiter:
    'Your open jobs will close, your drafts will be erased, and you will lose access to all applicants. The company page stays, so that applicants keep their history.',
};

export function createDeletionConfirmation(role: keyof typeof DELETION_MESSAGES): Confirmation {
  return {
    title: 'Delete your account?',
    message: `${DELETION_MESSAGES[role]} This cannot be undone.`,
    confirmLabel: 'Delete account',
    isDestructive: true,
  };
}
