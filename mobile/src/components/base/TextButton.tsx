import { StyleSheet } from 'react-native';
import { type ForegroundColor, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { OnlineTouchable, type OnlineTouchableProps } from './OnlineTouchable';

interface TextButtonProps extends Omit<OnlineTouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  color?: ForegroundColor;
}

export function TextButton({ label, icon, color = 'primary', ...touchableProps }: TextButtonProps): React.JSX.Element {
  const labelColor = touchableProps.disabled ? 'textSecondary' : color;
  return (
    <OnlineTouchable {...touchableProps} style={styles.button}>
      {icon && <Icon name={icon} size={16} color={labelColor} />}
      <AppText variant="label" color={labelColor}>
        {label}
      </AppText>
    </OnlineTouchable>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the padding, so the button lays out as its text while its touch target is larger.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
    maxWidth: '100%',
  },
});
