import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStylesHook, type ForegroundColor, radius, sizes, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'success';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
  /** Set for an action that needs a connection. Offline, the button is disabled and shows this label. */
  offlineLabel?: string;
}

const LABEL_COLORS: Record<ButtonVariant | 'disabled', ForegroundColor> = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  destructive: 'error',
  success: 'success',
  disabled: 'textSecondary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  isFlexible,
  offlineLabel,
}: ButtonProps): React.JSX.Element {
  const styles = useStyles();
  const { colors } = useTheme();
  const isUnavailable = !useIsOnline() && offlineLabel !== undefined;
  const appearance = isDisabled || isUnavailable ? 'disabled' : variant;
  const color = LABEL_COLORS[appearance];

  return (
    <Touchable
      onPress={onPress}
      disabled={appearance === 'disabled' || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[appearance], isFlexible && styles.flexible]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <AppText variant="title" weight="medium" color={color} isCentered>
        {isUnavailable ? offlineLabel : label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, fills }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.background, borderWidth: 1, borderColor: colors.divider },
  destructive: { backgroundColor: colors.background, borderWidth: 1, borderColor: colors.divider },
  success: { backgroundColor: fills.success },
  disabled: { backgroundColor: fills.neutral },
}));
