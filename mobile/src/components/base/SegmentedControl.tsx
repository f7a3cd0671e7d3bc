import { View } from 'react-native';
import type { Option } from '../../lib/options';
import { createStylesHook, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): React.JSX.Element {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'textPrimary' : 'textSecondary'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fills }) => ({
  track: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: fills.neutral,
  },
  segment: { flex: 1, borderRadius: radius.control, borderWidth: 3, borderColor: fills.neutral },
  selected: { backgroundColor: colors.background },
}));
