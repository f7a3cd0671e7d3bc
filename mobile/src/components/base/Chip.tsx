import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'aria-label' | 'disabled'> {
  label: string;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  ...touchableProps
}: ChipProps): React.JSX.Element {
  const styles = useStyles();
  const color = isSelected ? 'info' : 'textPrimary';
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected, touchableProps.disabled && styles.disabled]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" weight={isSelected ? 'medium' : 'regular'} color={color} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): React.JSX.Element {
  return <Chip label={label} aria-label={`Remove ${label}`} isSelected trailingIcon="close" onPress={onRemove} />;
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren): React.JSX.Element {
  return <View style={useStyles().group}>{children}</View>;
}

/** One line of chips that scrolls sideways from the screen's edge. */
export function ChipBar({ children }: PropsWithChildren): React.JSX.Element {
  const styles = useStyles();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fills }) => ({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: fills.info },
  disabled: { opacity: 0.45 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
  bar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
