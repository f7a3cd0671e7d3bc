import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/base/TextButton';
import { useSignOut } from '../../data/account';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { spacing } from '../../theme';
import { SIGN_OUT_CONFIRMATION } from './accountConfirmations';

/** The way out of the screens that come before the tabs. */
export function SignOutButton(): React.JSX.Element {
  const signOut = useSignOut();
  const confirmAction = useConfirmedAction();
  return (
    <View style={styles.container}>
      <TextButton
        label="Sign out"
        color="textSecondary"
        offlineMessage="Connect to sign out"
        disabled={signOut.isPending}
        onPress={() => confirmAction(SIGN_OUT_CONFIRMATION, signOut.mutate)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.md } });
