import { TabHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { AccountActions } from './AccountActions';

export function AccountScreen(): React.JSX.Element {
  return (
    <Screen header={<TabHeader icon="person" title="Account" />}>
      <AccountActions />
    </Screen>
  );
}
