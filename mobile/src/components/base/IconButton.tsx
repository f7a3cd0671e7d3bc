import { ActivityIndicator, View } from 'react-native';
import { createStylesHook, type ForegroundColor, radius, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { OnlineTouchable, type OnlineTouchableProps } from './OnlineTouchable';

const MAX_BADGE_COUNT = 9;

interface IconButtonProps extends Omit<OnlineTouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ForegroundColor;
  badgeCount?: number;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'textPrimary',
  badgeCount = 0,
  isBusy,
  disabled,
  style,
  ...touchableProps
}: IconButtonProps): React.JSX.Element {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <OnlineTouchable
      {...touchableProps}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : <Icon name={icon} size={23} color={color} />}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="tag" weight="semiBold" color="onPrimary" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </OnlineTouchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { alignItems: 'center' },
  disabled: { opacity: 0.3 },
  badge: {
    position: 'absolute',
    top: 2,
    right: 1,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
