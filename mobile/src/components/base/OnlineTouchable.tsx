import { StyleSheet, View } from 'react-native';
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
      aria-disabled
      // Pressable lets `disabled={false}` override `aria-disabled`.
      disabled={undefined}
      accessibilityHint={offlineMessage}
      onPress={() => snackbar.showMessage({ text: offlineMessage })}
      style={[touchableProps.style, styles.unavailable]}
    >
      {touchableProps.children}
      {/* Android sends no touch to a view that is announced as disabled, but still sends one to its children. */}
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ unavailable: { opacity: 0.45 } });
