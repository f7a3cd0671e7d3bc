import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Touchable, type TouchableProps } from './Touchable';

export interface OnlineTouchableProps extends TouchableProps {
  /** Set for an action that needs a connection. Offline, the control is dimmed and a tap only shows this reason. */
  offlineMessage?: string;
}

export function OnlineTouchable({ offlineMessage, ...touchableProps }: OnlineTouchableProps): React.JSX.Element {
  const { snackbar } = useServices();
  const isOnline = useIsOnline();
  if (isOnline || !offlineMessage) {
    return <Touchable {...touchableProps} />;
  }

  return (
    <Touchable
      {...touchableProps}
      accessibilityHint={offlineMessage}
      onPress={() => snackbar.showMessage({ text: offlineMessage })}
      style={[touchableProps.style, styles.unavailable]}
    />
  );
}

const styles = StyleSheet.create({ unavailable: { opacity: 0.45 } });
