import { createStylesHook, sizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

const ICONS = {
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
} as const;

interface OptionRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionRow({ role, label, isSelected, isDisabled, onPress }: OptionRowProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <AppText weight={isSelected ? 'medium' : 'regular'} isFlexible>
        {label}
      </AppText>
      <Icon
        name={ICONS[role][isSelected ? 'selected' : 'unselected']}
        size={22}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  disabled: { opacity: 0.45 },
}));
