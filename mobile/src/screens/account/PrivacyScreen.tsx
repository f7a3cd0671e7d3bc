import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { AccountActions } from './AccountActions';

export function PrivacyScreen(): React.JSX.Element {
  return (
    <Screen header={<BackHeader title="Privacy and account" />}>
      <AccountActions />
    </Screen>
  );
}
