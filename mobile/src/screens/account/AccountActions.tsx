import { Caption } from '../../components/base/AppText';
import { Menu, MenuButton, MenuRow } from '../../components/base/Menu';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useSession } from '../../context/SessionContext';
import { useDeleteAccount, useExportAccount, useSignOut } from '../../data/account';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { APP_VERSION } from '../../lib/appVersion';
import { createDeletionConfirmation, SIGN_OUT_CONFIRMATION } from './accountConfirmations';

const ROLE_DETAILS = {
  seeker: {
    title: 'Job seeker account',
    privacyNote: 'Only companies you apply to can see your profile and résumé. Withdrawing ends their access.',
  },
  recruiter: {
    title: 'Recruiter account',
    privacyNote: 'Applicants see your company and your messages, but not your e-mail address.',
  },
  admin: {
    title: 'Admin account',
    privacyNote: 'Each decision you make is recorded with your e-mail address and the time.',
  },
};

/** The account settings that every role has. */
export function AccountActions(): React.JSX.Element | null {
  const user = useSession().session?.user;
  const exportAccount = useExportAccount();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const confirmAction = useConfirmedAction();
  if (!user?.role) {
    return null;
  }

  const { role, email } = user;
  return (
    <ScrollContent>
      <Menu>
        <MenuRow icon="mail" title={ROLE_DETAILS[role].title} subtitle={email} />
        <MenuRow icon="lock-closed" tone="success" title="Who sees what" subtitle={ROLE_DETAILS[role].privacyNote} />
      </Menu>
      <Menu>
        <MenuButton
          icon="download"
          title="Export my data"
          subtitle="All we hold about you, in one file"
          offlineMessage="Connect to export your data"
          isBusy={exportAccount.isPending}
          onPress={exportAccount.mutate}
        />
        <MenuButton
          icon="log-out"
          title="Sign out"
          subtitle="Removes your data from this phone"
          offlineMessage="Connect to sign out"
          isBusy={signOut.isPending}
          onPress={() => confirmAction(SIGN_OUT_CONFIRMATION, signOut.mutate)}
        />
      </Menu>
      {role !== 'admin' && (
        <Menu>
          <MenuButton
            icon="trash"
            tone="error"
            title="Delete my account"
            subtitle="Erases your data for good"
            offlineMessage="Connect to delete your account"
            isBusy={deleteAccount.isPending}
            onPress={() => confirmAction(createDeletionConfirmation(role), deleteAccount.mutate)}
          />
        </Menu>
      )}
      <Caption isCentered>{`Mauka ${APP_VERSION}`}</Caption>
    </ScrollContent>
  );
}
